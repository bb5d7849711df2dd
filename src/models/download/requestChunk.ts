import { v4 as createUuid } from 'uuid';
import type { HttpResponseHead } from '../../types/services/fileSystem';
import { forwardAbort } from '../../utils/abortSignal';
import { toModelError } from '../modelError';
import type { ChunkTiming } from './chunkSize';
import { createConnectionError } from './downloadErrors';
import type { DownloadServices, DownloadTask } from './downloadTask';
import {
  parseResponse,
  type ChunkRange,
  type ResponseLayout,
} from './parseResponse';
import { createWholeFileMonitor } from './wholeFileMonitor';

export interface Chunk extends ChunkTiming {
  /** A temporary file that the caller deletes. */
  path: string;
  totalBytes: number;
  validator: string | null;
}

function createHeaders({ offset, length }: ChunkRange): Record<string, string> {
  return {
    'Accept-Encoding': 'identity',
    ...(length !== null && { Range: `bytes=${offset}-${offset + length - 1}` }),
  };
}

/** Sends the request, and stops it as soon as the response is known to be unusable. */
async function receiveResponse(
  { clock, files }: DownloadServices,
  task: DownloadTask,
  range: ChunkRange,
  path: string,
): Promise<{ head: HttpResponseHead; latencyMs: number }> {
  const controller = new AbortController();
  const startMs = clock.getMonotonicTimeMs();
  let latencyMs = 0;
  let layout: ResponseLayout | undefined;
  let refusal: unknown;

  function refuseResponse(error: unknown): void {
    refusal ??= error;
    controller.abort();
  }
  const monitorWholeFile = createWholeFileMonitor(files, path, refuseResponse);

  function handleProgress(receivedBytes: number): void {
    const totalBytes = layout?.totalBytes ?? task.expectedSizeBytes;
    task.progress.recordBytes(range.offset + receivedBytes, totalBytes);
    if (layout?.isWholeFile) {
      monitorWholeFile(Math.max((totalBytes ?? 0) - receivedBytes, 0));
    }
  }

  const stopForwarding = forwardAbort(task.signal, controller);
  try {
    const head = await files.downloadToFile({
      url: task.url,
      headers: createHeaders(range),
      destinationPath: path,
      stallTimeoutMs: task.timing.stallTimeoutMs,
      signal: controller.signal,
      onResponse(earlyHead) {
        latencyMs = clock.getMonotonicTimeMs() - startMs;
        try {
          layout = parseResponse(earlyHead, range, task);
          handleProgress(0);
        } catch (error) {
          refuseResponse(error);
        }
      },
      onProgress: handleProgress,
    });
    return { head, latencyMs };
  } catch (error) {
    throw refusal ?? toModelError(error, createConnectionError);
  } finally {
    stopForwarding();
  }
}

/** Downloads `range`, or the whole file from a server without ranges, to a temporary file. */
export async function requestChunk(
  services: DownloadServices,
  task: DownloadTask,
  range: ChunkRange,
): Promise<Chunk> {
  const { clock, files } = services;
  const path = `${task.partialPath}.${createUuid()}`;
  const startMs = clock.getMonotonicTimeMs();
  const { head, latencyMs } = await receiveResponse(
    services,
    task,
    range,
    path,
  );
  const durationMs = clock.getMonotonicTimeMs() - startMs;
  try {
    const layout = parseResponse(head, range, task);
    // iOS reports success even when it could not move the body to `path`.
    const sizeBytes = await files.getFileSize(path);
    if (sizeBytes === null || sizeBytes !== (layout.bodyBytes ?? sizeBytes)) {
      throw createConnectionError(
        `Received ${sizeBytes} of ${layout.bodyBytes} bytes.`,
      );
    }
    return {
      path,
      offset: range.offset,
      sizeBytes,
      totalBytes: layout.totalBytes ?? sizeBytes,
      validator: layout.validator,
      latencyMs,
      durationMs,
    };
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
