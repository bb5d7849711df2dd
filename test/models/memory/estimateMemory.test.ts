import { BYTES_PER_MEMORY_MB } from '../../../src/constants/units';
import { estimateMemory } from '../../../src/models/memory/estimateMemory';
import {
  DEFAULT_LOAD_SETTINGS,
  type LoadSettings,
} from '../../../src/types/loadSettings';
import type { ModelMetadata } from '../../../src/types/model';

const SIZE_BYTES = 1000 * BYTES_PER_MEMORY_MB;
const RAM = { freeRamBytes: 4e9, totalRamMB: 8192 };

/** Its F16 cache takes 32 × 8 × (128 + 128) × 2 bytes = 128 KiB a token. */
const METADATA: ModelMetadata = {
  architecture: 'llama',
  parameterCount: null,
  trainedContextLength: null,
  layerCount: 32,
  kvCache: {
    contextValuesPerToken: 65_536,
    windowValuesPerToken: 0,
    windowLength: 0,
  },
  headerBytes: 5 * BYTES_PER_MEMORY_MB,
  hasChatTemplate: true,
};

function estimateMB(
  metadata: ModelMetadata | null,
  settings: Partial<LoadSettings> = {},
) {
  const { estimatedBytes } = estimateMemory(
    { sizeBytes: SIZE_BYTES, metadata },
    { ...DEFAULT_LOAD_SETTINGS, ...settings },
    RAM,
  );
  return estimatedBytes / BYTES_PER_MEMORY_MB;
}

function estimateCacheMB(...parameters: Parameters<typeof estimateMB>) {
  return estimateMB(...parameters) - estimateMB(METADATA, { contextLength: 0 });
}

test('adds the weights, the cache, the tokenizer and the runtime', () => {
  expect(estimateMB(METADATA)).toBe(1000 + 256 + 30 + 8);
});

test.each([
  [{ contextLength: 8192 }, 1024],
  [{ contextLength: 2049 }, 288],
  [{ kvCacheType: 'q8_0' }, 136],
  [{ kvCacheType: 'q4_0' }, 72],
] as const)('with %j the cache takes %i MB', (settings, expectedMB) => {
  expect(estimateCacheMB(METADATA, settings)).toBe(expectedMB);
});

test.each([
  [1024, 128],
  [32_768, 192],
])(
  'at context %i a 1,024-token sliding window takes %i MB',
  (contextLength, expectedMB) => {
    const kvCache = {
      contextValuesPerToken: 0,
      windowValuesPerToken: 65_536,
      windowLength: 1024,
    };

    expect(estimateCacheMB({ ...METADATA, kvCache }, { contextLength })).toBe(
      expectedMB,
    );
  },
);

test('derives the cache from the file size before a download', () => {
  expect(estimateMB(null)).toBeCloseTo(1000 + 4 * Math.sqrt(1000) + 8);
});

test.each([
  [1294, 2000, 'fits'],
  [1293, 1294, 'tight'],
  [1000, 1293, 'tooLarge'],
])(
  '1,294 MB with %i MB free of %i MB is %s',
  (freeMB, totalRamMB, fitLevel) => {
    expect(
      estimateMemory(
        { sizeBytes: SIZE_BYTES, metadata: METADATA },
        DEFAULT_LOAD_SETTINGS,
        { freeRamBytes: freeMB * BYTES_PER_MEMORY_MB, totalRamMB },
      ).fitLevel,
    ).toBe(fitLevel);
  },
);
