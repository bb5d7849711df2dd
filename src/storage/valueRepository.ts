import type { ZodType } from 'zod';
import type { ValueRepository } from '../types/repositories';
import type { Database } from './database';

export function createValueRepository<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
): ValueRepository<Value> {
  return {
    getValue: () =>
      database.runRead(
        async records => (await records.readRecord(key, schema)).value,
      ),
    saveValue: value =>
      database.runWrite(records =>
        records.writeRecords({ [key]: schema.parse(value) }),
      ),
  };
}
