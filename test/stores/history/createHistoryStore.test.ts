import { createHistoryStore } from '../../../src/stores/history/createHistoryStore';
import type { RunDetail } from '../../../src/stores/history/historyState';
import { createWakeLock } from '../../../src/utils/wakeLock';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  buildRunAt,
  buildRuns,
  createHarnessWithRuns,
  FIRST_PLAN,
} from '../../storage/storageHarness';

async function createStoreWithRuns(details: RunDetail[]) {
  const services = createFakeServices();
  const repositories = await createHarnessWithRuns(details);
  const tracker = { track: jest.fn() };
  const wakeLock = createWakeLock(services.screenLock);
  const store = createHistoryStore({
    services,
    repositories,
    tracker,
    wakeLock,
  });
  await store.getState().refreshOverview();
  return { store, services, repositories, tracker };
}

test('the store holds the latest run and the latest completed run', async () => {
  const completed = buildRunAt(0);
  const cancelled = buildRunAt(1, FIRST_PLAN, { status: 'cancelled' });
  const { store } = await createStoreWithRuns([completed, cancelled]);
  expect(store.getState()).toMatchObject({
    latestRun: cancelled.run,
    latestCompletedRun: completed.run,
  });
});

test('a deletion that fails after its commit still updates the overview', async () => {
  const detail = buildRunAt(0);
  const { store, repositories } = await createStoreWithRuns([detail]);
  repositories.faults.remainingWriteCount = 1;
  await expect(store.getState().deleteRuns([detail.run.id])).rejects.toThrow();
  expect(store.getState().latestRun).toBeNull();
});

test('a shared export is tracked with its format and run count', async () => {
  const { store, tracker } = await createStoreWithRuns(buildRuns(3));
  await store.getState().exportRuns({ planId: null }, 'json');
  expect(tracker.track.mock.calls).toEqual([
    ['export_shared', { format: 'json', runCount: 3 }],
  ]);
});

test('a dismissed share sheet is neither an error nor an event', async () => {
  const { store, services, tracker } = await createStoreWithRuns(buildRuns(1));
  services.shareSheet.outcome = 'dismissed';
  await store.getState().exportRuns({ planId: null }, 'csv');
  expect(tracker.track).not.toHaveBeenCalled();
});

test('a failed export restores the screen lock', async () => {
  const { store, services } = await createStoreWithRuns(buildRuns(1));
  services.files.appendText = () => Promise.reject(new Error('Disk full'));
  await expect(
    store.getState().exportRuns({ planId: null }, 'csv'),
  ).rejects.toThrow('Disk full');
  expect(services.screenLock.isAwake).toBe(false);
});
