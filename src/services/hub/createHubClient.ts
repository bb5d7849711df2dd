import {
  LISTING_PAGE_TIMEOUT_MS,
  MAX_LISTING_BYTES,
  MAX_LISTING_PAGE_COUNT,
} from '../../models/hub/listingLimits';
import { buildListingUrl } from '../../models/url/hubUrls';
import {
  HubError,
  type HubClient,
  type HubFile,
} from '../../types/services/hub';
import type { NetworkMonitor } from '../../types/services/platform';
import {
  createResponseError,
  getNextPageUrl,
  parseListedFiles,
  type HubResponse,
} from './hubResponse';

type Fetch = (
  url: string,
  options: { signal: AbortSignal; credentials: 'omit' },
) => Promise<HubResponse>;

function parsePage(response: HubResponse, body: string, pageUrl: string) {
  try {
    return {
      pageFiles: parseListedFiles(body),
      nextPageUrl: getNextPageUrl(response, pageUrl),
    };
  } catch {
    throw new HubError('notHub');
  }
}

export function createHubClient(
  fetch: Fetch,
  network: Pick<NetworkMonitor, 'isConnected'>,
  timeoutMs = LISTING_PAGE_TIMEOUT_MS,
): HubClient {
  async function requireConnection() {
    if (!(await network.isConnected())) {
      throw new HubError('offline');
    }
  }

  async function fetchPage(url: string, maxBytes: number, signal: AbortSignal) {
    // React Native's fetch has no timeout on Android, and no AbortSignal.any.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(url, {
        signal: controller.signal,
        credentials: 'omit',
      });
      if (!response.ok) {
        throw createResponseError(response);
      }
      const declaredBytes = Number(response.headers.get('Content-Length'));
      const body = declaredBytes > maxBytes ? null : await response.text();
      if (body === null || body.length > maxBytes) {
        throw new HubError('listingTooLarge');
      }
      return { response, body };
    } catch (error) {
      if (error instanceof HubError || signal.aborted) {
        throw error;
      }
      await requireConnection();
      throw new HubError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
      // Releases the connection of a response whose body was not read.
      abortRequest();
    }
  }

  return {
    async listFiles(repository, signal) {
      await requireConnection();
      const filesByPath = new Map<string, HubFile>();
      let remainingBytes = MAX_LISTING_BYTES;
      let pageUrl: string | null = buildListingUrl(repository);
      for (let pageCount = 0; pageUrl !== null; pageCount += 1) {
        if (signal.aborted) {
          throw new Error(`Listing of ${repository.repoId} was aborted`);
        }
        if (pageCount === MAX_LISTING_PAGE_COUNT) {
          throw new HubError('listingTooLarge');
        }
        const { response, body } = await fetchPage(
          pageUrl,
          remainingBytes,
          signal,
        );
        const { pageFiles, nextPageUrl } = parsePage(response, body, pageUrl);
        pageFiles.forEach(file => filesByPath.set(file.path, file));
        remainingBytes -= body.length;
        pageUrl = nextPageUrl;
      }
      return [...filesByPath.values()];
    },
  };
}
