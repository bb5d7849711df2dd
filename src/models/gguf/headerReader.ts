import type { FileSystem } from '../../types/services/fileSystem';

const WINDOW_BYTES = 512 * 1024;
/** Several times the size of the largest known vocabulary. */
const MAX_HEADER_BYTES = 128 * 1024 ** 2;

/** A forward-only cursor. Reading past the end rejects with a `RangeError`. */
export interface HeaderReader {
  readUint32(): Promise<number>;
  readUint64(): Promise<number>;
  skipBytes(byteCount: number): void;
  skipStrings(stringCount: number): Promise<void>;
}

export function createHeaderReader(
  files: Pick<FileSystem, 'readBytes'>,
  path: string,
  sizeBytes: number,
): HeaderReader {
  let view: DataView = new DataView(new ArrayBuffer(0));
  let viewStart = 0;
  let position = 0;

  function isBuffered(byteCount: number): boolean {
    return position + byteCount <= viewStart + view.byteLength;
  }

  async function loadWindow(): Promise<void> {
    if (position >= Math.min(sizeBytes, MAX_HEADER_BYTES)) {
      throw new RangeError(`Position ${position} is outside the header.`);
    }
    const bytes = await files.readBytes(path, position, WINDOW_BYTES);
    view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    viewStart = position;
  }

  function takeUint32(): number {
    position += 4;
    return view.getUint32(position - 4 - viewStart, true);
  }

  function takeUint64(): number {
    return takeUint32() + takeUint32() * 2 ** 32;
  }

  async function readValue(byteCount: number, takeValue: () => number) {
    if (!isBuffered(byteCount)) {
      await loadWindow();
    }
    return takeValue();
  }

  return {
    readUint32: () => readValue(4, takeUint32),
    readUint64: () => readValue(8, takeUint64),
    skipBytes(byteCount) {
      position += byteCount;
    },
    // A vocabulary has up to a million strings, so this awaits once per window.
    async skipStrings(stringCount) {
      for (let index = 0; index < stringCount; index += 1) {
        if (!isBuffered(8)) {
          await loadWindow();
        }
        const length = takeUint64();
        position += length;
      }
    },
  };
}
