import {
  parseMetadata,
  parseQuantization,
} from '../../../src/models/gguf/metadata';

it('reads the keys of the file’s own architecture', () => {
  const pairs = {
    'general.architecture': 'qwen3',
    'qwen3.context_length': '40960',
    'qwen3.block_count': '28',
    'qwen3.embedding_length': '1024',
    'qwen3.attention.head_count': '16',
    'qwen3.attention.head_count_kv': '8',
    'qwen3.attention.key_length': '128',
    'llama.attention.value_length': '64',
  };

  expect(parseMetadata(pairs, 596e6)).toEqual({
    architecture: 'qwen3',
    parameterCount: 596e6,
    trainedContextLength: 40960,
    layerCount: 28,
    embeddingLength: 1024,
    headCount: 16,
    kvHeadCount: 8,
    keyLength: 128,
    valueLength: null,
    hasChatTemplate: false,
  });
});

it('averages a per-layer KV head count', () => {
  const pairs = {
    'general.architecture': 'lfm2',
    'lfm2.attention.head_count_kv': '[0, 0, 8, 2]',
  };

  expect(parseMetadata(pairs, null).kvHeadCount).toBe(2.5);
});

it.each([
  ['0', 'F32'],
  ['15', 'Q4_K_M'],
  ['999', null],
  [undefined, null],
])('maps file type %s to %s', (fileType, quantization) => {
  expect(parseQuantization({ 'general.file_type': fileType })).toBe(
    quantization,
  );
});
