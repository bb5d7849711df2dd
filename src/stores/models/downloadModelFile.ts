import throttle from 'lodash.throttle';
import { downloadModel } from '../../models/download/downloadModel';
import type { FileVersion } from '../../models/download/downloadTask';
import {
  createProgressMeter,
  getProgressRatio,
  type DownloadProgress,
} from '../../models/download/progressMeter';
import { getModelsDirectory, getPartialPath } from '../../models/modelPaths';
import type { ModelTarget } from '../../types/model';
import { getReceivedBytes } from './modelOutcomes';
import type { TransferContext } from './transferContext';

const PROGRESS_THROTTLE_MS = 250;

/** Runs the downloader for `model`, with its progress and version kept in the store. */
export async function downloadModelFile(
  { records, services, timing }: TransferContext,
  model: ModelTarget,
  signal: AbortSignal,
): Promise<void> {
  const { id, sourceUrl, download } = model;
  if (sourceUrl === null || download === undefined) {
    throw new Error(`Model ${id} has no sourceUrl or download record.`);
  }
  let version: FileVersion = {
    totalBytes: model.sizeBytes || null,
    validator: download.validator,
  };
  const showProgress = throttle((progress: DownloadProgress) => {
    const { receivedBytes, totalBytes } = progress;
    records.showChanges(
      id,
      {
        state: 'downloading',
        progress: getProgressRatio(receivedBytes, totalBytes),
        sizeBytes: totalBytes ?? 0,
      },
      { phase: 'downloading', ...progress },
    );
  }, PROGRESS_THROTTLE_MS);

  await services.files.createDirectory(getModelsDirectory(services.files));
  try {
    await downloadModel(services, {
      url: sourceUrl,
      partialPath: getPartialPath(services.files, model),
      expectedSizeBytes: download.expectedSizeBytes,
      expectedSha256: download.expectedSha256,
      getVersion: () => version,
      async saveVersion(newVersion) {
        version = newVersion;
        // A delayed update must not overwrite the size that is saved here.
        showProgress.flush();
        await records.saveChanges(id, {
          state: 'downloading',
          sizeBytes: newVersion.totalBytes ?? 0,
          download: { ...download, validator: newVersion.validator },
        });
      },
      progress: createProgressMeter(
        services.clock,
        getReceivedBytes(model),
        showProgress,
      ),
      timing,
      signal,
    });
  } finally {
    showProgress.flush();
    showProgress.cancel();
  }
}
