import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs';
import type { FileLibrary } from '../../src/services/fileSystem/fileLibrary';
import type { DirectoryPaths, DownloadEvents } from '../hostProtocol';
import type { ConditionsStore } from './conditions';
import type { HostClient } from './connectToHost';

/** The file library, with each call forwarded to the host. */
export function createRemoteFileLibrary(
  host: HostClient,
  directoryPaths: DirectoryPaths,
  conditions: ConditionsStore,
): { library: FileLibrary; events: DownloadEvents } {
  const activeDownloads = new Map<number, DownloadFileOptionsT>();
  let nextJobId = 1;

  async function runDownload(jobId: number, options: DownloadFileOptionsT) {
    if (conditions.getState().isOffline) {
      throw new Error('The Internet connection appears to be offline.');
    }
    activeDownloads.set(jobId, options);
    const unsubscribe = conditions.subscribe(({ isOffline }) => {
      if (isOffline) {
        host.stopDownload(jobId);
      }
    });
    try {
      return await host.runDownload(jobId, options);
    } finally {
      unsubscribe();
      activeDownloads.delete(jobId);
    }
  }

  return {
    events: {
      emitDownloadBegin: event =>
        activeDownloads.get(event.jobId)?.begin?.(event),
      emitDownloadProgress: event =>
        activeDownloads.get(event.jobId)?.progress?.(event),
    },
    library: {
      ...directoryPaths,
      appendFile: host.appendFile,
      appendFromFile: host.appendFromFile,
      exists: host.exists,
      getFSInfo: host.getFSInfo,
      hash: host.hash,
      mkdir: host.mkdir,
      moveFile: host.moveFile,
      read: host.read,
      readDir: host.readDir,
      stat: host.stat,
      stopDownload: host.stopDownload,
      unlink: host.unlink,
      downloadFile(options) {
        const jobId = nextJobId++;
        return { jobId, promise: runDownload(jobId, options) };
      },
    },
  };
}
