import { getProgressRatio } from '../../models/download/progressMeter';
import {
  describeModelError,
  toModelError,
  type ModelError,
} from '../../models/modelError';
import { deleteModelFiles } from '../../models/modelFiles';
import { getPartialPath } from '../../models/modelPaths';
import type { ModelTarget } from '../../types/model';
import type { ModelActivity } from './modelsState';
import type { TransferContext } from './transferContext';

export function createFailureChanges(error: ModelError) {
  return {
    state: error.kind === 'unsupported' ? 'unsupported' : 'failed',
    progress: 0,
    errorMessage: error.message,
    errorDetail: error.detail,
  } satisfies Partial<ModelTarget>;
}

export function getReceivedBytes(model: ModelTarget): number {
  return Math.round(model.progress * model.sizeBytes);
}

export function createPausedActivity(
  model: ModelTarget,
  message: string,
  resumesAutomatically: boolean,
): ModelActivity {
  return {
    phase: 'paused',
    receivedBytes: getReceivedBytes(model),
    totalBytes: model.sizeBytes || null,
    message,
    resumesAutomatically,
  };
}

/** Writes nothing: launch treats every unfinished download as paused. */
export function pauseDownload(
  { records }: TransferContext,
  modelId: string,
  message: string,
  resumesAutomatically = false,
): void {
  const model = records.getModel(modelId);
  if (model) {
    records.showChanges(
      modelId,
      { state: 'downloading' },
      createPausedActivity(model, message, resumesAutomatically),
    );
  }
}

/** Shows the failure even when it cannot be stored; launch then derives one from the files. */
export async function saveFailure(
  { records }: TransferContext,
  modelId: string,
  error: ModelError,
  otherChanges: Partial<ModelTarget> = {},
): Promise<void> {
  const changes = { ...otherChanges, ...createFailureChanges(error) };
  await records
    .saveChanges(modelId, changes, null)
    .catch(() => records.showChanges(modelId, changes, null));
}

/**
 * Ends a job that threw `cause`, and never rejects. A download with usable
 * bytes is paused. Anything else fails, and keeps its file only when that is
 * a complete download that Retry can validate again.
 */
export async function handleJobError(
  context: TransferContext,
  modelId: string,
  cause: unknown,
): Promise<void> {
  const { files } = context.services;
  const model = context.records.getModel(modelId);
  if (!model) {
    return;
  }
  const error = toModelError(cause);
  if (
    model.source === 'local' ||
    error.kind === 'unsupported' ||
    error.kind === 'invalid'
  ) {
    // What cannot be deleted now is deleted with the record or at the next launch.
    await deleteModelFiles(files, model).catch(() => {});
  } else {
    const offset = await files
      .getFileSize(getPartialPath(files, model))
      .catch(() => getReceivedBytes(model));
    if (offset) {
      const progress = Math.max(
        model.progress,
        getProgressRatio(offset, model.sizeBytes),
      );
      context.records.showChanges(modelId, { progress });
      pauseDownload(context, modelId, describeModelError(error));
      return;
    }
  }
  await saveFailure(context, modelId, error);
  context.tracker.track('model_added', {
    source: model.source,
    state: createFailureChanges(error).state,
  });
  context.refreshFreeStorage();
}
