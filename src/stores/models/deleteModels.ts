import { ModelError } from '../../models/modelError';
import { deleteModelFiles } from '../../models/modelFiles';
import { getModelsDirectory } from '../../models/modelPaths';
import { getErrorMessage } from '../../utils/errors';
import type { TransferContext } from './transferContext';

function throwDeletionError(cause: unknown): never {
  throw new ModelError(
    'recoverable',
    'A model file could not be deleted',
    `The app will try again the next time it opens. (${getErrorMessage(cause)})`,
  );
}

/** The record goes first, because launch deletes any file that has no record. */
export async function deleteModel(
  context: TransferContext,
  modelId: string,
): Promise<void> {
  const model = context.records.getModel(modelId);
  if (!model) {
    return;
  }
  await context.records.removeModel(modelId);
  await context.scheduler.cancelJob(modelId);
  await deleteModelFiles(context.services.files, model).catch(
    throwDeletionError,
  );
  await context.refreshFreeStorage();
}

export async function deleteAllModels(context: TransferContext): Promise<void> {
  const { records, repositories, scheduler, services } = context;
  const modelIds = new Set([
    ...records.getModels().map(model => model.id),
    ...(await repositories.models.listIds()),
  ]);
  for (const modelId of modelIds) {
    await records.removeModel(modelId);
    await scheduler.cancelJob(modelId);
  }
  await services.files
    .deletePath(getModelsDirectory(services.files))
    .catch(throwDeletionError);
  await context.refreshFreeStorage();
}
