import { assertStandaloneModel } from '../../../src/models/gguf/modelKind';

const LLAMA = { 'general.architecture': 'llama' };

it.each([
  ['a text model', LLAMA],
  ['a merged split model', { ...LLAMA, 'split.count': '0' }],
  ['a model without pooling', { ...LLAMA, 'llama.pooling_type': '0' }],
])('accepts %s', (_name, pairs) => {
  expect(() => assertStandaloneModel(pairs)).not.toThrow();
});

it.each([
  [{ ...LLAMA, 'split.count': '3' }, 'one of 3 parts'],
  [{ 'split.no': '1', 'split.count': '2' }, 'one of 2 parts'],
  [{ 'general.architecture': 'clip' }, 'vision projector'],
  [{ ...LLAMA, 'general.type': 'adapter' }, 'LoRA adapter'],
  [{ 'general.type': 'imatrix' }, 'importance matrix'],
  [{ 'general.architecture': 'nomic-bert' }, 'embedding model'],
  [
    { 'general.architecture': 'qwen3', 'qwen3.pooling_type': '3' },
    'embedding model',
  ],
  [
    { 'general.architecture': 'dream', 'dream.attention.causal': 'false' },
    'one token at a time',
  ],
])('refuses %j', (pairs, detailPart) => {
  expect(() => assertStandaloneModel(pairs)).toThrow(
    expect.objectContaining({
      kind: 'unsupported',
      detail: expect.stringContaining(detailPart),
    }),
  );
});
