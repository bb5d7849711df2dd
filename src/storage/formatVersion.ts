import { z } from 'zod';
import { FORMAT_VERSION_KEY } from './keys';
import type { RecordStore } from './recordStore';

export const FORMAT_VERSION = 1;

/** A later release wrote the stored data, so this release must not change it. */
export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(
      `Stored format version ${storedVersion} is newer than supported version ${FORMAT_VERSION}.`,
    );
    this.name = 'NewerFormatError';
  }
}

/** Resolves null when none is stored. Rejects with `NewerFormatError`. */
export async function readFormatVersion(
  records: RecordStore,
): Promise<number | null> {
  const { value } = await records.readRecord(FORMAT_VERSION_KEY, z.int());
  if (value !== null && value > FORMAT_VERSION) {
    throw new NewerFormatError(value);
  }
  return value;
}

/** Rejects with `NewerFormatError`, or stores the version if there is none. */
export async function ensureFormatVersion(records: RecordStore): Promise<void> {
  if ((await readFormatVersion(records)) === null) {
    await records.writeRecords({ [FORMAT_VERSION_KEY]: FORMAT_VERSION });
  }
}
