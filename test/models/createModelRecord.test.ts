import { createModelRecord } from '../../src/models/createModelRecord';
import type { ModelTarget } from '../../src/types/model';

function createRecord(fileName: string, existingModels: ModelTarget[] = []) {
  return createModelRecord(
    { source: 'local', sourceUrl: null, repoId: null, fileName, sizeBytes: 1 },
    existingModels,
  );
}

it.each([
  ['Model 1B.GGUF', 'Model 1B'],
  ['../../nested/model.gguf', 'model'],
  [' two\nlines.gguf ', 'two lines'],
  ['.gguf', 'Model'],
  [`${'a'.repeat(59)}🦙🦙.gguf`, `${'a'.repeat(59)}🦙`],
])('names the file %j %j', (fileName, displayName) => {
  expect(createRecord(fileName).displayName).toBe(displayName);
});

it('numbers a name that is in use', () => {
  expect(
    createRecord('model.gguf', [createRecord('model.gguf')]).displayName,
  ).toBe('model (2)');
});
