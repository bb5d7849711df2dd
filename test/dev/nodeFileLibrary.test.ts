import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeFileLibrary } from '../../dev/host/nodeFileLibrary';
import { createFileSystem } from '../../src/services/fileSystem/createFileSystem';
import type { FileSystem } from '../../src/types/services/fileSystem';

let parentDirectory: string;
let files: FileSystem;

beforeEach(() => {
  parentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'inferometer-'));
  files = createFileSystem(
    createNodeFileLibrary(path.join(parentDirectory, 'data')),
  );
});
afterEach(() => fs.rmSync(parentDirectory, { recursive: true }));

it.each(['data/documents/../../outside.txt', 'data-sibling.txt'])(
  'refuses to write %s',
  async relativePath => {
    await expect(
      files.appendText(`${parentDirectory}/${relativePath}`, 'text'),
    ).rejects.toThrow('outside the data directory');
    expect(fs.readdirSync(parentDirectory)).toEqual(['data']);
  },
);

it('appends text as UTF-8', async () => {
  const filePath = `${files.cacheDirectory}/export.csv`;

  await files.appendText(filePath, 'é');
  await files.appendText(filePath, '模');

  expect(await files.listDirectory(files.cacheDirectory)).toEqual([
    { name: 'export.csv', sizeBytes: 5 },
  ]);
});

it('treats a missing path as empty', async () => {
  const missingPath = `${files.cacheDirectory}/missing`;

  await files.deletePath(missingPath);

  expect(await files.getFileSize(missingPath)).toBeNull();
  expect(await files.listDirectory(missingPath)).toEqual([]);
});
