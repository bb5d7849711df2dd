import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  MAX_LISTING_BYTES,
  MAX_LISTING_PAGE_COUNT,
} from '../../../src/models/hub/listingLimits';
import { createHubClient } from '../../../src/services/hub/createHubClient';
import type { HubRepository } from '../../../src/types/services/hub';

const SHA256 = 'ab'.repeat(32);

let server: Server;
let requestedPaths: string[];

afterEach(() => server.close().closeAllConnections());

interface ListingOptions {
  repository?: Partial<HubRepository>;
  isConnected?: () => boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
}

async function listFilesFrom(
  handleRequest: RequestListener,
  { isConnected = () => true, ...options }: ListingOptions = {},
) {
  requestedPaths = [];
  server = createServer((request, response) => {
    requestedPaths.push(request.url ?? '');
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const network = { isConnected: async () => isConnected() };
  return createHubClient(fetch, network, options.timeoutMs).listFiles(
    {
      origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      repoId: 'acme/birch',
      revision: 'main',
      directory: '',
      ...options.repository,
    },
    options.signal ?? new AbortController().signal,
  );
}

function buildPage(...paths: string[]) {
  return JSON.stringify(paths.map(path => ({ type: 'file', path, size: 1 })));
}

function servePages(getNextUrl: (host: string) => string): RequestListener {
  return (request, response) => {
    if (request.url?.includes('cursor')) {
      response.end(buildPage('b.gguf'));
      return;
    }
    const nextUrl = getNextUrl(request.headers.host ?? '');
    response.setHeader('Link', `<${nextUrl}>; rel="next"`);
    response.end(buildPage('a.gguf'));
  };
}

test('lists files of subdirectories, with a hash only for LFS files', async () => {
  const entries = [
    { type: 'directory', path: 'q4', size: 0, oid: 'c0ffee' },
    { type: 'file', path: 'q4/a.gguf', size: 5e9, lfs: { oid: SHA256 } },
    { type: 'file', path: 'README.md', size: 9, oid: SHA256 },
  ];
  const files = await listFilesFrom((_, response) =>
    response.end(JSON.stringify(entries)),
  );
  expect(files).toEqual([
    { path: 'q4/a.gguf', size: 5e9, sha256: SHA256 },
    { path: 'README.md', size: 9 },
  ]);
});

test('encodes the revision and the directory', async () => {
  await listFilesFrom((_, response) => response.end('[]'), {
    repository: { revision: 'refs/pr/7', directory: 'a b/c#' },
  });
  expect(requestedPaths).toEqual([
    '/api/models/acme/birch/tree/refs%2Fpr%2F7/a%20b/c%23?recursive=true',
  ]);
});

test.each([
  ['an absolute', (host: string) => `http://${host}/next?cursor=1`],
  ['a relative', () => '?cursor=1'],
])('follows %s Link header', async (_, getNextUrl) => {
  const files = await listFilesFrom(servePages(getNextUrl));
  expect(files.map(file => file.path)).toEqual(['a.gguf', 'b.gguf']);
});

test('requests the next page from the pasted origin when Link names another', async () => {
  // The same port under another scheme: a different origin, which would not answer.
  await listFilesFrom(servePages(host => `https://${host}/next?cursor=1`));
  expect(requestedPaths[1]).toBe('/next?cursor=1');
});

test.each([
  [401, {}, 'accessDenied'],
  [403, {}, 'accessDenied'],
  [401, { 'X-Error-Code': 'GatedRepo' }, 'gated'],
  [404, { 'X-Error-Code': 'RevisionNotFound' }, 'notFound'],
  [404, {}, 'notHub'],
  [429, {}, 'rateLimited'],
  [503, {}, 'serverError'],
])('classifies status %i with %j as %s', async (status, headers, kind) => {
  await expect(
    listFilesFrom((_, response) => response.writeHead(status, headers).end()),
  ).rejects.toMatchObject({ kind });
});

test.each([{ RateLimit: '"api";r=0;t=90' }, { 'Retry-After': '90' }])(
  'reads the wait from %j',
  async headers => {
    await expect(
      listFilesFrom((_, response) => response.writeHead(429, headers).end()),
    ).rejects.toMatchObject({ retryAfterMs: 90_000 });
  },
);

test.each(['<!doctype html><p>Welcome', '{"files":[]}', '[{"name":"a"}]'])(
  'classifies the body %j as notHub',
  async body => {
    await expect(
      listFilesFrom((_, response) => response.end(body)),
    ).rejects.toMatchObject({ kind: 'notHub' });
  },
);

test('sends no request while offline', async () => {
  await expect(
    listFilesFrom((_, response) => response.end('[]'), {
      isConnected: () => false,
    }),
  ).rejects.toMatchObject({ kind: 'offline' });
  expect(requestedPaths).toEqual([]);
});

test('reports offline when the network is lost during a request', async () => {
  await expect(
    listFilesFrom((_, response) => response.destroy(), {
      isConnected: () => requestedPaths.length === 0,
    }),
  ).rejects.toMatchObject({ kind: 'offline' });
});

test('reports a dropped connection as unreachable', async () => {
  await expect(
    listFilesFrom((_, response) => response.destroy()),
  ).rejects.toMatchObject({ kind: 'unreachable' });
});

test('times out on a stalled body', async () => {
  await expect(
    listFilesFrom((_, response) => response.write('['), { timeoutMs: 50 }),
  ).rejects.toMatchObject({ kind: 'timeout' });
});

test('rejects when the caller aborts a pending request', async () => {
  const controller = new AbortController();
  await expect(
    listFilesFrom(() => controller.abort(), { signal: controller.signal }),
  ).rejects.toMatchObject({ name: 'AbortError' });
});

test('stops an endless listing at the page limit', async () => {
  await expect(
    listFilesFrom((_, response) =>
      response.writeHead(200, { Link: '<?cursor=1>; rel="next"' }).end('[]'),
    ),
  ).rejects.toMatchObject({ kind: 'listingTooLarge' });
  expect(requestedPaths).toHaveLength(MAX_LISTING_PAGE_COUNT);
});

test('refuses a declared size past the byte limit without waiting for the body', async () => {
  await expect(
    listFilesFrom((_, response) =>
      response
        .writeHead(200, { 'Content-Length': MAX_LISTING_BYTES + 1 })
        .write('['),
    ),
  ).rejects.toMatchObject({ kind: 'listingTooLarge' });
});

test('applies the byte limit to the sum of the pages', async () => {
  const paddedPage = '[]'.padEnd(MAX_LISTING_BYTES * 0.6);
  await expect(
    listFilesFrom((_, response) =>
      response
        .writeHead(200, { Link: '<?cursor=1>; rel="next"' })
        .end(paddedPage),
    ),
  ).rejects.toMatchObject({ kind: 'listingTooLarge' });
  expect(requestedPaths).toHaveLength(2);
});
