import type { Scenario } from '../scenario';
import { HISTORY_SCENARIOS } from './historyScenarios';
import { RESULTS_SCREEN_SCENARIOS } from './resultsScreenScenarios';
import { RUN_PROGRESS_SCENARIOS } from './runProgressScenarios';

export const RESULT_SCENARIOS: Scenario[] = [
  ...RUN_PROGRESS_SCENARIOS,
  ...RESULTS_SCREEN_SCENARIOS,
  ...HISTORY_SCENARIOS,
];
