import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import { createSaveError } from '../../models/modelError';
import type { ModelTarget } from '../../types/model';
import type { Repositories } from '../../types/repositories';
import type { ModelActivity, ModelsState } from './modelsState';

type Changes = Partial<ModelTarget>;
/** undefined leaves the activity unchanged; null clears it. */
type ActivityChange = ModelActivity | null | undefined;

/**
 * Keeps the state and the stored records in step. Writes run one at a time,
 * ignore a deleted model, and reject with a `ModelError`.
 */
export interface ModelRecords {
  getModels(): ModelTarget[];
  getModel(modelId: string): ModelTarget | undefined;
  getActivity(modelId: string): ModelActivity | undefined;
  /** Resolves the id of the queued model. `createModel` sees every earlier insertion. */
  insertModel(
    createModel: (models: ModelTarget[]) => ModelTarget,
  ): Promise<string>;
  /** Changes the state only. */
  showChanges(
    modelId: string,
    changes: Changes,
    activity?: ActivityChange,
  ): void;
  /** Changes the stored record, then the state. */
  saveChanges(
    modelId: string,
    changes: Changes,
    activity?: ActivityChange,
  ): Promise<void>;
  removeModel(modelId: string): Promise<void>;
}

export function createModelRecords(
  store: Pick<StoreApi<ModelsState>, 'getState' | 'setState'>,
  repository: Repositories['models'],
): ModelRecords {
  const writeLock = new Mutex();
  const getModels = () => store.getState().models;
  const getModel = (modelId: string) =>
    getModels().find(model => model.id === modelId);

  function throwSaveError(cause: unknown): never {
    throw createSaveError(cause);
  }

  function replaceActivity(modelId: string, activity: ActivityChange) {
    const { activityByModelId } = store.getState();
    if (activity === undefined) {
      return activityByModelId;
    }
    const otherActivities = { ...activityByModelId };
    delete otherActivities[modelId];
    return activity
      ? { ...otherActivities, [modelId]: activity }
      : otherActivities;
  }

  function showChanges(
    modelId: string,
    changes: Changes,
    activity?: ActivityChange,
  ): void {
    if (getModel(modelId)) {
      store.setState({
        models: getModels().map(model =>
          model.id === modelId ? { ...model, ...changes } : model,
        ),
        activityByModelId: replaceActivity(modelId, activity),
      });
    }
  }

  return {
    getModels,
    getModel,
    getActivity: modelId => store.getState().activityByModelId[modelId],
    showChanges,
    insertModel: createModel =>
      writeLock.runExclusive(async () => {
        const model = createModel(getModels());
        await repository.saveItems([model]).catch(throwSaveError);
        store.setState({
          models: [...getModels(), model],
          activityByModelId: replaceActivity(model.id, { phase: 'queued' }),
        });
        return model.id;
      }),
    saveChanges: (modelId, changes, activity) =>
      writeLock.runExclusive(async () => {
        const model = getModel(modelId);
        if (model) {
          await repository
            .saveItems([{ ...model, ...changes }])
            .catch(throwSaveError);
          showChanges(modelId, changes, activity);
        }
      }),
    removeModel: modelId =>
      writeLock.runExclusive(async () => {
        await repository.deleteItem(modelId).catch(throwSaveError);
        store.setState({
          models: getModels().filter(model => model.id !== modelId),
          activityByModelId: replaceActivity(modelId, null),
        });
      }),
  };
}
