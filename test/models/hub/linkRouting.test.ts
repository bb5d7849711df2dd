import { classifyHubFiles } from '../../../src/models/hub/classifyHubFiles';
import { getInitialSelection } from '../../../src/models/hub/linkRouting';
import type { RepositoryLink } from '../../../src/models/url/parseModelLink';

function selectFrom(paths: string[], link: Partial<RepositoryLink> = {}) {
  const repository = {
    origin: 'https://hub.example',
    repoId: 'acme/birch',
    revision: 'main',
    directory: '',
  };
  return getInitialSelection(
    { repository, quantizationTag: null, filePath: null, ...link },
    classifyHubFiles(paths.map(path => ({ path, size: 1 }))),
  );
}

test('selects the only supported file', () => {
  expect(selectFrom(['a.gguf', 'README.md']).selectedPath).toBe('a.gguf');
});

test('selects nothing among several files', () => {
  expect(selectFrom(['a.gguf', 'b.gguf']).selectedPath).toBeNull();
});

test('a quantization tag selects its exact quantization in any letter case', () => {
  expect(
    selectFrom(['a-Q2_K_S.gguf', 'a-Q2_K.gguf'], { quantizationTag: 'q2_k' }),
  ).toEqual({ filterText: 'q2_k', selectedPath: 'a-Q2_K.gguf' });
});

test('a tag that matches no file neither filters nor selects', () => {
  expect(selectFrom(['a-Q8_0.gguf'], { quantizationTag: 'Q4_0' })).toEqual({
    filterText: '',
    selectedPath: null,
  });
});
