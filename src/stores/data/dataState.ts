import type { DeleteAllDataOutcome } from '../deleteAllData';

export interface StorageUsage {
  modelBytes: number;
  recordBytes: number;
  exportBytes: number;
  totalBytes: number;
  freeBytes: number;
}

export interface DataState {
  getStorageUsage(): Promise<StorageUsage>;
  deleteAllData(): Promise<DeleteAllDataOutcome>;
}
