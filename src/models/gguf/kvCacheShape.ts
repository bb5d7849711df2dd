import type { KvCacheShape } from '../../types/model';
import {
  getArchitecture,
  getHyperparameter,
  getHyperparameterValues,
  type GgufPairs,
} from './ggufPairs';

/**
 * In these architectures, llama.cpp gives only the last layer of each period
 * the whole context. Others, such as phi3, state a window that it ignores.
 */
const WINDOW_PERIOD_BY_ARCHITECTURE = new Map([
  ['cohere2', 4],
  ['gemma2', 2],
  ['gemma3', 6],
  ['gemma3n', 5],
  ['gpt-oss', 2],
  ['olmo2', 4],
]);

function isLastInPeriod(layerIndex: number, period: number): boolean {
  return (layerIndex + 1) % period === 0;
}

function isWindowLayer(pairs: GgufPairs, layerIndex: number): boolean {
  if (!getHyperparameter(pairs, 'attention.sliding_window')) {
    return false;
  }
  const pattern = getHyperparameterValues(
    pairs,
    'attention.sliding_window_pattern',
  );
  if (pattern.length > 1) {
    return pattern[layerIndex] === 1;
  }
  const defaultPeriod = WINDOW_PERIOD_BY_ARCHITECTURE.get(
    getArchitecture(pairs),
  );
  return (
    defaultPeriod !== undefined &&
    !isLastInPeriod(layerIndex, pattern[0] ?? defaultPeriod)
  );
}

/** Returns the number of values that one layer caches for each token. */
function countLayerValues(pairs: GgufPairs, layerIndex: number): number {
  const getValue = (key: string) => getHyperparameter(pairs, key, layerIndex);
  const headCount = getValue('attention.head_count');
  const attentionInterval = getValue('full_attention_interval') ?? 1;
  // A recurrent layer has a small state that does not grow with the context.
  if (!headCount || !isLastInPeriod(layerIndex, attentionInterval)) {
    return 0;
  }
  const getLength = (key: string) =>
    (isWindowLayer(pairs, layerIndex) ? getValue(`${key}_swa`) : null) ??
    getValue(key) ??
    (getValue('embedding_length') ?? 0) / headCount;
  // Latent attention derives its values from the cached keys.
  const valueLength = getValue('attention.key_length_mla')
    ? 0
    : getLength('attention.value_length');
  const kvHeadCount = getValue('attention.head_count_kv') ?? headCount;
  return kvHeadCount * (getLength('attention.key_length') + valueLength);
}

/** Returns null when the file does not state its layer and head counts. */
export function parseKvCacheShape(pairs: GgufPairs): KvCacheShape | null {
  const getValue = (key: string) => getHyperparameter(pairs, key);
  const layerCount = getValue('block_count');
  if (!layerCount || getValue('attention.head_count') === null) {
    return null;
  }
  const shape = {
    contextValuesPerToken: 0,
    windowValuesPerToken: 0,
    windowLength: getValue('attention.sliding_window') ?? 0,
  };
  // The last layers can reuse the cache of earlier ones.
  const cachedLayerCount =
    layerCount - (getValue('attention.shared_kv_layers') ?? 0);
  for (let layerIndex = 0; layerIndex < cachedLayerCount; layerIndex += 1) {
    const key = isWindowLayer(pairs, layerIndex)
      ? 'windowValuesPerToken'
      : 'contextValuesPerToken';
    shape[key] += countLayerValues(pairs, layerIndex);
  }
  return shape;
}
