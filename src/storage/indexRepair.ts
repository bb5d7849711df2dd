import type { ZodType } from 'zod';
import type { Database } from './database';
import type { RecordStore } from './recordStore';

class CorruptIndexError extends Error {}

/** Reads an index record inside a task of a database from `withIndexRepair`. */
export async function readIndexRecord<Value>(
  records: RecordStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const record = await records.readRecord(key, schema);
  if (record.state === 'corrupt') {
    throw new CorruptIndexError(`Index record "${key}" is corrupt.`);
  }
  return record.value;
}

/**
 * When a task reads a corrupt index record, calls `rebuildIndex` and repeats
 * the task. A task must therefore read its index records before it writes.
 */
export function withIndexRepair(
  database: Database,
  rebuildIndex: (records: RecordStore) => Promise<void>,
): Database {
  function addRepair(runTask: Database['runRead']): Database['runRead'] {
    return async task => {
      try {
        return await runTask(task);
      } catch (error) {
        if (!(error instanceof CorruptIndexError)) {
          throw error;
        }
        return database.runWrite(async records => {
          await rebuildIndex(records);
          return task(records);
        });
      }
    };
  }
  return {
    runRead: addRepair(database.runRead),
    runWrite: addRepair(database.runWrite),
  };
}
