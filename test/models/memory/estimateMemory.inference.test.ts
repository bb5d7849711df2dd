import { stat } from 'node:fs/promises';
import {
  createHostLlama,
  type HostLlama,
} from '../../../dev/inference/createHostLlama';
import { generateModel } from '../../../dev/models/generateModel';
import { parseMetadata } from '../../../src/models/gguf/metadata';
import { estimateMemory } from '../../../src/models/memory/estimateMemory';
import { createLlamaServices } from '../../../src/services/llama/createLlamaServices';
import { DEFAULT_LOAD_SETTINGS } from '../../../src/types/loadSettings';
import { DEFAULT_PLAN_SETTINGS } from '../../../src/types/plan';

const MAX_ERROR_RATIO = 0.15;
const TIMEOUT_MS = 120_000;

let host: HostLlama;

beforeEach(() => {
  host = createHostLlama();
});

afterEach(() => host.close());

test.each([
  ['small', 2048, 'f16'],
  ['small', 8192, 'f16'],
  ['small', 8192, 'q4_0'],
  ['medium', 2048, 'f16'],
  ['medium', 8192, 'f16'],
  ['medium', 8192, 'q8_0'],
] as const)(
  'the %s model at context %i with a %s cache is estimated within 15%',
  async (size, contextLength, kvCacheType) => {
    const path = await generateModel({ size });
    const { engine, inspector } = createLlamaServices(host.library, {
      osName: 'linux',
      sampleResources: host.sampleResources,
    });
    await engine.getInfo();

    const baseline = await host.readMemory();
    await engine.load(path, contextLength, 0, { threadCount: 1, kvCacheType });
    const options = { ...DEFAULT_PLAN_SETTINGS, maxTokens: 16 };
    await engine.generate('Say hello.', options, () => {});
    const { highWaterMarkBytes } = await host.readMemory();
    await engine.unload();
    const growthBytes = highWaterMarkBytes - baseline.residentBytes;

    const { estimatedBytes } = estimateMemory(
      {
        sizeBytes: (await stat(path)).size,
        metadata: parseMetadata(await inspector.readMetadata(path), null),
      },
      { ...DEFAULT_LOAD_SETTINGS, contextLength, kvCacheType },
      { freeRamBytes: 0, totalRamMB: 0 },
    );
    expect(Math.abs(estimatedBytes / growthBytes - 1)).toBeLessThan(
      MAX_ERROR_RATIO,
    );
  },
  TIMEOUT_MS,
);
