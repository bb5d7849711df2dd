import type { ZodType } from 'zod';
import type { ValueRepository } from '../types/repositories';
import type { Database } from './database';

/** `corruptValue` stands in for a record that fails validation. */
export function createValueRepository<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
  corruptValue: Value | null = null,
): ValueRepository<Value> {
  return {
    getValue: () =>
      database.runRead(async records => {
        const record = await records.readRecord(key, schema);
        return record.state === 'corrupt' ? corruptValue : record.value;
      }),
    saveValue: value =>
      database.runWrite(records =>
        records.writeRecords({ [key]: schema.parse(value) }),
      ),
  };
}
