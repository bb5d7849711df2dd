import { z, type ZodType } from 'zod';
import type { CollectionRepository } from '../types/repositories';
import type { Database } from './database';
import { commitDeletion } from './deletionJournal';
import { readIndexRecord, withIndexRepair } from './indexRepair';
import type { CollectionKeys } from './keys';
import type { RecordStore } from './recordStore';

const idListSchema = z.array(z.string());

export function createCollectionRepository<
  Item extends { id: string; createdAt: string },
>(
  database: Database,
  { indexKey, itemPrefix }: CollectionKeys,
  schema: ZodType<Item>,
): CollectionRepository<Item> {
  const getItemKey = (id: string) => itemPrefix + id;

  async function readIds(records: RecordStore): Promise<string[]> {
    return (await readIndexRecord(records, indexKey, idListSchema)) ?? [];
  }

  async function rebuildIndex(records: RecordStore): Promise<void> {
    const keys = await records.listKeys(itemPrefix);
    const items = await records.readValidRecords(keys, schema);
    items.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    const ids = new Set([
      ...items.map(item => item.id),
      // Corrupt items stay indexed, so that their files are not taken for orphans.
      ...keys.map(key => key.slice(itemPrefix.length)),
    ]);
    await records.writeRecords({ [indexKey]: [...ids] });
  }

  const { runRead, runWrite } = withIndexRepair(database, rebuildIndex);

  return {
    listIds: () => runRead(readIds),

    listItems: () =>
      runRead(async records => {
        const ids = await readIds(records);
        return records.readValidRecords(ids.map(getItemKey), schema);
      }),

    saveItems: items =>
      runWrite(async records => {
        const storedIds = await readIds(records);
        const ids = new Set([...storedIds, ...items.map(item => item.id)]);
        await records.writeRecords({
          [indexKey]: [...ids],
          ...Object.fromEntries(
            items.map(item => [getItemKey(item.id), schema.parse(item)]),
          ),
        });
      }),

    deleteItem: id =>
      runWrite(async records => {
        const ids = await readIds(records);
        await commitDeletion(
          records,
          { scope: 'records', keys: [getItemKey(id)], runs: [] },
          { [indexKey]: ids.filter(storedId => storedId !== id) },
        );
      }),
  };
}
