import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_REPO_ID, startSampleHub } from '../../dev/host/sampleHub';
import { createHubClient } from '../../src/services/hub/createHubClient';

const CONTENT = 'GGUF0123456789';

let modelsDirectory: string;
let hub: Awaited<ReturnType<typeof startSampleHub>>;

beforeAll(async () => {
  modelsDirectory = await mkdtemp(join(tmpdir(), 'sample-hub-'));
  await writeFile(join(modelsDirectory, 'a b.gguf'), CONTENT);
  await writeFile(join(modelsDirectory, 'notes.txt'), CONTENT);
  hub = await startSampleHub(modelsDirectory);
});

afterAll(async () => {
  await hub.close();
  await rm(modelsDirectory, { recursive: true });
});

function listRepository(repoId: string) {
  return createHubClient(fetch, { isConnected: async () => true }).listFiles(
    { origin: hub.origin, repoId, revision: 'main', directory: '' },
    new AbortController().signal,
  );
}

test('lists a model with its size and SHA-256', async () => {
  expect(await listRepository(SAMPLE_REPO_ID)).toContainEqual({
    path: 'a b.gguf',
    size: CONTENT.length,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
  });
});

test('lists 5,000 files over several pages', async () => {
  expect(await listRepository('samples/large')).toHaveLength(5000);
});

test('serves a byte range behind a redirect', async () => {
  const response = await fetch(
    `${hub.origin}/${SAMPLE_REPO_ID}/resolve/main/a%20b.gguf`,
    { headers: { Range: 'bytes=4-6' } },
  );
  expect(response.headers.get('Content-Range')).toBe('bytes 4-6/14');
  expect(await response.text()).toBe('012');
});

test('serves only the GGUF files of its directory', async () => {
  const response = await fetch(`${hub.origin}/files/notes.txt`);
  expect(response.status).toBe(404);
});
