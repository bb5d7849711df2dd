import type { ModelMetadata } from '../../types/model';
import { getQuantizationFromFileType } from '../quantization';

/** GGUF key-value pairs as the engine prints them; an array reads "[8, 8, 4]". */
export type GgufPairs = Record<string, string | undefined>;

/** Returns the value, or the mean of a per-layer array. */
function parseMean(text: string | undefined): number | null {
  const values = text?.match(/-?\d+/g)?.map(Number);
  return values
    ? values.reduce((sum, value) => sum + value) / values.length
    : null;
}

function parsePositiveInteger(text: string | undefined): number | null {
  const value = Math.round(parseMean(text) ?? 0);
  return value > 0 && Number.isSafeInteger(value) ? value : null;
}

export function getArchitecture(pairs: GgufPairs): string {
  return pairs['general.architecture'] ?? 'unknown';
}

export function parseMetadata(
  pairs: GgufPairs,
  parameterCount: number | null,
): ModelMetadata {
  const architecture = getArchitecture(pairs);
  const getInteger = (key: string) =>
    parsePositiveInteger(pairs[`${architecture}.${key}`]);
  return {
    architecture,
    parameterCount,
    trainedContextLength: getInteger('context_length'),
    layerCount: getInteger('block_count'),
    embeddingLength: getInteger('embedding_length'),
    headCount: getInteger('attention.head_count'),
    kvHeadCount: parseMean(pairs[`${architecture}.attention.head_count_kv`]),
    keyLength: getInteger('attention.key_length'),
    valueLength: getInteger('attention.value_length'),
    hasChatTemplate: Boolean(pairs['tokenizer.chat_template']),
  };
}

export function parseQuantization(pairs: GgufPairs): string | null {
  const fileType = parseMean(pairs['general.file_type']);
  return fileType === null ? null : getQuantizationFromFileType(fileType);
}
