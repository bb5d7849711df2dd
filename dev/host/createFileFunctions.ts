import type {
  DirectoryPaths,
  DownloadEvents,
  FileFunctions,
} from '../hostProtocol';
import { createNodeFileLibrary } from './nodeFileLibrary';

/** Presents the file library with only serializable arguments and results. */
export function createFileFunctions(directory: string, events: DownloadEvents) {
  const {
    CachesDirectoryPath,
    DocumentDirectoryPath,
    TemporaryDirectoryPath,
    downloadFile,
    stopDownload,
    ...fileOperations
  } = createNodeFileLibrary(directory);
  const libraryJobIds = new Map<number, number>();

  const directoryPaths: DirectoryPaths = {
    CachesDirectoryPath,
    DocumentDirectoryPath,
    TemporaryDirectoryPath,
  };
  const fileFunctions: FileFunctions = {
    ...fileOperations,
    runDownload(jobId, options) {
      const job = downloadFile({
        ...options,
        begin: event => events.emitDownloadBegin({ ...event, jobId }),
        progress: event => events.emitDownloadProgress({ ...event, jobId }),
      });
      libraryJobIds.set(jobId, job.jobId);
      return job.promise.finally(() => libraryJobIds.delete(jobId));
    },
    stopDownload(jobId) {
      const libraryJobId = libraryJobIds.get(jobId);
      if (libraryJobId !== undefined) {
        stopDownload(libraryJobId);
      }
    },
  };

  return {
    directoryPaths,
    fileFunctions,
    stopAllDownloads: () => libraryJobIds.forEach(id => stopDownload(id)),
  };
}
