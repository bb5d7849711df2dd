import { assertSupportedHeader } from '../../../src/models/gguf/fileHeader';
import { buildGgufBytes } from '../../support/ggufBytes';

it.each([2, 3])('accepts GGUF version %i', version => {
  expect(() =>
    assertSupportedHeader(buildGgufBytes({ version })),
  ).not.toThrow();
});

it.each([
  ['version 1', buildGgufBytes({ version: 1 }), 'unsupported', 'version 1'],
  ['version 4', buildGgufBytes({ version: 4 }), 'unsupported', 'version 4'],
  [
    'a big-endian file',
    buildGgufBytes({ version: 0x03000000 }),
    'unsupported',
    'big-endian',
  ],
  ['version 0', buildGgufBytes({ version: 0 }), 'invalid', 'no GGUF version'],
  [
    'a truncated header',
    buildGgufBytes().subarray(0, 10),
    'invalid',
    'ends inside its header',
  ],
  ['lower-case magic bytes', Buffer.from('gguf'), 'unsupported', 'Only GGUF'],
  ['a web page', Buffer.from('\uFEFF\n<html>'), 'unsupported', 'web page'],
  [
    'a Git LFS pointer',
    Buffer.from('version https://git-lfs.github.com/spec/v1'),
    'unsupported',
    'Git LFS',
  ],
])('refuses %s', (_name, bytes, kind, detailPart) => {
  expect(() => assertSupportedHeader(bytes)).toThrow(
    expect.objectContaining({
      kind,
      detail: expect.stringContaining(detailPart),
    }),
  );
});
