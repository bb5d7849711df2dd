import type { BenchmarkRun } from '../../types/run';
import { commitDeletion } from '../deletionJournal';
import { RUN_OVERVIEW_KEY } from '../keys';
import type { RecordStore } from '../recordStore';
import { readRunPage } from './readRunPage';
import {
  listSegmentKeys,
  readSegment,
  type IndexEntry,
  type Segment,
} from './runIndex';
import {
  getLastRunFields,
  readOverview,
  type StoredOverview,
} from './runOverview';

/** The match is usually the first or second run, so search pages start small and double. */
const SEARCH_PAGE_SIZE = { initial: 2, max: 64 };

type EntryFilter = (entry: IndexEntry) => boolean;

/** Returns the matching entries, and their segments with each replaced by a tombstone. */
async function removeEntries(
  records: RecordStore,
  segmentKeys: string[],
  isRemoved: EntryFilter,
) {
  const entries: IndexEntry[] = [];
  const segments: Record<string, Segment> = {};
  for (const key of segmentKeys) {
    const segment = await readSegment(records, key);
    const matches = segment.filter(entry => entry !== null).filter(isRemoved);
    if (matches.length > 0) {
      entries.push(...matches);
      segments[key] = segment.map(entry =>
        entry && isRemoved(entry) ? null : entry,
      );
    }
  }
  return { entries, segments };
}

async function findLatestRun(
  records: RecordStore,
  overview: StoredOverview,
  planId: string | null,
  isMatch: (run: BenchmarkRun) => boolean,
): Promise<BenchmarkRun | null> {
  let cursor: string | null = null;
  let limit = SEARCH_PAGE_SIZE.initial;
  do {
    const query = { planId, cursor, limit };
    const page = await readRunPage(records, overview, query);
    const run = page.runs.find(isMatch);
    if (run) {
      return run;
    }
    cursor = page.nextCursor;
    limit = Math.min(limit * 2, SEARCH_PAGE_SIZE.max);
  } while (cursor !== null);
  return null;
}

/** Deletes the runs whose index entries match, with their results. */
export async function removeRuns(
  records: RecordStore,
  isRemoved: EntryFilter,
): Promise<void> {
  const overview = await readOverview(records);
  const { entries, segments } = await removeEntries(
    records,
    listSegmentKeys(overview, null),
    isRemoved,
  );
  const removedIds = new Set<string | null>(entries.map(entry => entry.runId));
  const isKept = (run: BenchmarkRun) => !removedIds.has(run.id);
  const keepId = (runId: string | null) =>
    removedIds.has(runId) ? null : runId;

  async function replaceId(
    runId: string | null,
    isMatch: (run: BenchmarkRun) => boolean,
  ) {
    return removedIds.has(runId)
      ? ((await findLatestRun(records, overview, null, isMatch))?.id ?? null)
      : runId;
  }

  const plans: StoredOverview['plans'] = [];
  const unusedKeys: string[] = [];
  for (const plan of overview.plans) {
    const { planId } = plan;
    const removedCount = entries.filter(
      entry => entry.planId === planId,
    ).length;
    const segmentKeys = listSegmentKeys(overview, planId);
    if (removedCount === 0) {
      plans.push(plan);
    } else if (removedCount === plan.runCount) {
      unusedKeys.push(...segmentKeys);
    } else {
      const removal = await removeEntries(records, segmentKeys, isRemoved);
      Object.assign(segments, removal.segments);
      const lastRun = await findLatestRun(records, overview, planId, isKept);
      plans.push({
        ...plan,
        ...(lastRun && getLastRunFields(lastRun)),
        runCount: plan.runCount - removedCount,
      });
    }
  }

  const updatedOverview: StoredOverview = {
    indexLength: overview.indexLength,
    runCount: overview.runCount - entries.length,
    runningRunId: keepId(overview.runningRunId),
    freeRunId: keepId(overview.freeRunId),
    latestRunId: await replaceId(overview.latestRunId, isKept),
    latestCompletedRunId: await replaceId(
      overview.latestCompletedRunId,
      run => isKept(run) && run.status === 'completed',
    ),
    plans,
  };
  await commitDeletion(
    records,
    {
      scope: 'records',
      keys: unusedKeys,
      runs: entries.map(entry => [
        entry.runId,
        entry.rowCount,
        entry.repeatCount,
      ]),
    },
    { [RUN_OVERVIEW_KEY]: updatedOverview, ...segments },
  );
}
