import { createOfflineError } from '../../models/download/downloadErrors';
import { describeModelError, ModelError } from '../../models/modelError';
import { subscribeToAbort } from '../../utils/abortSignal';
import { downloadModelFile } from './downloadModelFile';
import { RESUMED_STEP_PRIORITY, type Job } from './jobScheduler';
import { lookUpHubChecksum } from './lookUpHubChecksum';
import { handleJobError, pauseDownload } from './modelOutcomes';
import type { TransferContext } from './transferContext';
import { runValidationJob } from './validationJob';

type Interruption = 'cancelled' | 'offline' | 'suspended';
type AttemptOutcome = 'complete' | 'stopped' | Interruption;

/** Downloads until the file is complete or something interrupts. Rejects for any other failure. */
async function downloadUntilInterrupted(
  context: TransferContext,
  job: Job,
): Promise<AttemptOutcome> {
  const { records, scheduler, services, wakeLock } = context;
  const controller = new AbortController();
  let interruption: Interruption | undefined;
  function interruptDownload(reason: Interruption): void {
    interruption ??= reason;
    controller.abort();
  }

  const unsubscribers = [
    services.network.subscribe(isConnected => {
      if (!isConnected) {
        interruptDownload('offline');
      }
    }),
    subscribeToAbort(job.signal, () => interruptDownload('cancelled')),
    subscribeToAbort(scheduler.getSuspensionSignal(), () =>
      interruptDownload('suspended'),
    ),
  ];
  try {
    if (!(await services.network.isConnected())) {
      return 'offline';
    }
    await lookUpHubChecksum(context, job.modelId, controller.signal);
    const model = records.getModel(job.modelId);
    if (!model) {
      return 'cancelled';
    }
    await wakeLock.holdDuring(() =>
      downloadModelFile(context, model, controller.signal),
    );
    return 'complete';
  } catch (error) {
    // An interruption surfaces as a lost connection. Any other error still counts.
    if (
      interruption &&
      error instanceof ModelError &&
      error.kind === 'transient'
    ) {
      return interruption;
    }
    throw error;
  } finally {
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }
}

async function attemptDownload(
  context: TransferContext,
  job: Job,
): Promise<AttemptOutcome> {
  const { modelId } = job;
  try {
    const outcome = await downloadUntilInterrupted(context, job);
    if (outcome === 'offline') {
      pauseDownload(context, modelId, describeModelError(createOfflineError()));
    } else if (outcome === 'suspended') {
      pauseDownload(context, modelId, 'Continues after the benchmark.', true);
    } else if (outcome === 'complete') {
      context.records.showChanges(modelId, {}, { phase: 'verifying' });
    }
    return outcome;
  } catch (error) {
    await handleJobError(context, modelId, error);
    return 'stopped';
  }
}

export async function runDownloadJob(
  context: TransferContext,
  job: Job,
): Promise<void> {
  const step = () => attemptDownload(context, job);
  let outcome = await job.runStep('network', step);
  while (outcome === 'suspended') {
    outcome = await job.runStep('network', step, RESUMED_STEP_PRIORITY);
  }
  if (outcome === 'complete') {
    await runValidationJob(context, job);
  }
}
