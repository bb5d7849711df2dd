import { z } from 'zod';
import {
  ENTITLEMENT_KEY,
  FORMAT_VERSION_KEY,
  getRunKey,
  listResultKeys,
  PENDING_DELETION_KEY,
  PREFERENCES_KEY,
} from './keys';
import type { RecordStore } from './recordStore';

const KEYS_KEPT_BY_DELETE_ALL = [
  FORMAT_VERSION_KEY,
  PENDING_DELETION_KEY,
  ENTITLEMENT_KEY,
  PREFERENCES_KEY,
];

const deletionSchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('all') }),
  z.object({
    scope: z.literal('records'),
    keys: z.array(z.string()),
    /** Run id, row count and repeat count: far smaller than a list of the result keys. */
    runs: z.array(z.tuple([z.string(), z.int(), z.int()])),
  }),
]);
type Deletion = z.infer<typeof deletionSchema>;

async function removeRecords(records: RecordStore, deletion: Deletion) {
  const keys =
    deletion.scope === 'all'
      ? (await records.listKeys('')).filter(
          key => !KEYS_KEPT_BY_DELETE_ALL.includes(key),
        )
      : deletion.keys.concat(
          deletion.runs.flatMap(([runId, rowCount, repeatCount]) => [
            getRunKey(runId),
            ...listResultKeys(runId, rowCount, repeatCount),
          ]),
        );
  await records.removeKeys([...keys, PENDING_DELETION_KEY]);
}

/**
 * A storage batch cannot both write and remove. A deletion therefore commits
 * `updatedRecords` together with a journal entry, and then removes the keys
 * that the entry describes. The entry is the last key removed.
 */
export async function commitDeletion(
  records: RecordStore,
  deletion: Deletion,
  updatedRecords: Record<string, unknown>,
): Promise<void> {
  await records.writeRecords({
    [PENDING_DELETION_KEY]: deletion,
    ...updatedRecords,
  });
  await removeRecords(records, deletion);
}

/** Completes a deletion that a kill or a storage error interrupted. */
export async function finishPendingDeletion(
  records: RecordStore,
): Promise<void> {
  const pending = await records.readRecord(
    PENDING_DELETION_KEY,
    deletionSchema,
  );
  if (pending.state === 'valid') {
    await removeRecords(records, pending.value);
  }
}
