import type { RunPage, RunQuery } from '../../types/repositories';
import { benchmarkRunSchema } from '../../types/run';
import { getRunKey } from '../keys';
import type { RecordStore } from '../recordStore';
import { readEntriesBefore } from './runIndex';
import { getIndexLength, type StoredOverview } from './runOverview';

/** The cursor is the index position of the previous page's last run. */
export async function readRunPage(
  records: RecordStore,
  overview: StoredOverview,
  { planId, cursor, limit }: RunQuery,
): Promise<RunPage> {
  const endPosition =
    cursor === null ? getIndexLength(overview, planId) : Number(cursor);
  // The extra entry tells whether another page exists.
  const entries = await readEntriesBefore(
    records,
    planId,
    endPosition,
    limit + 1,
  );
  const pageEntries = entries.slice(0, limit);
  return {
    runs: await records.readValidRecords(
      pageEntries.map(entry => getRunKey(entry.runId)),
      benchmarkRunSchema,
    ),
    nextCursor:
      entries.length > limit ? String(pageEntries.at(-1)?.position) : null,
  };
}
