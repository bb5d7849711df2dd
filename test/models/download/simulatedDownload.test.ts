import { downloadModel } from '../../../src/models/download/downloadModel';
import {
  DEFAULT_DOWNLOAD_TIMING,
  type FileVersion,
} from '../../../src/models/download/downloadTask';
import {
  createProgressMeter,
  type DownloadProgress,
} from '../../../src/models/download/progressMeter';
import type { FileSystem } from '../../../src/types/services/fileSystem';
import { createFakeInspector } from '../../fakes/fakeInspector';
import { createMemoryFileSystem } from '../../fakes/memoryFileSystem';
import { buildGgufBytes } from '../../support/ggufBytes';

const PARTIAL_PATH = '/documents/models/model.gguf.part';

interface Link {
  totalBytes: number;
  bytesPerSec: number;
  latencyMs: number;
  /** Android reports progress inside a ranged response; iOS does not. */
  reportsProgress?: boolean;
  /** Every request with this ordinal multiple drops halfway. */
  dropInterval?: number;
}

/** Downloads on a virtual clock, to files that have a size but no content. */
function createSimulation(link: Link) {
  const sizeByPath = new Map<string, number>();
  const getSize = (path: string) => sizeByPath.get(path) ?? 0;
  const updates: (DownloadProgress & { timeMs: number })[] = [];
  const inspector = createFakeInspector();
  let timeMs = 0;
  let requestCount = 0;
  let version: FileVersion = { totalBytes: null, validator: null };

  const files: FileSystem = {
    ...createMemoryFileSystem(),
    getFileSize: async path => sizeByPath.get(path) ?? null,
    readBytes: async () => buildGgufBytes(),
    async deletePath(path) {
      sizeByPath.delete(path);
    },
    async moveFile(sourcePath, destinationPath) {
      sizeByPath.set(destinationPath, getSize(sourcePath));
    },
    async appendFile(sourcePath, destinationPath) {
      sizeByPath.set(
        destinationPath,
        getSize(destinationPath) + getSize(sourcePath),
      );
    },
    async downloadToFile({ headers, destinationPath, onResponse, onProgress }) {
      const [start = 0, end = 0] =
        headers.Range?.match(/\d+/g)?.map(Number) ?? [];
      const bodyBytes = end - start + 1;
      const halfBodyMs = (bodyBytes / link.bytesPerSec) * 500;
      const head = {
        status: 206,
        headers: {
          'content-range': `bytes ${start}-${end}/${link.totalBytes}`,
        },
      };
      requestCount += 1;
      timeMs += link.latencyMs;
      onResponse(head);
      timeMs += halfBodyMs;
      if (link.reportsProgress) {
        onProgress(Math.floor(bodyBytes / 2));
      }
      if (requestCount % (link.dropInterval ?? Infinity) === 0) {
        throw new Error('Connection reset');
      }
      timeMs += halfBodyMs;
      sizeByPath.set(destinationPath, bodyBytes);
      return head;
    },
  };
  const clock = { getMonotonicTimeMs: () => timeMs };

  async function runDownload() {
    await downloadModel(
      { clock, files, inspector },
      {
        url: 'https://example.com/model.gguf',
        partialPath: PARTIAL_PATH,
        expectedSizeBytes: null,
        expectedSha256: null,
        getVersion: () => version,
        async saveVersion(newVersion) {
          version = newVersion;
        },
        progress: createProgressMeter(clock, 0, progress =>
          updates.push({ ...progress, timeMs }),
        ),
        timing: { ...DEFAULT_DOWNLOAD_TIMING, retryDelaysMs: [0] },
        signal: new AbortController().signal,
      },
    );
    return { updates, elapsedMs: timeMs };
  }

  return { inspector, sizeByPath, runDownload };
}

const FAST_LINK = { bytesPerSec: 20e6, latencyMs: 50 };

it.each([true, false])(
  'completes 5,000,000,000 bytes over dropped connections with progress that only rises (progress events: %s)',
  async reportsProgress => {
    const simulation = createSimulation({
      ...FAST_LINK,
      totalBytes: 5e9,
      reportsProgress,
      dropInterval: 9,
    });

    const { updates } = await simulation.runDownload();

    const byteCounts = updates.map(update => update.receivedBytes);
    expect(byteCounts).toEqual(
      [...byteCounts].sort((first, second) => first - second),
    );
    expect(byteCounts.at(-1)).toBe(5e9);
    expect([...simulation.sizeByPath]).toEqual([[PARTIAL_PATH, 5e9]]);
  },
);

it.each([
  { totalBytes: 150e6, latencyMs: 50 },
  { totalBytes: 5e9, latencyMs: 50 },
  { totalBytes: 5e9, latencyMs: 400 },
])(
  'reaches 0.9 of one stream for $totalBytes bytes at $latencyMs ms latency',
  async ({ totalBytes, latencyMs }) => {
    const { elapsedMs } = await createSimulation({
      ...FAST_LINK,
      totalBytes,
      latencyMs,
    }).runDownload();

    const streamMs = latencyMs + (totalBytes / FAST_LINK.bytesPerSec) * 1000;
    expect(streamMs / elapsedMs).toBeGreaterThanOrEqual(0.9);
  },
);

it('downloads 29 MB at 20 MB/s in two requests', async () => {
  const { elapsedMs } = await createSimulation({
    totalBytes: 29e6,
    bytesPerSec: 20e6,
    latencyMs: 50,
  }).runDownload();

  expect(elapsedMs).toBeCloseTo(1450 + 2 * 50);
});

it.each([100e3, 2e6, 100e6])(
  'updates at least every 3 s without progress events at %i bytes/s',
  async bytesPerSec => {
    const { updates } = await createSimulation({
      totalBytes: bytesPerSec * 60,
      bytesPerSec,
      latencyMs: 50,
    }).runDownload();

    const intervalsMs = updates
      .slice(1)
      .map((update, index) => update.timeMs - (updates[index]?.timeMs ?? 0));
    expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(3000);
  },
);

it('reports the rate and the time left within 5%', async () => {
  const { updates, elapsedMs } = await createSimulation({
    ...FAST_LINK,
    totalBytes: 2e9,
  }).runDownload();

  const halfway = updates.find(update => update.receivedBytes >= 1e9);
  expect((halfway?.bytesPerSec ?? 0) / FAST_LINK.bytesPerSec).toBeCloseTo(1, 1);
  expect(
    (halfway?.remainingMs ?? 0) / (elapsedMs - (halfway?.timeMs ?? 0)),
  ).toBeCloseTo(1, 1);
});

it('refuses an embedding model before the bulk of the file', async () => {
  const simulation = createSimulation({ ...FAST_LINK, totalBytes: 5e9 });
  simulation.inspector.metadata['general.architecture'] = 'bert';

  await expect(simulation.runDownload()).rejects.toMatchObject({
    kind: 'unsupported',
  });
  expect(simulation.sizeByPath.get(PARTIAL_PATH)).toBeLessThan(100e6);
});
