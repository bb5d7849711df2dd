import { benchmarkRunSchema } from '../../types/run';
import { RUN_INDEX_PREFIX, RUN_OVERVIEW_KEY, RUN_PREFIX } from '../keys';
import { splitIntoBatches, type RecordStore } from '../recordStore';
import {
  createIndexEntry,
  getAppendKeys,
  type IndexEntry,
  type Segment,
} from './runIndex';
import {
  addRunToOverview,
  applyRunStatus,
  EMPTY_OVERVIEW,
  type RunHeader,
} from './runOverview';

/** Reads the runs in batches and keeps only what the indexes need, oldest first. */
async function readRunHeaders(records: RecordStore) {
  const headers: (RunHeader & { entry: IndexEntry })[] = [];
  for (const keys of splitIntoBatches(await records.listKeys(RUN_PREFIX))) {
    const runs = await records.readValidRecords(keys, benchmarkRunSchema);
    for (const run of runs) {
      headers.push({
        id: run.id,
        planId: run.planId,
        planNameSnapshot: run.planNameSnapshot,
        status: run.status,
        startedAt: run.startedAt,
        countsTowardFree: run.countsTowardFree,
        entry: createIndexEntry(run),
      });
    }
  }
  return headers.sort(
    (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt),
  );
}

/** Recreates the overview and every index from the run records. */
export async function rebuildRunIndex(records: RecordStore): Promise<void> {
  let overview = EMPTY_OVERVIEW;
  const segments: Record<string, Segment> = {};
  for (const header of await readRunHeaders(records)) {
    for (const key of getAppendKeys(overview, header.planId)) {
      (segments[key] ??= []).push(header.entry);
    }
    overview = applyRunStatus(addRunToOverview(overview, header), header);
  }
  // The overview is invalid until the last write, so an interrupted rebuild is repeated.
  await records.writeRecords({ [RUN_OVERVIEW_KEY]: null });
  await records.removeKeys(await records.listKeys(RUN_INDEX_PREFIX));
  await records.writeRecords({ ...segments, [RUN_OVERVIEW_KEY]: overview });
}
