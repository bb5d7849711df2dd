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
    'llama.attention.value_length': '32',
    data_offset: '5951232',
  };

  expect(parseMetadata(pairs, 596e6)).toEqual({
    architecture: 'qwen3',
    parameterCount: 596e6,
    trainedContextLength: 40960,
    layerCount: 28,
    kvCache: {
      contextValuesPerToken: 28 * 8 * (128 + 64),
      windowValuesPerToken: 0,
      windowLength: 0,
    },
    headerBytes: 5_951_232,
    hasChatTemplate: false,
  });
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
