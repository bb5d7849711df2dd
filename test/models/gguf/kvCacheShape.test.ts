import { parseKvCacheShape } from '../../../src/models/gguf/kvCacheShape';

/** Unless overridden: 12 layers, each caching 2 × (64 + 64) values a token. */
const LAYER_VALUES = 256;

function parseShape(
  architecture: string,
  overrides: Record<string, string | undefined> = {},
) {
  const hyperparameters = {
    block_count: '12',
    embedding_length: '512',
    'attention.head_count': '8',
    'attention.head_count_kv': '2',
    ...overrides,
  };
  return parseKvCacheShape({
    'general.architecture': architecture,
    ...Object.fromEntries(
      Object.entries(hyperparameters).map(([key, value]) => [
        `${architecture}.${key}`,
        value,
      ]),
    ),
  });
}

it.each([
  ['grouped-query attention', {}, 12 * LAYER_VALUES],
  ['no KV head count', { 'attention.head_count_kv': undefined }, 12 * 8 * 128],
  [
    'a stated key length',
    { 'attention.key_length': '192' },
    12 * 2 * (192 + 64),
  ],
  ['latent attention', { 'attention.key_length_mla': '192' }, 12 * 2 * 64],
  [
    'a KV head count for each layer',
    { block_count: '4', 'attention.head_count_kv': '[0, 0, 8, 2]' },
    10 * 128,
  ],
  [
    'attention in every fourth layer',
    { full_attention_interval: '4' },
    3 * LAYER_VALUES,
  ],
  [
    'shared layers',
    { 'attention.shared_kv_layers': '10.000000' },
    2 * LAYER_VALUES,
  ],
  ['only recurrent layers', { 'attention.head_count': '0' }, 0],
])(
  'counts the cached values of a model with %s',
  (_, overrides, expectedCount) => {
    expect(parseShape('llama', overrides)?.contextValuesPerToken).toBe(
      expectedCount,
    );
  },
);

it('gives five of six gemma3 layers the sliding window', () => {
  expect(parseShape('gemma3', { 'attention.sliding_window': '512' })).toEqual({
    contextValuesPerToken: 2 * LAYER_VALUES,
    windowValuesPerToken: 10 * LAYER_VALUES,
    windowLength: 512,
  });
});

it('follows a per-layer window pattern with its own head length', () => {
  const shape = parseShape('gemma4', {
    block_count: '3',
    'attention.sliding_window': '512',
    'attention.sliding_window_pattern': '[true, true, false]',
    'attention.key_length_swa': '32',
    'attention.value_length_swa': '32',
  });

  expect(shape).toMatchObject({
    contextValuesPerToken: LAYER_VALUES,
    windowValuesPerToken: 2 * 2 * (32 + 32),
  });
});

it('ignores a window that the engine does not use', () => {
  const shape = parseShape('phi3', { 'attention.sliding_window': '2047' });

  expect(shape?.contextValuesPerToken).toBe(12 * LAYER_VALUES);
});

it('returns null when the file states no head count', () => {
  expect(parseShape('llama', { 'attention.head_count': undefined })).toBeNull();
});
