import { Mutex } from 'async-mutex';
import { finishPendingDeletion } from './deletionJournal';
import { ensureFormatVersion } from './formatVersion';
import type { RecordStore } from './recordStore';

type Task<Value> = (records: RecordStore) => Promise<Value>;

/** Runs one task at a time, so that no task sees or overwrites another's partial update. */
export interface Database {
  runRead<Value>(task: Task<Value>): Promise<Value>;
  /** First checks the format version and completes any interrupted deletion. */
  runWrite<Value>(task: Task<Value>): Promise<Value>;
}

export function createDatabase(records: RecordStore): Database {
  const mutex = new Mutex();
  return {
    runRead: task => mutex.runExclusive(() => task(records)),
    runWrite: task =>
      mutex.runExclusive(async () => {
        await ensureFormatVersion(records);
        await finishPendingDeletion(records);
        return task(records);
      }),
  };
}
