import type { DeleteAllDataOutcome } from '../deleteAllData';

/** Sizes in bytes. */
export interface StorageUsage {
  models: number;
  records: number;
  exports: number;
  total: number;
  free: number;
}

export interface DataState {
  getStorageUsage(): Promise<StorageUsage>;
  deleteAllData(): Promise<DeleteAllDataOutcome>;
}
