import {
  classifyHubFiles,
  filterFilesByPath,
  getHubFileQuantization,
} from '../../../src/models/hub/classifyHubFiles';

test('orders supported files by size', () => {
  const { supportedFiles } = classifyHubFiles([
    { path: 'birch-Q8_0.GGUF', size: 30 },
    { path: 'small/birch-q4_k_m.gguf', size: 20 },
  ]);
  expect(supportedFiles.map(file => file.size)).toEqual([20, 30]);
});

test.each([
  ['small/birch-q4_k_m.gguf', 'Q4_K_M'],
  ['Q8_0/birch.gguf', null],
])('reads the quantization of %s from its file name', (path, expected) => {
  expect(getHubFileQuantization({ path, size: 1 })).toBe(expected);
});

test.each([
  ['README.md', 'Not a GGUF file'],
  ['model.safetensors', 'Safetensors format'],
  ['birch-00002-of-00003.gguf', 'One part of a split model'],
  ['vision/mmproj-f16.gguf', 'Vision projector, cannot run alone'],
  ['imatrix.gguf', 'Quantization data, not a model'],
])('gives the reason why %s is unsupported', (path, reason) => {
  expect(classifyHubFiles([{ path, size: 1 }])).toEqual({
    supportedFiles: [],
    unsupportedFiles: [{ path, size: 1, reason }],
  });
});

test.each([
  'birch-00001-of-00001.gguf',
  'birch-Q4_0-imatrix.gguf',
  'mmproj/birch.gguf',
])('supports %s although its name resembles an unsupported one', path => {
  expect(classifyHubFiles([{ path, size: 1 }]).supportedFiles).toHaveLength(1);
});

test('the filter matches every word in any order and letter case', () => {
  const files = [
    { path: 'base/birch-Q4_0.gguf', size: 1 },
    { path: 'chat/birch-Q4_0.gguf', size: 1 },
    { path: 'chat/birch-Q8_0.gguf', size: 1 },
  ];
  expect(filterFilesByPath(files, ' q4 CHAT ')).toEqual([files[1]]);
});
