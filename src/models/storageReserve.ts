import { BYTES_PER_STORAGE_GB } from '../constants/units';
import type { FileSystem } from '../types/services/fileSystem';
import { formatFileSize } from '../utils/formatQuantity';
import { ModelError } from './modelError';

export const STORAGE_RESERVE_BYTES = BYTES_PER_STORAGE_GB;

/** Throws when writing `requiredBytes` more would leave less than the reserve free. */
export function assertStorageReserve(
  requiredBytes: number,
  freeBytes: number,
): void {
  const shortfallBytes = requiredBytes + STORAGE_RESERVE_BYTES - freeBytes;
  if (shortfallBytes <= 0) {
    return;
  }
  const free = formatFileSize(freeBytes);
  const situation =
    requiredBytes > 0
      ? `This needs ${formatFileSize(requiredBytes)} and ${free} is free`
      : `This file leaves only ${free} free`;
  throw new ModelError(
    'recoverable',
    'Not enough storage',
    `${situation}, but 1 GB must stay free. Free up at least ${formatFileSize(shortfallBytes)}.`,
  );
}

export async function checkStorageReserve(
  files: Pick<FileSystem, 'getFreeBytes'>,
  requiredBytes: number,
): Promise<void> {
  assertStorageReserve(requiredBytes, await files.getFreeBytes());
}
