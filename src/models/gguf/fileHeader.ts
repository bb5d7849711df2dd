import type { FileSystem } from '../../types/services/fileSystem';
import { createDamagedFileError, createUnsupportedError } from '../modelError';

/** The magic, the version, the tensor count and the key-value count. */
export const FIXED_HEADER_BYTES = 24;

const SUPPORTED_VERSIONS = [2, 3];

function describeOtherFormat(prefix: string): string {
  if (prefix === '') {
    return 'The file is empty.';
  }
  if (/^(\xEF\xBB\xBF)?\s*<(!doctype|html|head|body|!--)/i.test(prefix)) {
    return 'This is a web page, not a model file.';
  }
  if (prefix.startsWith('version https://git-lfs')) {
    return 'This is a Git LFS pointer, not the model file itself.';
  }
  return 'Only GGUF files can be added.';
}

/** Throws a `ModelError` unless `bytes` start a GGUF file of a version that the engine reads. */
export function assertSupportedHeader(bytes: Uint8Array): void {
  const prefix = String.fromCharCode(...bytes.subarray(0, FIXED_HEADER_BYTES));
  if (!prefix.startsWith('GGUF')) {
    throw createUnsupportedError(describeOtherFormat(prefix));
  }
  if (bytes.length < FIXED_HEADER_BYTES) {
    throw createDamagedFileError('It ends inside its header.');
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const version = view.getUint32(4, true);
  if (SUPPORTED_VERSIONS.includes(version)) {
    return;
  }
  if (version === 0) {
    throw createDamagedFileError('Its header has no GGUF version.');
  }
  throw createUnsupportedError(
    view.getUint16(4, true) === 0
      ? 'This GGUF file is big-endian. Phones and tablets need the little-endian file.'
      : `This file is GGUF version ${version}. Versions 2 and 3 are supported.`,
  );
}

export async function checkFileHeader(
  files: FileSystem,
  path: string,
): Promise<void> {
  // Android rejects a read of an empty file.
  const isEmpty = (await files.getFileSize(path)) === 0;
  assertSupportedHeader(
    isEmpty
      ? new Uint8Array()
      : await files.readBytes(path, 0, FIXED_HEADER_BYTES),
  );
}
