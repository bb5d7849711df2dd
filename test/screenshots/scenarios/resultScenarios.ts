import type { Scenario } from '../scenario';

export const RESULT_SCENARIOS: Scenario[] = [];
