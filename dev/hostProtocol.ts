import type {
  DownloadBeginCallbackResultT,
  DownloadFileOptionsT,
  DownloadProgressCallbackResultT,
  DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import type { FileLibrary } from '../src/services/fileSystem/fileLibrary';
import type { Device } from '../src/types/device';
import type { InferenceEvents, InferenceHost } from './inference/inferenceHost';

/** WebSocket endpoint; takes the query parameter `installationId`. */
export const RPC_ROUTE = '/host/rpc';
/** GET and PUT of one file; takes the query parameter `path`. */
export const FILE_ROUTE = '/host/file';

export type DirectoryPaths = Pick<
  FileLibrary,
  'CachesDirectoryPath' | 'DocumentDirectoryPath' | 'TemporaryDirectoryPath'
>;

export interface SampleUrls {
  repositoryUrl: string;
  /** From the smallest model to the largest. */
  fileUrls: string[];
}

interface HostInfo {
  directoryPaths: DirectoryPaths;
  device: Device;
  sampleUrls: SampleUrls;
}

export interface FileFunctions extends Omit<
  FileLibrary,
  keyof DirectoryPaths | 'downloadFile' | 'stopDownload'
> {
  /** The caller chooses `jobId`, since it needs one synchronously. */
  runDownload(
    jobId: number,
    options: DownloadFileOptionsT,
  ): Promise<DownloadResultT>;
  stopDownload(jobId: number): void;
}

export interface DownloadEvents {
  emitDownloadBegin(event: DownloadBeginCallbackResultT): void;
  emitDownloadProgress(event: DownloadProgressCallbackResultT): void;
}

export interface HostFunctions extends InferenceHost, FileFunctions {
  getHostInfo(): HostInfo;
  getFreeRamBytes(): number;
  /** Deletes every file of this installation. */
  deleteInstallation(): Promise<void>;
}

export interface HostEvents extends InferenceEvents, DownloadEvents {}

/** birpc options for both ends. A load or a generation has no time limit. */
export const RPC_OPTIONS = {
  timeout: -1,
  serialize: (message: unknown) =>
    JSON.stringify(message, (_key, value) =>
      value instanceof Error
        ? { ...value, isError: true, message: value.message }
        : value,
    ),
  deserialize(data: unknown) {
    // birpc puts a rejection in the field `e`.
    const message = JSON.parse(String(data));
    return message.e?.isError
      ? { ...message, e: Object.assign(new Error(), message.e) }
      : message;
  },
};
