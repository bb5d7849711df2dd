import { validateModelFile } from '../../models/validation/validateModelFile';
import type { ModelTarget } from '../../types/model';
import type { Job } from './jobScheduler';
import { handleJobError } from './modelOutcomes';
import type { TransferContext } from './transferContext';

/** Puts the complete file at the model's partial path. */
type PrepareFile = (model: ModelTarget) => Promise<void>;

async function validateModel(
  context: TransferContext,
  job: Job,
  prepareFile?: PrepareFile,
): Promise<void> {
  const { records, services, tracker } = context;
  const model = records.getModel(job.modelId);
  if (!model) {
    return;
  }
  await prepareFile?.(model);
  if (job.signal.aborted) {
    return;
  }
  records.showChanges(model.id, {}, { phase: 'verifying' });
  const fileFacts = await validateModelFile(services, model, records.getModels);
  await records.saveChanges(
    model.id,
    { ...fileFacts, state: 'ready', progress: 1 },
    null,
  );
  if (!job.signal.aborted) {
    tracker.track('model_added', { source: model.source, state: 'ready' });
    context.refreshFreeStorage();
  }
}

/** The last step of every import and download. It leaves the model Ready or records why not. */
export async function runValidationJob(
  context: TransferContext,
  job: Job,
  prepareFile?: PrepareFile,
): Promise<void> {
  await job.runStep('disk', () =>
    context.wakeLock
      .holdDuring(() => validateModel(context, job, prepareFile))
      .catch(error => handleJobError(context, job.modelId, error)),
  );
}
