import { sum } from 'jstat';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getExportsDirectory } from '../../benchmark/export/exportPaths';
import { getModelsDirectory } from '../../models/modelPaths';
import { deleteAllData, type DataStores } from '../deleteAllData';
import type { StoreContext } from '../storeContext';
import type { DataState } from './dataState';

export function createDataStore(
  context: StoreContext,
  stores: DataStores,
): StoreApi<DataState> {
  const { files } = context.services;

  async function getDirectoryBytes(directory: string) {
    const entries = await files.listDirectory(directory);
    return sum(entries.map(entry => entry.sizeBytes));
  }

  return createStore<DataState>(() => ({
    async getStorageUsage() {
      const [modelBytes, recordBytes, exportBytes, freeBytes] =
        await Promise.all([
          getDirectoryBytes(getModelsDirectory(files)),
          context.repositories.getRecordBytes(),
          getDirectoryBytes(getExportsDirectory(files)),
          files.getFreeBytes(),
        ]);
      return {
        modelBytes,
        recordBytes,
        exportBytes,
        freeBytes,
        totalBytes: modelBytes + recordBytes + exportBytes,
      };
    },
    deleteAllData: () => deleteAllData(context, stores),
  }));
}
