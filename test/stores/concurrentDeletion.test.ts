import { launchApp } from '../../src/stores/launchApp';
import { runPlan, seedScenario } from '../support/premiumScenario';
import { sleep } from '../support/sleep';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Launches with a stored run, and with file writes that take 100 ms. */
async function launchWithSlowFiles() {
  const { services, plan } = await seedScenario({
    hasFreeRun: true,
    isPremium: true,
  });
  const { appendText } = services.files;
  services.files.appendText = async (path, text) => {
    await sleep(100);
    await appendText(path, text);
  };
  const { stores } = await launchApp(services);
  return { services, stores, plan };
}

test('Delete all data during an export leaves no export file', async () => {
  const { services, stores } = await launchWithSlowFiles();
  stores.history.getState().exportRuns({ planId: null }, 'csv');
  await jest.advanceTimersByTimeAsync(50);

  const deletion = stores.data.getState().deleteAllData();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await deletion).toBe('deleted');
  expect(services.files.listPaths()).toEqual([]);
});

test('deleting a run during its export leaves the export complete', async () => {
  const { services, stores, plan } = await launchWithSlowFiles();
  stores.history.getState().exportRuns({ planId: null }, 'json');
  await jest.advanceTimersByTimeAsync(50);

  stores.history.getState().deletePlanRuns(plan.id);
  await jest.advanceTimersByTimeAsync(1000);

  const exportPath = services.files
    .listPaths()
    .find(path => path.endsWith('.json'));
  const { runs } = JSON.parse(services.files.readText(exportPath ?? ''));
  expect(runs[0].results).toHaveLength(plan.targetIds.length * plan.repeats);
});

test('Delete all data is refused when a run starts while it waits for a transfer', async () => {
  const { stores, plan } = await launchWithSlowFiles();
  stores.models.setState({
    suspendTransfers: () => sleep(100),
  });
  const deletion = stores.data.getState().deleteAllData();

  await runPlan(stores, plan);

  expect(await deletion).toBe('runInProgress');
  expect(stores.history.getState().overview.runCount).toBe(2);
});

test('a deleted run does not come back when its failed save is retried', async () => {
  const { services, stores, plan } = await launchWithSlowFiles();
  const setMany = jest.spyOn(services.storage, 'setMany');
  await runPlan(stores, plan, () =>
    setMany.mockRejectedValue(new Error('ENOSPC')),
  );
  setMany.mockRestore();

  await stores.history.getState().deletePlanRuns(plan.id);
  await stores.run.getState().retrySave();

  expect(stores.history.getState().overview.runCount).toBe(0);
});
