import type {
  DownloadFileOptionsT,
  DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { FileLibrary } from '../../src/services/fileSystem/createFileSystem';

const STREAM_OPTIONS = { highWaterMark: 1024 ** 2 };

async function runDownload(
  jobId: number,
  options: DownloadFileOptionsT,
  signal: AbortSignal,
): Promise<DownloadResultT> {
  // fetch refuses a URL with credentials; Android ignores them.
  const url = Object.assign(new URL(options.fromUrl), {
    username: '',
    password: '',
  });
  const response = await fetch(url, { headers: options.headers, signal });
  const statusCode = response.status;
  const headers = Object.fromEntries(response.headers);
  const contentLength = Number(headers['content-length'] ?? -1);
  options.begin?.({ jobId, statusCode, contentLength, headers });
  if (!response.ok) {
    return {
      jobId,
      statusCode,
      headers,
      bytesWritten: 0,
      body: await response.text(),
    };
  }

  let bytesWritten = 0;
  let lastProgressMs = -Infinity;
  async function* readBody() {
    const reader = response.body?.getReader();
    for (
      let part = await reader?.read();
      part?.value;
      part = await reader?.read()
    ) {
      yield part.value;
      bytesWritten += part.value.length;
      if (
        performance.now() - lastProgressMs >=
        (options.progressInterval ?? 0)
      ) {
        lastProgressMs = performance.now();
        options.progress?.({ jobId, contentLength, bytesWritten });
      }
    }
  }
  // Opened first, so that the file cannot appear after the promise has settled.
  const file = await fs.promises.open(options.toFile, 'w');
  await pipeline(readBody, file.createWriteStream(STREAM_OPTIONS));
  return { jobId, statusCode, headers, bytesWritten };
}

/** The file library on Node. It rejects every path outside `dataDirectory`. */
export function createNodeFileLibrary(dataDirectory: string): FileLibrary {
  const rootDirectory = path.resolve(dataDirectory);
  const controllerByJobId = new Map<number, AbortController>();
  let lastJobId = 0;

  function createSubdirectory(name: string): string {
    const directory = path.join(rootDirectory, name);
    fs.mkdirSync(directory, { recursive: true });
    return directory;
  }

  function resolvePath(filePath: string): string {
    const resolvedPath = path.resolve(filePath);
    if (!resolvedPath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`Path ${filePath} is outside the data directory.`);
    }
    return resolvedPath;
  }

  async function runJob(jobId: number, options: DownloadFileOptionsT) {
    const toFile = resolvePath(options.toFile);
    const controller = new AbortController();
    controllerByJobId.set(jobId, controller);
    try {
      return await runDownload(
        jobId,
        { ...options, toFile },
        controller.signal,
      );
    } finally {
      controllerByJobId.delete(jobId);
    }
  }

  return {
    DocumentDirectoryPath: createSubdirectory('documents'),
    CachesDirectoryPath: createSubdirectory('caches'),
    TemporaryDirectoryPath: createSubdirectory('tmp'),
    appendFile: async (filePath, text) =>
      fs.promises.appendFile(resolvePath(filePath), text),
    async appendFromFile(sourcePath, destinationPath) {
      const resolvedSourcePath = resolvePath(sourcePath);
      const file = await fs.promises.open(resolvePath(destinationPath), 'a');
      await pipeline(
        fs.createReadStream(resolvedSourcePath, STREAM_OPTIONS),
        file.createWriteStream(),
      );
    },
    downloadFile(options) {
      lastJobId += 1;
      return { jobId: lastJobId, promise: runJob(lastJobId, options) };
    },
    exists: async filePath => fs.existsSync(resolvePath(filePath)),
    async getFSInfo() {
      const { bavail, bsize } = await fs.promises.statfs(rootDirectory);
      return { freeSpace: bavail * bsize };
    },
    async hash(filePath, algorithm) {
      const hash = createHash(algorithm);
      await pipeline(
        fs.createReadStream(resolvePath(filePath), STREAM_OPTIONS),
        hash,
      );
      return hash.digest('hex');
    },
    async mkdir(directory) {
      await fs.promises.mkdir(resolvePath(directory), { recursive: true });
    },
    moveFile: async (sourcePath, destinationPath) =>
      fs.promises.rename(resolvePath(sourcePath), resolvePath(destinationPath)),
    async read(filePath, length, position, encoding) {
      const range = { start: position, end: position + length - 1 };
      const bytes = await buffer(
        fs.createReadStream(resolvePath(filePath), range),
      );
      return bytes.toString(encoding);
    },
    readDir: async directory =>
      fs.readdirSync(resolvePath(directory)).flatMap(name => {
        const stats = fs.statSync(path.join(directory, name), {
          throwIfNoEntry: false,
        });
        return stats ? [{ name, size: stats.size }] : [];
      }),
    stat: async filePath => ({
      size: (await fs.promises.stat(resolvePath(filePath))).size,
    }),
    stopDownload: jobId => controllerByJobId.get(jobId)?.abort(),
    unlink: async filePath =>
      fs.promises.rm(resolvePath(filePath), { recursive: true }),
  };
}
