import { buildModel, buildPlan } from '../../support/records';
import type { Scenario } from '../scenario';
import { seedPreview } from '../seedPreview';

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'home-empty', open: page => seedPreview(page) },
  {
    name: 'home-full',
    open: page =>
      seedPreview(page, {
        models: [buildModel()],
        plans: [buildPlan()],
        isPremium: true,
      }),
  },
];
