import type { HttpResponseHead } from '../../types/services/fileSystem';
import { formatDuration } from '../../utils/formatQuantity';
import { ModelError } from '../modelError';

/** The bytes so far cannot be continued; the download begins again at offset 0. */
export class RestartError extends Error {
  constructor(
    message: string,
    readonly supportsRanges: boolean,
  ) {
    super(message);
    this.name = 'RestartError';
  }
}

export function createOfflineError(): ModelError {
  return new ModelError(
    'recoverable',
    'You are offline',
    'Connect to a network, then try again.',
  );
}

/** `cause` is matched but not shown: a platform message can quote the URL without its scheme. */
export function createConnectionError(cause: string): ModelError {
  if (/certificate|trust anchor|handshake/i.test(cause)) {
    return new ModelError(
      'recoverable',
      'The secure connection failed',
      'This device does not trust the server’s certificate.',
    );
  }
  return /no data arrived|timed out|timeout/i.test(cause)
    ? new ModelError(
        'transient',
        'The server stopped responding',
        'Check your connection, then tap Retry.',
      )
    : new ModelError(
        'transient',
        'The connection failed',
        'Check your connection and that the server is running, then tap Retry.',
      );
}

function describeWait({ headers }: HttpResponseHead): string {
  const seconds = Number(
    headers['retry-after'] ?? /\bt=(\d+)/.exec(headers.ratelimit ?? '')?.[1],
  );
  return seconds > 0 ? formatDuration(seconds * 1000) : 'a few minutes';
}

export function createStatusError(head: HttpResponseHead): ModelError {
  const { status } = head;
  if (status === 401 || status === 403) {
    return new ModelError(
      'recoverable',
      `This file is private or gated (HTTP ${status})`,
      'The app does not sign in to servers. Download the file in a browser and use Import, or serve it from your computer and paste that local URL.',
    );
  }
  if (status === 404 || status === 410) {
    return new ModelError(
      'recoverable',
      `File not found (HTTP ${status})`,
      'Check the link. The file may have been moved or removed.',
    );
  }
  if (status === 429) {
    return new ModelError(
      'recoverable',
      'Too many requests (HTTP 429)',
      `Wait ${describeWait(head)}, then tap Retry.`,
    );
  }
  if (status >= 500 || status === 408) {
    return new ModelError(
      'transient',
      `The server is unavailable (HTTP ${status})`,
      `Wait ${describeWait(head)}, then tap Retry.`,
    );
  }
  return new ModelError(
    'recoverable',
    `The server refused the download (HTTP ${status})`,
    'Check that the link leads straight to a GGUF file.',
  );
}
