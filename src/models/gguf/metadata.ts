import type { ModelMetadata } from '../../types/model';
import { getQuantizationFromFileType } from '../quantization';
import {
  getArchitecture,
  getHyperparameter,
  type GgufPairs,
} from './ggufPairs';
import { parseKvCacheShape } from './kvCacheShape';

export function parseMetadata(
  pairs: GgufPairs,
  parameterCount: number | null,
): ModelMetadata {
  return {
    architecture: getArchitecture(pairs),
    parameterCount,
    trainedContextLength: getHyperparameter(pairs, 'context_length') || null,
    layerCount: getHyperparameter(pairs, 'block_count') || null,
    kvCache: parseKvCacheShape(pairs),
    headerBytes: Number(pairs.data_offset ?? 0),
    hasChatTemplate: Boolean(pairs['tokenizer.chat_template']),
  };
}

export function parseQuantization(pairs: GgufPairs): string | null {
  return getQuantizationFromFileType(Number(pairs['general.file_type']));
}
