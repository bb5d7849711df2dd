import type { ModelTarget } from '../../src/types/model';
import type { BenchmarkPlan } from '../../src/types/plan';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeModelScript } from '../fakes/fakeModelScript';
import { buildModel, buildPlan } from './records';
import { seedRecords } from './seedRecords';

export interface RunSetup {
  /** The models are named A, B, C and so on. */
  targets?: {
    model?: Partial<ModelTarget>;
    script?: Partial<FakeModelScript>;
  }[];
  plan?: Partial<BenchmarkPlan>;
  isPremium?: boolean;
}

/** Creates fake services that hold scripted Ready models and a plan that targets them all. */
export async function seedTargets({
  targets = [{}],
  plan: planOverrides,
  isPremium,
}: RunSetup = {}) {
  const services = createFakeServices();
  const models = targets.map(({ model: overrides, script = {} }, index) => {
    const model = buildModel({ displayName: 'ABCDEF'[index], ...overrides });
    services.engine.scriptModel(model.localPath, script);
    return model;
  });
  const plan = buildPlan({
    targetIds: models.map(({ id }) => id),
    ...planOverrides,
  });
  await seedRecords(services, { models, plans: [plan], isPremium });
  return { services, models, plan };
}
