import { HOME_SCENARIOS } from './homeScenarios';
import { RESULT_SCENARIOS } from './resultScenarios';

export const SCENARIOS = [...HOME_SCENARIOS, ...RESULT_SCENARIOS];
