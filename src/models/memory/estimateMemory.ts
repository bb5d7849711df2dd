import { BYTES_PER_MEMORY_MB } from '../../constants/units';
import type { LoadSettings } from '../../types/loadSettings';
import type {
  FitLevel,
  KvCacheShape,
  MemoryEstimate,
  ModelTarget,
} from '../../types/model';

export type EstimatedModel = Pick<ModelTarget, 'sizeBytes' | 'metadata'>;

export interface DeviceRam {
  freeRamBytes: number;
  totalRamMB: number;
}

/** A quantized block stores 32 values and one 2-byte scale. */
const KV_BYTES_PER_VALUE: Record<LoadSettings['kvCacheType'], number> = {
  f16: 2,
  q8_0: 34 / 32,
  q4_0: 18 / 32,
};

/** The engine rounds the cache up to a multiple of this many tokens. */
const CONTEXT_ALIGNMENT_TOKENS = 256;

/** A sliding-window cache also holds one physical batch. */
const BATCH_TOKENS = 512;

/** Engine code, thread stacks and a short prompt's activations. */
const RUNTIME_BYTES = 8 * BYTES_PER_MEMORY_MB;

/** The tokenizer's lookup tables are several times the size of the stored vocabulary. */
const TOKENIZER_BYTES_PER_HEADER_BYTE = 6;

/** Weights grow with the square of a model's width, and the cache only with the width. */
function guessKvCacheShape(sizeBytes: number): KvCacheShape {
  return {
    contextValuesPerToken: Math.sqrt(sizeBytes),
    windowValuesPerToken: 0,
    windowLength: 0,
  };
}

function alignTokenCount(tokenCount: number): number {
  return (
    Math.ceil(tokenCount / CONTEXT_ALIGNMENT_TOKENS) * CONTEXT_ALIGNMENT_TOKENS
  );
}

function getKvCacheBytes(
  shape: KvCacheShape,
  { contextLength, kvCacheType }: LoadSettings,
): number {
  const windowTokens = Math.min(
    contextLength,
    shape.windowLength + BATCH_TOKENS,
  );
  const valueCount =
    alignTokenCount(contextLength) * shape.contextValuesPerToken +
    alignTokenCount(windowTokens) * shape.windowValuesPerToken;
  return valueCount * KV_BYTES_PER_VALUE[kvCacheType];
}

function getFitLevel(estimatedBytes: number, ram: DeviceRam): FitLevel {
  if (estimatedBytes > ram.totalRamMB * BYTES_PER_MEMORY_MB) {
    return 'tooLarge';
  }
  return estimatedBytes > ram.freeRamBytes ? 'tight' : 'fits';
}

/** Predicts how much a load and a short generation add to the process's memory. */
export function estimateMemory(
  { sizeBytes, metadata }: EstimatedModel,
  loadSettings: LoadSettings,
  ram: DeviceRam,
): MemoryEstimate {
  const kvCache = metadata?.kvCache ?? guessKvCacheShape(sizeBytes);
  const estimatedBytes = Math.round(
    sizeBytes +
      getKvCacheBytes(kvCache, loadSettings) +
      (metadata?.headerBytes ?? 0) * TOKENIZER_BYTES_PER_HEADER_BYTE +
      RUNTIME_BYTES,
  );
  return { estimatedBytes, fitLevel: getFitLevel(estimatedBytes, ram) };
}
