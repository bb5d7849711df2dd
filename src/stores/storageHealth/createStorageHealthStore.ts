import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageHealthState {
  /** Stored records that failed validation since launch or the last dismissal. */
  corruptRecordCount: number;
  reportCorruptRecord(): void;
  dismissCorruptRecords(): void;
}

export function createStorageHealthStore(): StoreApi<StorageHealthState> {
  return createStore<StorageHealthState>(set => ({
    corruptRecordCount: 0,
    reportCorruptRecord: () =>
      set(state => ({ corruptRecordCount: state.corruptRecordCount + 1 })),
    dismissCorruptRecords: () => set({ corruptRecordCount: 0 }),
  }));
}
