/**
 * One index lists all runs, and one for each plan lists its runs, in the order
 * first stored. An index is split into fixed-size segments, so that a page or
 * an insertion reads the same amount whatever the run count. A deleted run
 * leaves a null tombstone, which keeps page cursors valid.
 */
import { z } from 'zod';
import type { BenchmarkRun } from '../../types/run';
import { readIndexRecord } from '../indexRepair';
import { getSegmentKey } from '../keys';
import type { RecordStore } from '../recordStore';
import { getIndexLength, type StoredOverview } from './runOverview';

export const SEGMENT_LENGTH = 100;

/** Has what a deletion needs, so that a corrupt run can still be deleted. */
const indexEntrySchema = z.object({
  runId: z.string(),
  planId: z.string(),
  rowCount: z.int(),
  repeatCount: z.int(),
});
export type IndexEntry = z.infer<typeof indexEntrySchema>;

const segmentSchema = z.array(indexEntrySchema.nullable());
export type Segment = z.infer<typeof segmentSchema>;

export function createIndexEntry(run: BenchmarkRun): IndexEntry {
  return {
    runId: run.id,
    planId: run.planId,
    rowCount: run.rows.length,
    repeatCount: run.planSettings.repeats,
  };
}

export async function readSegment(
  records: RecordStore,
  segmentKey: string,
): Promise<Segment> {
  return (await readIndexRecord(records, segmentKey, segmentSchema)) ?? [];
}

/** Returns the keys of an index's segments, newest first. */
export function listSegmentKeys(
  overview: StoredOverview,
  planId: string | null,
): string[] {
  const count = Math.ceil(getIndexLength(overview, planId) / SEGMENT_LENGTH);
  return Array.from({ length: count }, (_, segmentNumber) =>
    getSegmentKey(planId, segmentNumber),
  ).reverse();
}

/** Returns the keys of the segments that the plan's next run is appended to. */
export function getAppendKeys(
  overview: StoredOverview,
  planId: string,
): string[] {
  return [null, planId].map(scope =>
    getSegmentKey(
      scope,
      Math.floor(getIndexLength(overview, scope) / SEGMENT_LENGTH),
    ),
  );
}

/** Returns up to `limit` runs before `endPosition`, newest first. */
export async function readEntriesBefore(
  records: RecordStore,
  planId: string | null,
  endPosition: number,
  limit: number,
): Promise<{ runId: string; position: number }[]> {
  const entries = [];
  let segmentNumber = Math.ceil(endPosition / SEGMENT_LENGTH) - 1;
  for (; segmentNumber >= 0 && entries.length < limit; segmentNumber -= 1) {
    const key = getSegmentKey(planId, segmentNumber);
    const startPosition = segmentNumber * SEGMENT_LENGTH;
    const segmentEntries = (await readSegment(records, key))
      .slice(0, endPosition - startPosition)
      .flatMap((entry, offset) =>
        entry ? [{ runId: entry.runId, position: startPosition + offset }] : [],
      );
    entries.push(...segmentEntries.reverse());
  }
  return entries.slice(0, limit);
}
