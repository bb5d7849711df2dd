import type { DownloadBeginCallbackResultT } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import type { FileLibrary } from '../../../src/services/fileSystem/createFileSystem';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Both platforms keep the server's letter case, which Node's fetch lowers. */
function capitalizeHeaders<Event extends { headers?: Record<string, string> }>(
  event: Event,
): Event {
  const entries = Object.entries(event.headers ?? {}).map(([name, value]) => [
    name.replace(/\b[a-z]/g, letter => letter.toUpperCase()),
    value,
  ]);
  return { ...event, headers: Object.fromEntries(entries) };
}

/** Reproduces Downloader.kt and ReactNativeFsModule.kt. */
function createAndroidLibrary(library: FileLibrary): FileLibrary {
  const stoppedJobIds = new Set<number>();
  return {
    ...library,
    downloadFile(options) {
      const job = library.downloadFile({
        ...options,
        progressInterval: 0,
        begin: event => options.begin?.(capitalizeHeaders(event)),
        // A stop takes effect only at the next read.
        progress: event =>
          stoppedJobIds.has(event.jobId)
            ? library.stopDownload(event.jobId)
            : options.progress?.(event),
      });
      const promise = job.promise.then(result => {
        // An error response without a body has a null error stream.
        if (result.body === '') {
          throw new Error('Stream closed');
        }
        return capitalizeHeaders(result);
      });
      return { jobId: job.jobId, promise };
    },
    stopDownload: jobId => stoppedJobIds.add(jobId),
    async read(...parameters) {
      const base64 = await library.read(...parameters);
      if (base64 === '') {
        throw new Error('length=-1 at the end of the file');
      }
      return base64;
    },
  };
}

/** Reproduces Downloader.mm and ReactNativeFs.mm. */
function createIosLibrary(library: FileLibrary): FileLibrary {
  return {
    ...library,
    downloadFile(options) {
      const temporaryPath = `${library.TemporaryDirectoryPath}/CFNetworkDownload_${randomUUID()}.tmp`;
      let head: DownloadBeginCallbackResultT | undefined;
      let hasBegun = false;
      const job = library.downloadFile({
        ...options,
        toFile: temporaryPath,
        progressInterval: 0,
        begin(event) {
          head = capitalizeHeaders(event);
        },
        progress(event) {
          if (head && !hasBegun) {
            hasBegun = true;
            options.begin?.(head);
          } else if (head?.statusCode === 200) {
            options.progress?.(event);
          }
        },
      });
      const promise = job.promise.then(
        result => {
          if (result.body === undefined) {
            // The library ignores the failure of this move.
            return fs.promises
              .rename(temporaryPath, options.toFile)
              .catch(() => {})
              .then(() => capitalizeHeaders(result));
          }
          return capitalizeHeaders(result);
        },
        error => {
          if (!hasBegun || !head?.headers.Etag) {
            fs.rmSync(temporaryPath, { force: true });
            throw error;
          }
          // With resume data, the temporary file stays and the promise never settles.
          options.resumable?.({ jobId: job.jobId });
          return new Promise<never>(() => {});
        },
      );
      return { jobId: job.jobId, promise };
    },
    async moveFile(sourcePath, destinationPath) {
      if (await library.exists(destinationPath)) {
        throw new Error('An item with the same name already exists.');
      }
      await library.moveFile(sourcePath, destinationPath);
    },
  };
}

export function createPlatformLibrary(
  platform: Platform,
  library: FileLibrary,
): FileLibrary {
  return platform === 'ios'
    ? createIosLibrary(library)
    : createAndroidLibrary(library);
}
