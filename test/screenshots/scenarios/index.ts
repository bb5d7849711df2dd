import { ADD_MODEL_SCENARIOS } from './addModelScenarios';
import { HOME_SCENARIOS } from './homeScenarios';
import { MODEL_SCENARIOS } from './modelScenarios';
import { PLAN_SCENARIOS } from './planScenarios';
import { RESULT_SCENARIOS } from './resultScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

export const SCENARIOS = [
  ...HOME_SCENARIOS,
  ...ADD_MODEL_SCENARIOS,
  ...MODEL_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...RESULT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
