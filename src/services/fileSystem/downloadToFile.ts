import type { DownloadResultT } from '@dr.pogodin/react-native-fs';
import type {
  FileRequest,
  HttpResponseHead,
} from '../../types/services/fileSystem';
import type { FileLibrary } from './fileLibrary';
import { toStrictUrl } from './toStrictUrl';

const PROGRESS_INTERVAL_MS = 250;
/** iOS limits a whole response to one hour by default, even in the foreground. */
const RESPONSE_TIMEOUT_MS = 7 * 24 * 60 * 60 * 1000;

function toResponseHead(
  response: Pick<DownloadResultT, 'statusCode' | 'headers'>,
): HttpResponseHead {
  const entries = Object.entries(response.headers ?? {});
  return {
    status: response.statusCode,
    headers: Object.fromEntries(
      entries.map(([name, value]) => [name.toLowerCase(), value]),
    ),
  };
}

/**
 * Implements `FileSystem.downloadToFile`. The library's promise alone is not
 * enough: on iOS it never settles after a resumable interruption, and on
 * Android it settles only at the next read after `stopDownload`.
 */
export async function downloadToFile(
  library: Pick<FileLibrary, 'downloadFile' | 'stopDownload'>,
  deletePath: (path: string) => Promise<void>,
  request: FileRequest,
): Promise<HttpResponseHead> {
  const { destinationPath, signal, stallTimeoutMs } = request;
  if (signal.aborted) {
    throw new Error('The request was aborted before it started.');
  }

  let isActive = true;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let interrupt: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    interrupt = reject;
  });
  const handleAbort = () => interrupt(new Error('The request was aborted.'));

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => interrupt(new Error(`No data arrived for ${stallTimeoutMs} ms.`)),
      stallTimeoutMs,
    );
  }

  function forwardEvent(callListener: () => void): void {
    if (isActive) {
      restartStallTimer();
      callListener();
    }
  }

  const job = library.downloadFile({
    fromUrl: toStrictUrl(request.url),
    toFile: destinationPath,
    headers: request.headers,
    cacheable: false,
    connectionTimeout: stallTimeoutMs,
    readTimeout: stallTimeoutMs,
    backgroundTimeout: RESPONSE_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin: event =>
      forwardEvent(() => request.onResponse(toResponseHead(event))),
    progress: event =>
      forwardEvent(() => request.onProgress(event.bytesWritten)),
    resumable: () => interrupt(new Error('The connection was lost.')),
  });
  restartStallTimer();
  signal.addEventListener('abort', handleAbort);

  try {
    return toResponseHead(await Promise.race([job.promise, interruption]));
  } catch (error) {
    isActive = false;
    library.stopDownload(job.jobId);
    // A file that cannot be deleted now is deleted at the next launch.
    const deleteFile = () => deletePath(destinationPath).catch(() => {});
    // The native task can still create the file until its promise settles.
    job.promise.then(deleteFile, deleteFile);
    await deleteFile();
    throw error;
  } finally {
    isActive = false;
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', handleAbort);
  }
}
