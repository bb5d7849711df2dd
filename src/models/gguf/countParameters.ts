import type { FileSystem } from '../../types/services/fileSystem';
import { createHeaderReader, type HeaderReader } from './headerReader';

const STRING_TYPE = 8;
const ARRAY_TYPE = 9;
/** Indexed by GGUF value type; strings and arrays have no fixed size. */
const VALUE_BYTES = [1, 1, 2, 2, 4, 4, 4, 1, null, null, 8, 8, 8];
const MAGIC_AND_VERSION_BYTES = 8;
const TENSOR_TYPE_AND_OFFSET_BYTES = 12;

async function skipPair(reader: HeaderReader): Promise<void> {
  await reader.skipStrings(1);
  let type = await reader.readUint32();
  let valueCount = 1;
  if (type === ARRAY_TYPE) {
    type = await reader.readUint32();
    valueCount = await reader.readUint64();
  }
  if (type === STRING_TYPE) {
    return reader.skipStrings(valueCount);
  }
  const valueBytes = VALUE_BYTES[type];
  if (!valueBytes) {
    throw new RangeError(`GGUF value type ${type} is unknown.`);
  }
  reader.skipBytes(valueBytes * valueCount);
}

async function readElementCount(reader: HeaderReader): Promise<number> {
  await reader.skipStrings(1);
  const dimensionCount = await reader.readUint32();
  let elementCount = 1;
  for (let index = 0; index < dimensionCount; index += 1) {
    elementCount *= await reader.readUint64();
  }
  reader.skipBytes(TENSOR_TYPE_AND_OFFSET_BYTES);
  return elementCount;
}

/**
 * Sums the elements of all tensors, as llama.cpp does; the metadata has at most
 * a rounded label. Resolves 0 without tensors, and null when the tensor table
 * cannot be parsed.
 */
export async function countParameters(
  files: Pick<FileSystem, 'readBytes'>,
  path: string,
  sizeBytes: number,
): Promise<number | null> {
  const reader = createHeaderReader(files, path, sizeBytes);
  try {
    reader.skipBytes(MAGIC_AND_VERSION_BYTES);
    const tensorCount = await reader.readUint64();
    const pairCount = await reader.readUint64();
    for (let index = 0; index < pairCount; index += 1) {
      await skipPair(reader);
    }
    let parameterCount = 0;
    for (let index = 0; index < tensorCount; index += 1) {
      parameterCount += await readElementCount(reader);
    }
    return Number.isSafeInteger(parameterCount) ? parameterCount : null;
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}
