import { checkFileHeader } from '../gguf/fileHeader';
import { assertStandaloneModel } from '../gguf/modelKind';
import { checkStorageReserve } from '../storageReserve';
import type { DownloadServices, DownloadTask } from './downloadTask';
import { assertExpectedSize } from './parseResponse';
import type { Chunk } from './requestChunk';

/** Twice the largest known header, whose vocabulary precedes some of the keys. */
const METADATA_PREFIX_BYTES = 32e6;

async function checkModelKind(
  { inspector }: DownloadServices,
  partialPath: string,
): Promise<void> {
  // A longer or damaged header is left to the validation of the complete file.
  assertStandaloneModel(
    await inspector.readMetadata(partialPath).catch(() => ({})),
  );
}

/** Rejects, and deletes the chunk's file, when the rest of the file must not be requested. */
export async function checkFirstChunk(
  { files }: DownloadServices,
  task: DownloadTask,
  { path, sizeBytes, totalBytes }: Chunk,
): Promise<void> {
  try {
    await checkFileHeader(files, path);
    assertExpectedSize(totalBytes, task);
    await checkStorageReserve(files, totalBytes - sizeBytes);
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}

/** Adds `chunk` to the partial file, then deletes the chunk's own file. */
export async function storeChunk(
  services: DownloadServices,
  task: DownloadTask,
  chunk: Chunk,
): Promise<void> {
  const { files } = services;
  const { totalBytes, validator } = chunk;
  const endOffset = chunk.offset + chunk.sizeBytes;
  try {
    if (chunk.offset === 0) {
      await task.saveVersion({ totalBytes, validator });
      // The first chunk can be the whole file, so it is moved, not copied.
      await files.deletePath(task.partialPath);
      await files.moveFile(chunk.path, task.partialPath);
    } else {
      await checkStorageReserve(files, totalBytes - endOffset);
      await files.appendFile(chunk.path, task.partialPath);
    }
  } finally {
    await files.deletePath(chunk.path);
  }
  const hasCompletedPrefix =
    chunk.offset < METADATA_PREFIX_BYTES && endOffset >= METADATA_PREFIX_BYTES;
  if (hasCompletedPrefix && endOffset < totalBytes) {
    await checkModelKind(services, task.partialPath);
  }
}
