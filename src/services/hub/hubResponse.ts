import LinkHeader from 'http-link-header';
import { z } from 'zod';
import { HubError, type HubFile } from '../../types/services/hub';

export type HubResponse = Pick<Response, 'ok' | 'status' | 'text'> & {
  headers: Pick<Headers, 'get'>;
};

const listingSchema = z.array(
  z.object({
    type: z.string(),
    path: z.string(),
    size: z.int().nonnegative().default(0),
    // The entry's own `oid` is a Git hash; only `lfs.oid` is a SHA-256.
    lfs: z.object({ oid: z.string() }).nullish(),
  }),
);

const SHA256_PATTERN = /^[\da-f]{64}$/i;

function getRetryAfterMs({ headers }: HubResponse): number | null {
  const match =
    /\bt=(\d+)/.exec(headers.get('RateLimit') ?? '') ??
    /^(\d+)$/.exec(headers.get('Retry-After') ?? '');
  return match ? Number(match[1]) * 1000 : null;
}

/** Classifies a response whose status is not 2xx. */
export function createResponseError(response: HubResponse): HubError {
  const { status } = response;
  const errorCode = response.headers.get('X-Error-Code');
  if (errorCode === 'GatedRepo') {
    return new HubError('gated');
  }
  if (status === 401 || status === 403) {
    return new HubError('accessDenied');
  }
  if (status === 404 && errorCode) {
    return new HubError('notFound');
  }
  if (status === 429) {
    return new HubError('rateLimited', getRetryAfterMs(response));
  }
  return new HubError(status >= 500 ? 'serverError' : 'notHub');
}

/** Throws when `body` is not a listing. */
export function parseListedFiles(body: string): HubFile[] {
  return listingSchema
    .parse(JSON.parse(body))
    .filter(entry => entry.type === 'file')
    .map(({ path, size, lfs }) =>
      lfs && SHA256_PATTERN.test(lfs.oid)
        ? { path, size, sha256: lfs.oid.toLowerCase() }
        : { path, size },
    );
}

/**
 * The next page stays on the origin of `pageUrl`: a mirror forwards its
 * upstream's Link header unchanged, and only the pasted host may be requested.
 */
export function getNextPageUrl(
  response: HubResponse,
  pageUrl: string,
): string | null {
  const linkHeader = LinkHeader.parse(response.headers.get('Link') ?? '');
  const [nextLink] = linkHeader.rel('next');
  if (!nextLink) {
    return null;
  }
  const { pathname, search } = new URL(nextLink.uri, pageUrl);
  return `${new URL(pageUrl).origin}/${pathname.replace(/^\//, '')}${search}`;
}
