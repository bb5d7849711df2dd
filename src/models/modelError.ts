import type { ModelTarget } from '../types/model';
import { getErrorCode, getErrorMessage } from '../utils/errors';

/**
 * - `unsupported`, `invalid`: the bytes are unusable and are deleted.
 * - `recoverable`: downloaded bytes are kept for Retry.
 * - `transient`: as `recoverable`, after the automatic retries.
 */
type ModelErrorKind = 'unsupported' | 'invalid' | 'recoverable' | 'transient';

/** A failure to add a model. `message` is a user-facing title and `detail` its second line. */
export class ModelError extends Error {
  constructor(
    readonly kind: ModelErrorKind,
    message: string,
    readonly detail: string,
  ) {
    super(message);
    this.name = 'ModelError';
  }
}

export function createUnsupportedError(reason: string): ModelError {
  return new ModelError('unsupported', 'Format not supported', reason);
}

export function createDamagedFileError(detail: string): ModelError {
  return new ModelError('invalid', 'The file is damaged', detail);
}

export function createUnloadableFileError(detail: string): ModelError {
  return new ModelError('invalid', 'The file cannot be loaded', detail);
}

export function createMissingFileError({ source }: ModelTarget): ModelError {
  return new ModelError(
    'invalid',
    'The model file is missing',
    source === 'local' ? 'Import it again.' : 'Retry downloads it again.',
  );
}

export function createSaveError(cause: unknown): ModelError {
  return new ModelError(
    'recoverable',
    'The model list could not be saved',
    `Check that the device has free storage, then try again. (${getErrorMessage(cause)})`,
  );
}

/** Classifies any thrown value; `createFallback` handles those without a specific message. */
export function toModelError(
  error: unknown,
  createFallback = (cause: string) =>
    new ModelError(
      'recoverable',
      'The model could not be added',
      `Try again. (${cause})`,
    ),
): ModelError {
  if (error instanceof ModelError) {
    return error;
  }
  const cause = getErrorMessage(error);
  return /ENOSPC|no space left|enough space/i.test(
    `${getErrorCode(error)} ${cause}`,
  )
    ? new ModelError(
        'recoverable',
        'The storage is full',
        'Free up some space, then try again.',
      )
    : createFallback(cause);
}

/** Returns the title and the detail as one user-facing text. */
export function describeModelError(error: ModelError): string {
  return `${error.message}. ${error.detail}`;
}
