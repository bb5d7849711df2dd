import type { FileSystem } from '../../types/services/fileSystem';
import { checkFileHeader, FIXED_HEADER_BYTES } from '../gguf/fileHeader';
import { ModelError } from '../modelError';
import { checkStorageReserve } from '../storageReserve';

/**
 * Runs, during one long response, the checks that otherwise follow each chunk.
 * The header can be checked only on Android; iOS creates `path` at the end.
 */
export function createWholeFileMonitor(
  files: FileSystem,
  path: string,
  onFailure: (error: ModelError) => void,
): (remainingBytes: number) => void {
  let isChecking = false;
  let isHeaderChecked = false;

  async function runChecks(remainingBytes: number): Promise<void> {
    await checkStorageReserve(files, remainingBytes);
    if (
      !isHeaderChecked &&
      ((await files.getFileSize(path)) ?? 0) >= FIXED_HEADER_BYTES
    ) {
      await checkFileHeader(files, path);
      isHeaderChecked = true;
    }
  }

  return async remainingBytes => {
    if (isChecking) {
      return;
    }
    isChecking = true;
    try {
      await runChecks(remainingBytes);
    } catch (error) {
      // A check that could not run is repeated on the finished response.
      if (error instanceof ModelError) {
        onFailure(error);
      }
    }
    isChecking = false;
  };
}
