import { PRODUCT_IDS } from '../../src/constants/buildConfig';
import type { AppStores } from '../../src/stores/appStores';
import type { BenchmarkPlan } from '../../src/types/plan';
import type { BillingProduct } from '../../src/types/services/billing';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { buildModel, buildPlan, buildRunDetail } from './records';
import { seedRecords } from './seedRecords';

export const LIFETIME_PRODUCT: BillingProduct = {
  id: PRODUCT_IDS.lifetime,
  kind: 'lifetime',
  displayPrice: '$19.99',
};

interface Scenario {
  services?: FakeServices;
  isPremium?: boolean;
  /** Stores a completed run with `countsTowardFree`, without writing the secure flag. */
  hasFreeRun?: boolean;
}

/** Seeds the plan "Support reply" with two Ready models. */
export async function seedScenario({
  services = createFakeServices(),
  isPremium,
  hasFreeRun,
}: Scenario = {}) {
  const models = [buildModel(), buildModel({ displayName: 'Birch 3B' })];
  const plan = buildPlan({ targetIds: models.map(model => model.id) });
  const runs = hasFreeRun
    ? [buildRunDetail({ plan, models, run: { countsTowardFree: true } })]
    : [];
  await seedRecords(services, { models, plans: [plan], runs, isPremium });
  return { services, plan };
}

/** Returns the services of a new install: only the store account and the secure flag remain. */
export function reinstallApp({
  billing,
  secureFlag,
}: FakeServices): FakeServices {
  billing.clearReceipt();
  return { ...createFakeServices(), billing, secureFlag };
}

/** Runs `plan` to its end under Jest's fake timers, and returns the stored run. */
export async function runPlan(
  stores: AppStores,
  plan: BenchmarkPlan,
  onStarted = () => {},
) {
  const outcome = await stores.run.getState().startRun(plan);
  expect(outcome).toEqual({ status: 'started' });
  onStarted();
  while (stores.run.getState().activeRun !== null) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return stores.history.getState().latestRun;
}
