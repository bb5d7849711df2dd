import { parse as parseContentRange } from 'content-range';
import type { HttpResponseHead } from '../../types/services/fileSystem';
import { formatNumber } from '../../utils/formatQuantity';
import { ModelError } from '../modelError';
import { createStatusError, RestartError } from './downloadErrors';
import type { DownloadTask, FileVersion } from './downloadTask';

export interface ResponseLayout extends FileVersion {
  /** The server ignored the range, or none was requested. */
  isWholeFile: boolean;
  bodyBytes: number | null;
}

export interface ChunkRange {
  offset: number;
  /** null requests the whole file. */
  length: number | null;
}

function parseLayout(
  { status, headers }: HttpResponseHead,
  range: ChunkRange,
): ResponseLayout {
  const validator = headers.etag ?? headers['last-modified'] ?? null;
  // The platforms decompress an encoded body, so its declared sizes do not apply.
  const isEncoded = (headers['content-encoding'] ?? 'identity') !== 'identity';
  const rangeHeader = headers['content-range'];
  // Some hubs answer a range with status 200, so the header decides.
  if (rangeHeader === undefined && status !== 206) {
    const bodyBytes = (!isEncoded && Number(headers['content-length'])) || null;
    return { isWholeFile: true, bodyBytes, totalBytes: bodyBytes, validator };
  }
  const { start, end, size } = parseContentRange(rangeHeader ?? '') ?? {};
  if (
    isEncoded ||
    start !== range.offset ||
    end == null ||
    size == null ||
    end < start ||
    end >= size
  ) {
    throw new RestartError(
      `Content-Range "${rangeHeader}" is unusable at offset ${range.offset}.`,
      false,
    );
  }
  return {
    isWholeFile: false,
    bodyBytes: end - start + 1,
    totalBytes: size,
    validator,
  };
}

function assertContinuation(
  layout: ResponseLayout,
  head: HttpResponseHead,
  task: DownloadTask,
): void {
  if (layout.isWholeFile && head.headers['content-type']?.includes('html')) {
    // A captive portal or an expired link must not cost the bytes so far.
    throw new ModelError(
      'recoverable',
      'The server sent a web page',
      'The network may need you to sign in, or the link may have expired.',
    );
  }
  const version = task.getVersion();
  // A known hash detects any change, so servers behind one URL may differ in ETag.
  const hasNewValidator =
    task.expectedSha256 === null && layout.validator !== version.validator;
  if (
    layout.isWholeFile ||
    layout.totalBytes !== version.totalBytes ||
    hasNewValidator
  ) {
    throw new RestartError(
      'The response does not continue the partial file.',
      true,
    );
  }
}

/** Throws when the body of the response must not enter the partial file. */
export function parseResponse(
  head: HttpResponseHead,
  range: ChunkRange,
  task: DownloadTask,
): ResponseLayout {
  if (head.status === 416 && range.length !== null) {
    throw new RestartError(
      `The server refused offset ${range.offset}.`,
      range.offset > 0,
    );
  }
  if (head.status < 200 || head.status >= 300) {
    throw createStatusError(head);
  }
  const layout = parseLayout(head, range);
  if (range.offset > 0) {
    assertContinuation(layout, head, task);
  }
  return layout;
}

export function assertExpectedSize(
  totalBytes: number,
  { expectedSizeBytes }: DownloadTask,
): void {
  if (expectedSizeBytes !== null && totalBytes !== expectedSizeBytes) {
    throw new ModelError(
      'invalid',
      'The file has the wrong size',
      `The hub lists ${formatNumber(expectedSizeBytes)} bytes, but the file has ${formatNumber(totalBytes)}. Retry, or add it again if the hub has a new version.`,
    );
  }
}
