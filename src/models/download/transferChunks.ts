import { checkStorageReserve } from '../storageReserve';
import { getNextChunkBytes, INITIAL_CHUNK_BYTES } from './chunkSize';
import type { DownloadServices, DownloadTask } from './downloadTask';
import { requestChunk } from './requestChunk';
import { checkFirstChunk, storeChunk } from './storeChunk';

/** Completes the partial file from `startOffset`, or rejects at the first failure. */
export async function transferChunks(
  services: DownloadServices,
  task: DownloadTask,
  startOffset: number,
  useRanges: boolean,
): Promise<void> {
  let offset = startOffset;
  let totalBytes =
    offset > 0 ? task.getVersion().totalBytes : task.expectedSizeBytes;
  task.progress.startAt(offset, totalBytes);
  if (offset > 0 && offset === totalBytes) {
    return;
  }
  await checkStorageReserve(services.files, (totalBytes ?? offset) - offset);

  let chunkBytes = INITIAL_CHUNK_BYTES;
  // Each chunk is stored while the next one downloads.
  let pendingStore = Promise.resolve();
  try {
    do {
      const remainingBytes =
        totalBytes !== null && totalBytes > offset
          ? totalBytes - offset
          : Infinity;
      const length = useRanges ? Math.min(chunkBytes, remainingBytes) : null;
      const chunk = await requestChunk(services, task, { offset, length });
      if (offset === 0) {
        await checkFirstChunk(services, task, chunk);
      }
      await pendingStore.catch(async error => {
        await services.files.deletePath(chunk.path);
        throw error;
      });
      pendingStore = storeChunk(services, task, chunk);
      // Awaited later; this only marks a rejection as handled until then.
      pendingStore.catch(() => {});
      offset += chunk.sizeBytes;
      totalBytes = chunk.totalBytes;
      chunkBytes = getNextChunkBytes(chunk);
      task.progress.recordBytes(offset, totalBytes);
    } while (offset < totalBytes);
  } finally {
    await pendingStore;
  }
}
