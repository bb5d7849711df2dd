import { getProgressRatio } from '../../models/download/progressMeter';
import { createMissingFileError, ModelError } from '../../models/modelError';
import {
  deleteInterruptedResponses,
  deleteLeftovers,
  deletePickerCopies,
  deletePickerInbox,
} from '../../models/modelFiles';
import {
  getModelsDirectory,
  getPartialFileName,
} from '../../models/modelPaths';
import type { ModelTarget } from '../../types/model';
import type { StoreContext } from '../storeContext';
import { createFailureChanges, createPausedActivity } from './modelOutcomes';
import type { ModelsState } from './modelsState';

type RecoveredState = Pick<ModelsState, 'models' | 'activityByModelId'>;

/** Derives the state of a stored record from the files that exist. */
function recoverModel(
  model: ModelTarget,
  sizeByFileName: Map<string, number>,
): ModelTarget {
  const failWith = (error: ModelError) => ({
    ...model,
    ...createFailureChanges(error),
  });
  const hasFinalFile = sizeByFileName.has(model.localPath);
  if (model.state === 'failed' || model.state === 'unsupported') {
    return model;
  }
  if (model.state === 'ready') {
    return hasFinalFile ? model : failWith(createMissingFileError(model));
  }
  if (hasFinalFile) {
    const error = new ModelError(
      'recoverable',
      'The app closed while checking this file',
      'The file may be damaged. Retry checks it again.',
    );
    // A `progress` of 1 tells the screens that Retry has a complete file to check.
    return { ...failWith(error), progress: 1 };
  }
  if (model.source === 'local') {
    return failWith(
      new ModelError(
        'invalid',
        'The import was interrupted',
        'Import the file again.',
      ),
    );
  }
  const offset = sizeByFileName.get(getPartialFileName(model)) ?? 0;
  return {
    ...model,
    state: 'downloading',
    progress: getProgressRatio(offset, model.sizeBytes),
  };
}

function getOwnedFileName(model: ModelTarget): string | null {
  if (model.state === 'downloading') {
    return getPartialFileName(model);
  }
  return model.state === 'unsupported' ? null : model.localPath;
}

function createRecoveredState(models: ModelTarget[]): RecoveredState {
  const pausedEntries = models
    .filter(model => model.state === 'downloading')
    .map(model => [
      model.id,
      createPausedActivity(
        model,
        'The app was closed. Tap Retry to continue.',
        false,
      ),
    ]);
  return { models, activityByModelId: Object.fromEntries(pausedEntries) };
}

/** Loads the records, settles interrupted work and deletes every file that no record owns. */
export async function recoverModels({
  repositories,
  services: { files },
}: StoreContext): Promise<RecoveredState> {
  const modelsDirectory = getModelsDirectory(files);
  const [storedModels, storedIds, entries] = await Promise.all([
    repositories.models.listItems(),
    repositories.models.listIds(),
    files.listDirectory(modelsDirectory).catch(() => null),
  ]);
  if (entries === null) {
    // The files are unknown, so nothing is stored or deleted, and a Ready model stays Ready.
    return createRecoveredState(
      storedModels.map(model =>
        model.state === 'ready' ? model : recoverModel(model, new Map()),
      ),
    );
  }
  const sizeByFileName = new Map(
    entries.map(entry => [entry.name, entry.sizeBytes]),
  );
  const models = storedModels.map(model => recoverModel(model, sizeByFileName));

  const changedModels = models.filter(
    (model, index) => model.state !== storedModels[index]?.state,
  );
  if (changedModels.length > 0) {
    // After a failed write, the next launch derives the same states again.
    await repositories.models.saveItems(changedModels).catch(() => {});
  }

  const ownedFileNames = new Set(models.map(getOwnedFileName));
  const unreadableIds = storedIds.filter(
    id => !models.some(model => model.id === id),
  );
  await Promise.all([
    deleteLeftovers(
      files,
      modelsDirectory,
      name =>
        !ownedFileNames.has(name) &&
        !unreadableIds.some(id => name.startsWith(id)),
    ),
    deletePickerCopies(files),
    deletePickerInbox(files),
    deleteInterruptedResponses(files),
  ]);
  return createRecoveredState(models);
}
