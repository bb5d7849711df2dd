import { createHash } from 'node:crypto';
import type { FileSystem } from '../../src/types/services/fileSystem';

export interface MemoryFileSystem extends FileSystem {
  freeBytes: number;
  writeFile(path: string, bytes: Uint8Array | string): void;
  readText(path: string): string;
  /** The paths of all files, without directories. */
  listPaths(): string[];
  /** Makes `downloadToFile` answer `url` with `bytes`. Other URLs get status 404. */
  serveFile(url: string, bytes: Uint8Array): void;
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const bytesByPath = new Map<string, Buffer>();
  const bytesByUrl = new Map<string, Uint8Array>();

  function readFile(path: string): Buffer {
    const bytes = bytesByPath.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, open '${path}'`);
    }
    return bytes;
  }

  function appendBytes(path: string, bytes: Buffer): void {
    bytesByPath.set(
      path,
      Buffer.concat([bytesByPath.get(path) ?? Buffer.of(), bytes]),
    );
  }

  function listDescendants(directory: string): string[] {
    return files.listPaths().filter(path => path.startsWith(`${directory}/`));
  }

  const files: MemoryFileSystem = {
    documentDirectory: '/documents',
    cacheDirectory: '/caches',
    temporaryDirectory: '/tmp',
    freeBytes: 64e9,
    writeFile(path, bytes) {
      bytesByPath.set(path, Buffer.from(bytes));
    },
    readText: path => readFile(path).toString(),
    listPaths: () => [...bytesByPath.keys()],
    serveFile(url, bytes) {
      bytesByUrl.set(url, bytes);
    },
    // A directory exists implicitly while it holds a file.
    createDirectory: async () => {},
    async listDirectory(directory) {
      const names = listDescendants(directory).map(path =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)].map(name => ({
        name,
        sizeBytes: bytesByPath.get(`${directory}/${name}`)?.length ?? 0,
      }));
    },
    getFileSize: async path => bytesByPath.get(path)?.length ?? null,
    appendText: async (path, text) => appendBytes(path, Buffer.from(text)),
    appendFile: async (sourcePath, destinationPath) =>
      appendBytes(destinationPath, readFile(sourcePath)),
    readBytes: async (path, position, length) =>
      readFile(path).subarray(position, position + length),
    async moveFile(sourcePath, destinationPath) {
      bytesByPath.set(destinationPath, readFile(sourcePath));
      bytesByPath.delete(sourcePath);
    },
    hashFile: async path =>
      createHash('sha256').update(readFile(path)).digest('hex'),
    async downloadToFile({ url, destinationPath }) {
      const bytes = bytesByUrl.get(url);
      if (!bytes) {
        return { status: 404, headers: {} };
      }
      files.writeFile(destinationPath, bytes);
      return { status: 200, headers: { 'content-length': `${bytes.length}` } };
    },
    async deletePath(path) {
      [path, ...listDescendants(path)].forEach(key => bytesByPath.delete(key));
    },
    getFreeBytes: async () => files.freeBytes,
  };
  return files;
}
