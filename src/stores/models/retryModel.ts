import { createUnloadableFileError, ModelError } from '../../models/modelError';
import { getModelPath, getPartialPath } from '../../models/modelPaths';
import type { ModelTarget } from '../../types/model';
import { runDownloadJob } from './downloadJob';
import type { TransferContext } from './transferContext';
import { runValidationJob } from './validationJob';

/** Deletes the file that failed a full load, or throws when a download could not bring other bytes. */
async function discardUnloadableFile(
  { services: { files } }: TransferContext,
  model: ModelTarget,
): Promise<void> {
  if (model.source === 'local' || model.download?.expectedSha256) {
    throw createUnloadableFileError(
      'Delete this model, then add a good copy of the file.',
    );
  }
  await files.deletePath(getModelPath(files, model));
}

async function restartJob(
  context: TransferContext,
  model: ModelTarget,
): Promise<void> {
  if (model.sha256 === model.unloadableSha256) {
    await discardUnloadableFile(context, model);
  }
  const { files } = context.services;
  const path = getModelPath(files, model);
  const hasCompleteFile = (await files.getFileSize(path)) !== null;
  if (!hasCompleteFile && model.source === 'local') {
    throw new ModelError(
      'invalid',
      'The app has no copy of this file',
      'Delete this model, then import the file again.',
    );
  }
  await context.records.saveChanges(model.id, {
    state: model.state === 'failed' ? 'pending' : model.state,
    errorMessage: null,
    errorDetail: null,
  });
  context.scheduler.startJob(model.id, job =>
    hasCompleteFile
      ? runValidationJob(context, job, () =>
          files.moveFile(path, getPartialPath(files, model)),
        )
      : runDownloadJob(context, job),
  );
}

/** Does nothing unless the model is Failed, or paused and waiting for the user. */
export async function retryModel(
  context: TransferContext,
  modelId: string,
): Promise<void> {
  const { records } = context;
  const model = records.getModel(modelId);
  const activity = records.getActivity(modelId);
  const canRetry = activity
    ? activity.phase === 'paused' && !activity.resumesAutomatically
    : model?.state === 'failed';
  if (!model || !canRetry) {
    return;
  }
  // Set before the first await, so that a double tap starts one job.
  records.showChanges(modelId, {}, { phase: 'queued' });
  try {
    await restartJob(context, model);
  } catch (error) {
    records.showChanges(modelId, {}, activity ?? null);
    throw error;
  }
}
