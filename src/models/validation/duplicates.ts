import type { ModelTarget } from '../../types/model';
import { createUnloadableFileError, ModelError } from '../modelError';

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

/** Throws a `ModelError` when the hash `sha256` failed a full load in any of `models`. */
export function assertNoFailedLoad(
  sha256: string,
  models: ModelTarget[],
): void {
  const failedModel = models.find(model => model.unloadableSha256 === sha256);
  if (failedModel) {
    throw createUnloadableFileError(
      `The same file already failed to load as “${failedModel.displayName}”. Delete that model, then add a good copy.`,
    );
  }
}
