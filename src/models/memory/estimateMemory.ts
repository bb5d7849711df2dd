import { BYTES_PER_MEMORY_MB } from '../../constants/units';
import type { LoadSettings } from '../../types/loadSettings';
import type {
  FitLevel,
  MemoryEstimate,
  ModelMetadata,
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

/** Without metadata: an F16 cache of 2,048 tokens is taken as 10% of the file. */
const ASSUMED_KV_VALUES_PER_TOKEN_PER_FILE_BYTE =
  0.1 / 2048 / KV_BYTES_PER_VALUE.f16;

/** Engine code, thread stacks and the compute graph's metadata. */
const RUNTIME_BYTES = 8 * BYTES_PER_MEMORY_MB;

/** The tokenizer, logits and a short prompt's activations, which grow with the model. */
const WORKING_BYTES_PER_FILE_BYTE = 0.03;

/** Returns null when `metadata` lacks a dimension of the cache. */
function countKvValuesPerToken(metadata: ModelMetadata): number | null {
  const { layerCount, embeddingLength, headCount } = metadata;
  if (!layerCount || !embeddingLength || !headCount) {
    return null;
  }
  const headLength = embeddingLength / headCount;
  const keyLength = metadata.keyLength ?? headLength;
  const valueLength = metadata.valueLength ?? headLength;
  const kvHeadCount = metadata.kvHeadCount ?? headCount;
  return layerCount * kvHeadCount * (keyLength + valueLength);
}

function estimateKvCacheBytes(
  { sizeBytes, metadata }: EstimatedModel,
  { contextLength, kvCacheType }: LoadSettings,
): number {
  const valuesPerToken =
    (metadata && countKvValuesPerToken(metadata)) ??
    sizeBytes * ASSUMED_KV_VALUES_PER_TOKEN_PER_FILE_BYTE;
  const tokenCount =
    Math.ceil(contextLength / CONTEXT_ALIGNMENT_TOKENS) *
    CONTEXT_ALIGNMENT_TOKENS;
  return tokenCount * valuesPerToken * KV_BYTES_PER_VALUE[kvCacheType];
}

function getFitLevel(estimatedBytes: number, ram: DeviceRam): FitLevel {
  if (estimatedBytes > ram.totalRamMB * BYTES_PER_MEMORY_MB) {
    return 'tooLarge';
  }
  return estimatedBytes > ram.freeRamBytes ? 'tight' : 'fits';
}

/** Predicts how much a load and a short generation add to the process's memory. */
export function estimateMemory(
  model: EstimatedModel,
  loadSettings: LoadSettings,
  ram: DeviceRam,
): MemoryEstimate {
  const estimatedBytes = Math.round(
    model.sizeBytes * (1 + WORKING_BYTES_PER_FILE_BYTE) +
      estimateKvCacheBytes(model, loadSettings) +
      RUNTIME_BYTES,
  );
  return { estimatedBytes, fitLevel: getFitLevel(estimatedBytes, ram) };
}
