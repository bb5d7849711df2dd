import {
  getChangesAfterMemoryKill,
  getChangesAfterResult,
} from '../../benchmark/runner/modelObservations';
import type { TargetResult } from '../../types/result';
import type { RunRow } from '../../types/run';
import type { ModelsState } from '../models/modelsState';

/** Records on the model what `result` showed about its file and its memory use. */
export async function updateModelAfterResult(
  { models, markFileInvalid, markFileMissing, updateModel }: ModelsState,
  result: TargetResult,
): Promise<void> {
  const model = models.find(({ id }) => id === result.targetId);
  const changes = model && getChangesAfterResult(model, result);
  if (result.failureKind === 'missingFile') {
    await markFileMissing(result.targetId);
  } else if (result.failureKind === 'invalidFile') {
    await markFileInvalid(result.targetId, result.error ?? '');
  } else if (changes) {
    await updateModel(result.targetId, changes);
  }
}

export async function updateModelAfterMemoryKill(
  { models, updateModel }: ModelsState,
  row: RunRow,
): Promise<void> {
  const model = models.find(({ id }) => id === row.targetId);
  if (model) {
    const changes = getChangesAfterMemoryKill(model, row.loadSettings);
    await updateModel(model.id, changes);
  }
}
