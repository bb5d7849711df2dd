import type { AppStores } from '../../src/stores/appStores';
import { launchApp } from '../../src/stores/launchApp';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { runPlan, seedScenario } from '../support/premiumScenario';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}-/;

/** Launches with two models, a plan, a run, an export and an install id. */
async function launchWithData({ isPremium = false } = {}) {
  const { services, plan } = await seedScenario({
    hasFreeRun: true,
    isPremium,
  });
  const { stores } = await launchApp(services);
  await stores.history.getState().exportRuns({ planId: null }, 'csv');
  await jest.advanceTimersByTimeAsync(0);
  expect(stores.preferences.getState().preferences.installId).not.toBeNull();
  return { services, stores, plan };
}

function countRecords({ history, models, plans }: AppStores) {
  return {
    readyModelCount: models
      .getState()
      .models.filter(model => model.state === 'ready').length,
    planCount: plans.getState().plans.length,
    runCount: history.getState().overview.runCount,
  };
}

function expectNoData(services: FakeServices, stores: AppStores) {
  expect(countRecords(stores)).toEqual({
    readyModelCount: 0,
    planCount: 0,
    runCount: 0,
  });
  expect(services.files.listPaths()).toEqual([]);
  // Every model, plan, run, result and install id is a UUID.
  expect(JSON.stringify([...services.storage.entries])).not.toMatch(
    UUID_PATTERN,
  );
}

/** Returns a list that gains a copy of the persistent state after each write. */
function recordKillPoints({
  storage,
  files,
  secureFlag,
}: FakeServices): FakeServices[] {
  const killPoints: FakeServices[] = [];

  function copyAfter<Argument>(write: (argument: Argument) => Promise<void>) {
    return async (argument: Argument) => {
      await write(argument);
      const copy = {
        ...createFakeServices(),
        secureFlag,
        storage: createMemoryStorage(storage.entries),
      };
      files
        .listPaths()
        .forEach(path => copy.files.writeFile(path, files.readText(path)));
      killPoints.push(copy);
    };
  }

  storage.setMany = copyAfter(storage.setMany);
  storage.removeMany = copyAfter(storage.removeMany);
  files.deletePath = copyAfter(files.deletePath);
  return killPoints;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('removes models, plans, runs, exports and the install id', async () => {
  const { services, stores } = await launchWithData();
  expect(await stores.data.getState().deleteAllData()).toBe('deleted');
  expectNoData(services, stores);
  expect(stores.preferences.getState().preferences.installId).toBeNull();
});

test('does not restore the free run', async () => {
  const { services, stores } = await launchWithData();
  await stores.data.getState().deleteAllData();
  const relaunch = await launchApp(services);
  expect(await relaunch.stores.premium.getState().checkRunAllowance()).toBe(
    'denied',
  );
});

test('keeps the entitlement, the analytics opt-out and the theme', async () => {
  const { services, stores } = await launchWithData({ isPremium: true });
  await stores.preferences
    .getState()
    .updatePreferences({ analyticsOptOut: true, theme: 'light' });
  await stores.data.getState().deleteAllData();
  services.billing.setMode('unreachable');
  const { premium, preferences } = (await launchApp(services)).stores;
  expect(premium.getState().isPremium).toBe(true);
  expect(preferences.getState().preferences).toMatchObject({
    analyticsOptOut: true,
    theme: 'light',
  });
});

test('is refused during a run', async () => {
  const { stores, plan } = await launchWithData({ isPremium: true });
  await stores.run.getState().startRun(plan);
  expect(await stores.data.getState().deleteAllData()).toBe('runInProgress');
  expect(countRecords(stores)).toMatchObject({
    readyModelCount: 2,
    planCount: 1,
  });
});

test('discards a run that could not be saved', async () => {
  const { services, stores, plan } = await launchWithData({ isPremium: true });
  const setMany = jest.spyOn(services.storage, 'setMany');
  await runPlan(stores, plan, () =>
    setMany.mockRejectedValue(new Error('ENOSPC')),
  );
  expect(stores.run.getState().unsavedRun).not.toBeNull();
  setMany.mockRestore();
  await stores.data.getState().deleteAllData();
  await stores.run.getState().retrySave();
  expectNoData(services, stores);
});

test('a failed storage write rejects and keeps every record', async () => {
  const { services, stores } = await launchWithData();
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(stores.data.getState().deleteAllData()).rejects.toThrow();
  expect(countRecords((await launchApp(services)).stores)).toEqual({
    readyModelCount: 2,
    planCount: 1,
    runCount: 1,
  });
});

test('a kill after any write leaves every record or no data at all', async () => {
  const { services, stores } = await launchWithData();
  const expectedCounts = countRecords(stores);
  const killPoints = recordKillPoints(services);
  await stores.data.getState().deleteAllData();

  // Only the removal of the exports precedes the commit.
  const [beforeCommit, ...afterCommit] = killPoints;
  expect(
    beforeCommit && countRecords((await launchApp(beforeCommit)).stores),
  ).toEqual(expectedCounts);
  expect(afterCommit.length).toBeGreaterThan(2);
  for (const killPoint of afterCommit) {
    expectNoData(killPoint, (await launchApp(killPoint)).stores);
  }
});

test('storage usage is reported by category', async () => {
  const { stores } = await launchWithData();
  const usage = await stores.data.getState().getStorageUsage();
  expect(usage.modelBytes).toBe(2 * 'GGUF'.length);
  expect(Math.min(usage.recordBytes, usage.exportBytes)).toBeGreaterThan(0);
  expect(usage.totalBytes).toBe(
    usage.modelBytes + usage.recordBytes + usage.exportBytes,
  );
});
