import { z } from 'zod';
import type { RunOverview } from '../../types/repositories';
import type { BenchmarkRun } from '../../types/run';
import { readIndexRecord } from '../indexRepair';
import { RUN_OVERVIEW_KEY } from '../keys';
import type { RecordStore } from '../recordStore';

const storedOverviewSchema = z.object({
  /** The length of the index of all runs, tombstones included. */
  indexLength: z.int(),
  runCount: z.int(),
  runningRunId: z.string().nullable(),
  latestRunId: z.string().nullable(),
  latestCompletedRunId: z.string().nullable(),
  freeRunId: z.string().nullable(),
  plans: z.array(
    z.object({
      planId: z.string(),
      planName: z.string(),
      /** The length of the plan's index, tombstones included. */
      indexLength: z.int(),
      runCount: z.int(),
      lastRunAt: z.string(),
    }),
  ),
}) satisfies z.ZodType<RunOverview>;
export type StoredOverview = z.infer<typeof storedOverviewSchema>;

/** The fields of a run that the overview depends on. */
export type RunHeader = Pick<
  BenchmarkRun,
  | 'id'
  | 'planId'
  | 'planNameSnapshot'
  | 'status'
  | 'startedAt'
  | 'countsTowardFree'
>;

export const EMPTY_OVERVIEW: StoredOverview = {
  indexLength: 0,
  runCount: 0,
  runningRunId: null,
  latestRunId: null,
  latestCompletedRunId: null,
  freeRunId: null,
  plans: [],
};

export async function readOverview(
  records: RecordStore,
): Promise<StoredOverview> {
  return (
    (await readIndexRecord(records, RUN_OVERVIEW_KEY, storedOverviewSchema)) ??
    EMPTY_OVERVIEW
  );
}

export function getIndexLength(
  overview: StoredOverview,
  planId: string | null,
): number {
  return planId === null
    ? overview.indexLength
    : (overview.plans.find(plan => plan.planId === planId)?.indexLength ?? 0);
}

export function getLastRunFields(run: RunHeader) {
  return {
    planName: run.planNameSnapshot,
    lastRunAt: run.startedAt,
  };
}

/** Counts a run that is stored for the first time. Its plan moves to the front. */
export function addRunToOverview(
  overview: StoredOverview,
  run: RunHeader,
): StoredOverview {
  const previous = overview.plans.find(plan => plan.planId === run.planId);
  return {
    ...overview,
    indexLength: overview.indexLength + 1,
    runCount: overview.runCount + 1,
    latestRunId: run.id,
    plans: [
      {
        planId: run.planId,
        indexLength: (previous?.indexLength ?? 0) + 1,
        runCount: (previous?.runCount ?? 0) + 1,
        ...getLastRunFields(run),
      },
      ...overview.plans.filter(plan => plan !== previous),
    ],
  };
}

/** Updates the run ids that depend on the status of `run`. */
export function applyRunStatus(
  overview: StoredOverview,
  run: RunHeader,
): StoredOverview {
  const updated = { ...overview };
  if (run.status === 'running') {
    updated.runningRunId = run.id;
  } else if (overview.runningRunId === run.id) {
    updated.runningRunId = null;
  }
  const isCurrentRun =
    overview.latestRunId === run.id || overview.runningRunId === run.id;
  if (run.status === 'completed' && isCurrentRun) {
    updated.latestCompletedRunId = run.id;
  }
  if (run.countsTowardFree) {
    updated.freeRunId = run.id;
  }
  return updated;
}
