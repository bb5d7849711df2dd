import { randomUUID } from 'node:crypto';
import type {
  FilePicker,
  PickedFile,
} from '../../src/types/services/filePicker';
import type { MemoryFileSystem } from './memoryFileSystem';

interface FakeFilePicker extends FilePicker {
  /** Sets what `pickFiles` resolves from now on, and returns it. */
  selectFiles(
    selection: { name: string; bytes: Uint8Array | string }[],
  ): PickedFile[];
}

export function createFakeFilePicker(
  files: Pick<MemoryFileSystem, 'cacheDirectory' | 'writeFile'>,
): FakeFilePicker {
  const bytesByUri = new Map<string, Uint8Array>();
  let pickedFiles: PickedFile[] = [];

  return {
    selectFiles(selection) {
      pickedFiles = selection.map(({ name, bytes }) => {
        const uri = `content://documents/${randomUUID()}`;
        const content = Buffer.from(bytes);
        bytesByUri.set(uri, content);
        return { uri, name, sizeBytes: content.length };
      });
      return pickedFiles;
    },
    pickFiles: async () => pickedFiles,
    async copyToCache(file, fileName) {
      const bytes = bytesByUri.get(file.uri);
      if (!bytes) {
        throw new Error(`No document has the URI ${file.uri}.`);
      }
      const path = `${files.cacheDirectory}/${randomUUID()}/${fileName}`;
      files.writeFile(path, bytes);
      return path;
    },
  };
}
