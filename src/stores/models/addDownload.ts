import { createModelRecord } from '../../models/createModelRecord';
import { createOfflineError } from '../../models/download/downloadErrors';
import { describeModelError, toModelError } from '../../models/modelError';
import { checkStorageReserve } from '../../models/storageReserve';
import {
  assertUniqueFile,
  createDuplicateError,
} from '../../models/validation/duplicates';
import type { ModelTarget } from '../../types/model';
import { runDownloadJob } from './downloadJob';
import type { AddModelOutcome, DownloadSource } from './modelsState';
import type { TransferContext } from './transferContext';

function createDownloadRecord(
  source: DownloadSource,
  models: ModelTarget[],
): ModelTarget {
  const expectedSha256 = source.sha256?.toLowerCase() ?? null;
  if (expectedSha256 !== null) {
    assertUniqueFile(expectedSha256, models);
  }
  // The URL of a Ready model is accepted, because it may serve a new build by now.
  const activeDownload = models.find(
    ({ sourceUrl, state }) =>
      sourceUrl === source.url &&
      (state === 'pending' || state === 'downloading'),
  );
  if (activeDownload) {
    throw createDuplicateError(activeDownload);
  }
  return createModelRecord(
    {
      source: source.source,
      sourceUrl: source.url,
      repoId: source.repoId,
      fileName: source.fileName,
      sizeBytes: source.sizeBytes ?? 0,
      download: {
        expectedSizeBytes: source.sizeBytes || null,
        expectedSha256,
        validator: null,
      },
    },
    models,
  );
}

export async function addDownload(
  context: TransferContext,
  source: DownloadSource,
): Promise<AddModelOutcome> {
  const { records, scheduler, services } = context;
  try {
    if (!(await services.network.isConnected())) {
      throw createOfflineError();
    }
    await checkStorageReserve(services.files, source.sizeBytes ?? 0);
    const modelId = await records.insertModel(models =>
      createDownloadRecord(source, models),
    );
    scheduler.startJob(modelId, job => runDownloadJob(context, job));
    return { status: 'added', modelId };
  } catch (error) {
    return {
      status: 'refused',
      message: describeModelError(toModelError(error)),
    };
  }
}
