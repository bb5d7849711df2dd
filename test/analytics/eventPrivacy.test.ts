import type { AppStores } from '../../src/stores/appStores';
import { launchApp } from '../../src/stores/launchApp';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { buildGgufBytes } from '../support/ggufBytes';
import {
  LIFETIME_PRODUCT,
  runPlan,
  seedScenario,
} from '../support/premiumScenario';
import { buildPlan } from '../support/records';

const MODEL_URL = 'https://confidential.test/weights.gguf?token=confidential';

/** Downloads a model, runs a plan, buys, restores and exports. */
async function performWholeFlow(services: FakeServices, stores: AppStores) {
  services.files.serveFile(MODEL_URL, buildGgufBytes({ seed: 'aster' }));
  await stores.models.getState().addDownload({
    source: 'url',
    url: MODEL_URL,
    fileName: 'confidential-model.gguf',
    repoId: null,
    sizeBytes: null,
    sha256: null,
  });
  await jest.advanceTimersByTimeAsync(1000);
  const plan = await stores.plans.getState().savePlan(
    null,
    buildPlan({
      name: 'Confidential plan',
      prompt: 'Confidential prompt',
      targetIds: stores.models.getState().models.map(model => model.id),
    }),
  );
  expect((await runPlan(stores, plan))?.summaries).toMatchObject([
    { okCount: 1 },
  ]);
  stores.premium.getState().trackPaywallOpened('export');
  await stores.premium.getState().purchaseProduct(LIFETIME_PRODUCT);
  await stores.premium.getState().restorePurchase();
  await stores.history.getState().exportRuns({ planId: plan.id }, 'csv');
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a whole flow sends no prompt, output, model name, URL or device identifier', async () => {
  const services = createFakeServices();
  const { stores } = await launchApp(services);
  await performWholeFlow(services, stores);
  const { installId } = stores.preferences.getState().preferences;
  // The exact list shows that the events carry nothing else.
  expect(services.analytics.events).toEqual([
    {
      event: 'model_added',
      props: { installId, source: 'url', state: 'ready' },
    },
    {
      event: 'run_finished',
      props: { installId, status: 'completed', rowCount: 1, repeats: 1 },
    },
    { event: 'paywall_opened', props: { installId, reason: 'export' } },
    {
      event: 'purchase_finished',
      props: { installId, kind: 'lifetime', outcome: 'unlocked' },
    },
    { event: 'restore_finished', props: { installId, outcome: 'unlocked' } },
    {
      event: 'export_shared',
      props: { installId, format: 'csv', runCount: 1 },
    },
  ]);
});

test('a whole flow sends no event after an opt-out', async () => {
  const services = createFakeServices();
  const { stores } = await launchApp(services);
  await stores.preferences
    .getState()
    .updatePreferences({ analyticsOptOut: true });
  await performWholeFlow(services, stores);
  expect(services.analytics.events).toEqual([]);
});

test('an event tracked during a run is sent after the run', async () => {
  const { services, plan } = await seedScenario();
  const { stores } = await launchApp(services);
  const activeRunsAtSend: unknown[] = [];
  jest.spyOn(services.analytics, 'track').mockImplementation(async () => {
    activeRunsAtSend.push(stores.run.getState().activeRun);
  });
  await runPlan(stores, plan, () =>
    stores.premium.getState().trackPaywallOpened('unlock'),
  );
  expect(activeRunsAtSend).toEqual([null, null]);
});

test('an endpoint that never answers does not block a run', async () => {
  const { services, plan } = await seedScenario();
  jest
    .spyOn(services.analytics, 'track')
    .mockReturnValue(new Promise(() => {}));
  const { stores } = await launchApp(services);
  stores.premium.getState().trackPaywallOpened('unlock');
  await jest.advanceTimersByTimeAsync(0);
  expect((await runPlan(stores, plan))?.status).toBe('completed');
});

test('each install has its own id', async () => {
  const installIds = new Set<string | undefined>();
  for (const services of [createFakeServices(), createFakeServices()]) {
    (await launchApp(services)).stores.premium
      .getState()
      .trackPaywallOpened('unlock');
    await jest.advanceTimersByTimeAsync(0);
    installIds.add(services.analytics.events[0]?.props.installId);
  }
  expect(installIds.size).toBe(2);
});
