import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeFileLibrary } from '../../../dev/host/nodeFileLibrary';
import { getModelPath } from '../../../src/models/modelPaths';
import { createFileSystem } from '../../../src/services/fileSystem/createFileSystem';
import type { DownloadSource } from '../../../src/stores/models/modelsState';
import type { ModelTarget } from '../../../src/types/model';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createFakeFilePicker } from '../../fakes/fakeFilePicker';
import { buildGgufBytes } from '../ggufBytes';
import { launchModelsStore, waitUntil } from './launchModelsStore';
import { hashBytes, serveRanges, startModelServer } from './modelServer';
import { createPlatformLibrary, type Platform } from './platformFileLibraries';

/** Takes at least two chunks; 40% of it lies in the second. */
export const MODEL_BYTES = buildGgufBytes({ sizeBytes: 1_000_000 });
export const FORTY_PERCENT_OFFSET = 400_000;

function listFiles(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => !entry.isDirectory())
    .map(entry =>
      path.relative(directory, path.join(entry.parentPath, entry.name)),
    );
}

/** Real files, a real loopback server and the phone's file adapter over one platform's behavior. */
export async function createTransferFixture(platform: Platform) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'inferometer-'));
  const disk = { freeBytes: 64e9 };
  const files = createFileSystem({
    ...createPlatformLibrary(platform, createNodeFileLibrary(dataDirectory)),
    getFSInfo: async () => ({ freeSpace: disk.freeBytes }),
  });
  const filePicker = createFakeFilePicker({
    cacheDirectory: files.cacheDirectory,
    writeFile(filePath, bytes) {
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, bytes);
    },
  });
  const services = { ...createFakeServices(), files, filePicker };
  const server = await startModelServer();
  server.respond = serveRanges(MODEL_BYTES);
  const app = await launchModelsStore(services);

  const createSource = (
    overrides: Partial<DownloadSource> = {},
  ): DownloadSource => ({
    source: 'url',
    url: `${server.origin}/model.gguf`,
    fileName: 'model.gguf',
    repoId: null,
    sizeBytes: null,
    sha256: null,
    ...overrides,
  });
  const listAppFiles = () =>
    [
      ...listFiles(files.documentDirectory),
      ...listFiles(files.cacheDirectory),
    ].sort();

  return {
    app,
    disk,
    server,
    services,
    createSource,
    listSystemFiles: () => listFiles(files.temporaryDirectory),
    /** Adds a download and resolves its model once that is paused or in a final state. */
    async download(overrides?: Partial<DownloadSource>, targetApp = app) {
      await targetApp.actions.addDownload(createSource(overrides));
      await targetApp.waitUntilIdle();
      return targetApp.getModel(targetApp.store.getState().models.length - 1);
    },
    /** Waits first, because a stopped Android request deletes its file only when its thread ends. */
    async expectFiles(fileNames: string[]) {
      const expectedPaths = fileNames
        .map(name => path.join('models', name))
        .sort();
      await waitUntil(() => listAppFiles().length <= expectedPaths.length);
      expect(listAppFiles()).toEqual(expectedPaths);
    },
    async expectOnlyReadyFile(model: ModelTarget, bytes = MODEL_BYTES) {
      expect(model).toMatchObject({
        state: 'ready',
        progress: 1,
        sizeBytes: bytes.length,
      });
      expect(hashBytes(fs.readFileSync(getModelPath(files, model)))).toBe(
        hashBytes(bytes),
      );
      await this.expectFiles([model.localPath]);
    },
    dispose() {
      server.close();
      fs.rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type TransferFixture = Awaited<ReturnType<typeof createTransferFixture>>;
