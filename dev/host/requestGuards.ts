import type { IncomingHttpHeaders } from 'node:http';
import path from 'node:path';

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

/** True only for a request that a browser made from the preview's own page. */
export function isFromPreview(headers: IncomingHttpHeaders): boolean {
  const { host = '', origin } = headers;
  // A same-origin GET has no Origin header.
  const isSameOrigin =
    origin === undefined
      ? headers['sec-fetch-site'] === 'same-origin'
      : origin === `http://${host}`;
  return isSameOrigin && LOOPBACK_HOST_PATTERN.test(host);
}

/** Returns `filePath` resolved, or throws when it is outside `directory`. */
export function resolveInside(directory: string, filePath: string): string {
  const resolvedPath = path.resolve(filePath);
  if (!resolvedPath.startsWith(path.resolve(directory) + path.sep)) {
    throw new Error(`Path ${filePath} is outside ${directory}.`);
  }
  return resolvedPath;
}
