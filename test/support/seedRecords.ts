import { PRODUCT_IDS } from '../../src/constants/buildConfig';
import { getModelPath } from '../../src/models/modelPaths';
import { createRepositories } from '../../src/storage/createRepositories';
import type { RunDetail } from '../../src/stores/history/historyState';
import type { ModelTarget } from '../../src/types/model';
import type { BenchmarkPlan } from '../../src/types/plan';
import type { FakeServices } from '../fakes/createFakeServices';

interface Records {
  models?: ModelTarget[];
  plans?: BenchmarkPlan[];
  /** Oldest first. */
  runs?: RunDetail[];
  isPremium?: boolean;
}

/** Stores records, and a file for each Ready model, as an earlier launch would have left them. */
export async function seedRecords(
  services: FakeServices,
  { models = [], plans = [], runs = [], isPremium }: Records,
): Promise<void> {
  const repositories = createRepositories(services.storage, () => {});
  await repositories.openStorage();
  await repositories.models.saveItems(models);
  await repositories.plans.saveItems(plans);
  for (const model of models.filter(({ state }) => state === 'ready')) {
    services.files.writeFile(getModelPath(services.files, model), 'GGUF');
  }
  for (const { run, results } of runs) {
    await repositories.runs.saveRun(run, results);
  }
  if (isPremium) {
    await services.billing.purchase(PRODUCT_IDS.lifetime);
    await repositories.entitlement.saveValue({
      premium: true,
      productId: PRODUCT_IDS.lifetime,
      verifiedAt: new Date().toISOString(),
      freeRunUsed: false,
    });
  }
}
