import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

export const SAMPLE_REPO_ID = 'samples/generated';

const PAGE_SIZE = 1000;
const LISTING_ROUTE = /^\/api\/models\/([^/]+\/[^/]+)\/tree\/main$/;
const RESOLVE_ROUTE = /^\/samples\/generated\/resolve\/main\/([^/]+)$/;
const FILE_ROUTE = /^\/files\/([^/]+)$/;

interface ListedFile {
  path: string;
  size: number;
  lfs?: { oid: string; size: number };
}

const OTHER_FILES: ListedFile[] = [
  { path: 'README.md', size: 2400 },
  { path: 'model.safetensors', size: 540_000_000 },
  { path: 'mmproj-f16.gguf', size: 190_000_000 },
];

/** Repositories that only list: their files do not exist. */
const FIXED_LISTINGS = new Map<string, ListedFile[]>([
  ['samples/no-gguf', OTHER_FILES],
  [
    'samples/large',
    Array.from({ length: 5000 }, (_, index) => ({
      path: `step-${index}/checkpoint-${['Q4_0', 'Q4_K_M', 'Q8_0', 'F16'][index % 4]}.gguf`,
      size: (index + 1) * 8_000_000,
    })),
  ],
]);

const FIXED_FAILURES = new Map<string, [number, Record<string, string>]>([
  ['samples/gated', [403, { 'X-Error-Code': 'GatedRepo' }]],
  ['samples/private', [401, {}]],
  ['samples/rate-limited', [429, { RateLimit: '"api";r=0;t=120' }]],
]);

async function listModelNames(modelsDirectory: string): Promise<string[]> {
  const names = await readdir(modelsDirectory);
  return names.filter(name => name.endsWith('.gguf'));
}

async function listModelFiles(modelsDirectory: string): Promise<ListedFile[]> {
  const names = await listModelNames(modelsDirectory);
  return Promise.all(
    names.map(async name => {
      const hash = createHash('sha256');
      await pipeline(createReadStream(join(modelsDirectory, name)), hash);
      const { size } = await stat(join(modelsDirectory, name));
      return { path: name, size, lfs: { oid: hash.digest('hex'), size } };
    }),
  );
}

function sendPage(response: ServerResponse, url: URL, files: ListedFile[]) {
  const startIndex = Number(url.searchParams.get('cursor'));
  const endIndex = startIndex + PAGE_SIZE;
  if (endIndex < files.length) {
    url.searchParams.set('cursor', String(endIndex));
    response.setHeader('Link', `<${url.href}>; rel="next"`);
  }
  const page = files.slice(startIndex, endIndex);
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify(page.map(file => ({ type: 'file', ...file }))));
}

async function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  path: string,
) {
  const { size, mtimeMs } = await stat(path);
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(Number(range?.[2] || size), size - 1);
  if (start > end) {
    response.writeHead(416, { 'Content-Range': `bytes */${size}` }).end();
    return;
  }
  response.writeHead(range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Content-Length': end - start + 1,
    'Content-Type': 'application/octet-stream',
    ETag: `"${size}-${Math.floor(mtimeMs)}"`,
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${size}` }),
  });
  await pipeline(createReadStream(path, { start, end }), response);
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  modelsDirectory: string,
) {
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  const path = decodeURIComponent(url.pathname);
  const repoId = LISTING_ROUTE.exec(path)?.[1] ?? '';
  const resolvedName = RESOLVE_ROUTE.exec(path)?.[1];
  const fileName = FILE_ROUTE.exec(path)?.[1] ?? '';
  const fixedListing = FIXED_LISTINGS.get(repoId);
  const fixedFailure = FIXED_FAILURES.get(repoId);

  if (repoId === SAMPLE_REPO_ID) {
    const modelFiles = await listModelFiles(modelsDirectory);
    sendPage(response, url, [...modelFiles, ...OTHER_FILES]);
  } else if (fixedListing) {
    sendPage(response, url, fixedListing);
  } else if (fixedFailure) {
    response.writeHead(...fixedFailure).end();
  } else if (resolvedName) {
    const location = `${url.origin}/files/${encodeURIComponent(resolvedName)}`;
    response.writeHead(302, { Location: location }).end();
  } else if ((await listModelNames(modelsDirectory)).includes(fileName)) {
    await sendFile(request, response, join(modelsDirectory, fileName));
  } else {
    response.writeHead(404, { 'X-Error-Code': 'RepoNotFound' }).end();
  }
}

/** Serves the GGUF files of `modelsDirectory` on loopback, as the repository `SAMPLE_REPO_ID`. */
export async function startSampleHub(modelsDirectory: string) {
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    // A client that cancels a download makes the pipeline reject.
    handleRequest(request, response, modelsDirectory).catch(() =>
      response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
