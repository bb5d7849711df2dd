import type { StoreApi } from 'zustand/vanilla';
import type { DownloadTiming } from '../../../src/models/download/downloadTask';
import { createRepositories } from '../../../src/storage/createRepositories';
import { createModelsStore } from '../../../src/stores/models/createModelsStore';
import type { ModelsState } from '../../../src/stores/models/modelsState';
import type { AppServices } from '../../../src/types/services';
import { createWakeLock } from '../../../src/utils/wakeLock';
import { sleep } from '../sleep';

export const IMMEDIATE_RETRY_TIMING: DownloadTiming = {
  stallTimeoutMs: 20_000,
  retryDelaysMs: [0, 0],
};

function isIdle({ activityByModelId }: ModelsState): boolean {
  return Object.values(activityByModelId).every(
    activity => activity?.phase === 'paused',
  );
}

export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + 25_000;
  while (!condition()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`The condition was not met: ${condition}`);
    }
    await sleep(2);
  }
}

function createAccessors(store: StoreApi<ModelsState>) {
  function getModel(index = 0) {
    const model = store.getState().models[index];
    if (!model) {
      throw new Error(`The store has no model at index ${index}.`);
    }
    return model;
  }
  return {
    getModel,
    getActivity: (index = 0) =>
      store.getState().activityByModelId[getModel(index).id],
    isIdle: () => isIdle(store.getState()),
    /** Resolves when every model is paused or in a final state. */
    waitUntilIdle: () => waitUntil(() => isIdle(store.getState())),
  };
}

/** Starts the models store alone, as a launch of the app does. */
export async function launchModelsStore(
  services: AppServices,
  timing = IMMEDIATE_RETRY_TIMING,
) {
  const repositories = createRepositories(services.storage, () => {});
  const tracker = { track: jest.fn() };
  const wakeLock = createWakeLock(services.screenLock);
  const store = createModelsStore(
    { services, repositories, tracker, wakeLock },
    timing,
  );
  await repositories.openStorage();
  await store.getState().loadModels();
  return {
    store,
    actions: store.getState(),
    repositories,
    tracker,
    ...createAccessors(store),
  };
}

export type ModelsApp = Awaited<ReturnType<typeof launchModelsStore>>;
