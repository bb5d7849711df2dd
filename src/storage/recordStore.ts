import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../types/services/platform';

/** Android's SQLite binds at most 999 variables in one statement. */
const MAX_BATCH_SIZE = 400;

type StoredRecord<Value> =
  | { state: 'valid'; value: Value }
  | { state: 'missing' | 'corrupt'; value: null };

/** JSON records over key-value storage, validated on read. */
export interface RecordStore {
  readRecord<Value>(
    key: string,
    schema: ZodType<Value>,
  ): Promise<StoredRecord<Value>>;
  /** Returns the valid records in the order of `keys`. */
  readValidRecords<Value>(
    keys: string[],
    schema: ZodType<Value>,
  ): Promise<Value[]>;
  hasKey(key: string): Promise<boolean>;
  listKeys(prefix: string): Promise<string[]>;
  /** Atomic up to `MAX_BATCH_SIZE` records; more are written in order, in several batches. */
  writeRecords(records: Record<string, unknown>): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
}

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batchCount = Math.ceil(items.length / MAX_BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

export function createRecordStore(
  storage: KeyValueStorage,
  onCorruptRecord: (key: string) => void,
): RecordStore {
  const reportedKeys = new Set<string>();

  function parseRecord<Value>(
    key: string,
    text: string | null,
    schema: ZodType<Value>,
  ): StoredRecord<Value> {
    if (text === null) {
      return { state: 'missing', value: null };
    }
    try {
      return { state: 'valid', value: schema.parse(JSON.parse(text)) };
    } catch {
      if (!reportedKeys.has(key)) {
        reportedKeys.add(key);
        onCorruptRecord(key);
      }
      return { state: 'corrupt', value: null };
    }
  }

  async function readText(key: string): Promise<string | null> {
    return (await storage.getMany([key]))[key] ?? null;
  }

  return {
    async readRecord(key, schema) {
      return parseRecord(key, await readText(key), schema);
    },

    async readValidRecords(keys, schema) {
      const values = [];
      for (const batch of splitIntoBatches(keys)) {
        const texts = await storage.getMany(batch);
        for (const key of batch) {
          const record = parseRecord(key, texts[key] ?? null, schema);
          if (record.state === 'valid') {
            values.push(record.value);
          }
        }
      }
      return values;
    },

    async hasKey(key) {
      return (await readText(key)) !== null;
    },

    async listKeys(prefix) {
      return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    },

    async writeRecords(records) {
      for (const batch of splitIntoBatches(Object.entries(records))) {
        await storage.setMany(
          Object.fromEntries(
            batch.map(([key, value]) => [key, JSON.stringify(value)]),
          ),
        );
      }
    },

    async removeKeys(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}
