import { waitForDuration } from '../../utils/waits';
import { ModelError } from '../modelError';
import { deleteInterruptedResponses } from '../modelFiles';
import { RestartError } from './downloadErrors';
import type { DownloadServices, DownloadTask } from './downloadTask';
import { transferChunks } from './transferChunks';

const MAX_RANGED_RESTARTS = 2;

/**
 * Completes `task.partialPath` from its current size, retrying transient
 * failures. After a rejection the partial file is still a prefix of the version
 * that `task.saveVersion` received. An abort rejects as a transient failure.
 */
export async function downloadModel(
  services: DownloadServices,
  task: DownloadTask,
): Promise<void> {
  const getOffset = async () =>
    (await services.files.getFileSize(task.partialPath)) ?? 0;
  let useRanges = true;
  let restartCount = 0;
  let retryCount = 0;

  for (;;) {
    const offset = await getOffset();
    try {
      return await transferChunks(services, task, offset, useRanges);
    } catch (error) {
      await deleteInterruptedResponses(services.files);
      if (error instanceof RestartError) {
        if (!useRanges) {
          throw new ModelError(
            'invalid',
            'The server’s answer cannot be used',
            'It sent only a part of the file. Try again later, or use another link.',
          );
        }
        restartCount += 1;
        // One response cannot mix two versions, so it is the last resort.
        useRanges = error.supportsRanges && restartCount <= MAX_RANGED_RESTARTS;
        await services.files.deletePath(task.partialPath);
        continue;
      }
      if (!(error instanceof ModelError) || error.kind !== 'transient') {
        throw error;
      }
      retryCount = (await getOffset()) > offset ? 0 : retryCount;
      const delayMs = task.timing.retryDelaysMs[retryCount];
      if (delayMs === undefined || task.signal.aborted) {
        throw error;
      }
      retryCount += 1;
      await waitForDuration(delayMs, task.signal);
    }
  }
}
