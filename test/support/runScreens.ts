import type { FakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp } from './renderApp';
import { seedTargets } from './seedTargets';
import type { RunSetup } from './seedTargets';

/** A target that generates until the test cancels the run, when `maxTokens` is 4,096. */
export const ENDLESS_TARGET = {
  script: { tokensPerSec: 20, endOfTextTokenCount: 4096 },
};

/** Seeds `setup`, launches the app and presses the plan's Run button. */
export async function startPlanFromHome(
  setup: RunSetup,
): Promise<FakeServices> {
  const { services, plan } = await seedTargets(setup);
  await renderApp(services);
  await pressButton(`Run ${plan.name}`);
  return services;
}
