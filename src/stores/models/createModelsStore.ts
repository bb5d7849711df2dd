import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_DOWNLOAD_TIMING } from '../../models/download/downloadTask';
import {
  createMissingFileError,
  createUnloadableFileError,
  describeModelError,
  ModelError,
} from '../../models/modelError';
import type { StoreContext } from '../storeContext';
import { addDownload } from './addDownload';
import { deleteAllModels, deleteModel } from './deleteModels';
import { importFiles } from './importFiles';
import { createJobScheduler } from './jobScheduler';
import { saveFailure } from './modelOutcomes';
import { createModelRecords } from './modelRecords';
import type { ModelChanges, ModelsState } from './modelsState';
import { recoverModels } from './recoverModels';
import { retryModel } from './retryModel';
import type { TransferContext } from './transferContext';

/** A dialog shows only `message`, so the detail is moved into it. */
function throwWithDetail(error: unknown): never {
  throw error instanceof ModelError
    ? new Error(describeModelError(error))
    : error;
}

export function createModelsStore(
  storeContext: StoreContext,
  timing = DEFAULT_DOWNLOAD_TIMING,
): StoreApi<ModelsState> {
  return createStore<ModelsState>()((setState, getState) => {
    const records = createModelRecords(
      { getState, setState },
      storeContext.repositories.models,
    );
    const scheduler = createJobScheduler();
    const context: TransferContext = {
      ...storeContext,
      records,
      scheduler,
      timing,
      refreshFreeStorage,
    };

    async function refreshFreeStorage(): Promise<void> {
      const freeStorageBytes = await storeContext.services.files
        .getFreeBytes()
        .catch(() => null);
      setState({ freeStorageBytes });
    }

    function updateModel(
      modelId: string,
      changes: ModelChanges,
    ): Promise<void> {
      const { gpuLayers } = changes;
      return records
        .saveChanges(
          modelId,
          gpuLayers ? { ...changes, lastGpuLayers: gpuLayers } : changes,
        )
        .catch(throwWithDetail);
    }

    return {
      models: [],
      activityByModelId: {},
      freeStorageBytes: null,
      async loadModels() {
        setState(await recoverModels(storeContext));
        await refreshFreeStorage();
      },
      refreshFreeStorage,
      importFiles: files => importFiles(context, files),
      addDownload: source => addDownload(context, source),
      retryModel: modelId =>
        retryModel(context, modelId).catch(throwWithDetail),
      updateModel,
      async setGpuEnabled(modelId, isEnabled) {
        const model = records.getModel(modelId);
        if (model) {
          await updateModel(modelId, {
            gpuLayers: isEnabled ? model.lastGpuLayers : 0,
          });
        }
      },
      async markFileMissing(modelId) {
        const model = records.getModel(modelId);
        if (model?.state === 'ready') {
          await saveFailure(context, modelId, createMissingFileError(model));
        }
      },
      async markFileInvalid(modelId, detail) {
        const model = records.getModel(modelId);
        if (model?.state === 'ready') {
          await saveFailure(
            context,
            modelId,
            createUnloadableFileError(detail),
            {
              unloadableSha256: model.sha256 ?? undefined,
            },
          );
        }
      },
      deleteModel: modelId =>
        deleteModel(context, modelId).catch(throwWithDetail),
      deleteAllModels: () => deleteAllModels(context).catch(throwWithDetail),
      suspendTransfers: scheduler.suspendJobs,
      resumeTransfers: scheduler.resumeJobs,
    };
  });
}
