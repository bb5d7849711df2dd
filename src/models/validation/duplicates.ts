import type { ModelTarget } from '../../types/model';
import { ModelError } from '../modelError';

export function createDuplicateError(original: ModelTarget): ModelError {
  return new ModelError(
    'invalid',
    'Duplicate file',
    `This file was already added as “${original.displayName}”.`,
  );
}

/** Throws a `ModelError` when a Ready model has the hash `sha256`. */
export function assertUniqueFile(sha256: string, models: ModelTarget[]): void {
  const original = models.find(
    model => model.state === 'ready' && model.sha256 === sha256,
  );
  if (original) {
    throw createDuplicateError(original);
  }
}
