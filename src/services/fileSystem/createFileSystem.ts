import { toByteArray } from 'base64-js';
import type { FileSystem } from '../../types/services/fileSystem';
import { downloadToFile } from './downloadToFile';
import type { FileLibrary } from './fileLibrary';

export type { FileLibrary };

export function createFileSystem(library: FileLibrary): FileSystem {
  async function deletePath(path: string): Promise<void> {
    try {
      await library.unlink(path);
    } catch (error) {
      // The library rejects a missing path, with a different code on each platform.
      if (await library.exists(path)) {
        throw error;
      }
    }
  }

  return {
    documentDirectory: library.DocumentDirectoryPath,
    cacheDirectory: library.CachesDirectoryPath,
    temporaryDirectory: library.TemporaryDirectoryPath,
    createDirectory: path =>
      library.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    async listDirectory(path) {
      if (!(await library.exists(path))) {
        return [];
      }
      const entries = await library.readDir(path);
      return entries.map(({ name, size }) => ({ name, sizeBytes: size }));
    },
    getFileSize: async path =>
      (await library.exists(path)) ? (await library.stat(path)).size : null,
    appendText: (path, text) => library.appendFile(path, text, 'utf8'),
    appendFile: (sourcePath, destinationPath) =>
      library.appendFromFile(sourcePath, destinationPath),
    readBytes: async (path, position, length) =>
      toByteArray(await library.read(path, length, position, 'base64')),
    moveFile: (sourcePath, destinationPath) =>
      library.moveFile(sourcePath, destinationPath),
    hashFile: path => library.hash(path, 'sha256'),
    downloadToFile: request => downloadToFile(library, deletePath, request),
    deletePath,
    getFreeBytes: async () => (await library.getFSInfo()).freeSpace,
  };
}
