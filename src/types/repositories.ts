import type { Entitlement } from './entitlement';
import type { ModelTarget } from './model';
import type { BenchmarkPlan } from './plan';
import type { Preferences } from './preferences';
import type { TargetResult } from './result';
import type { BenchmarkRun } from './run';

/** Records that the app loads whole, in insertion order. */
export interface CollectionRepository<Item> {
  listItems(): Promise<Item[]>;
  /** Inserts or replaces `items` in one batch. */
  saveItems(items: Item[]): Promise<void>;
  deleteItem(id: string): Promise<void>;
  /** Includes the ids of records that fail validation. */
  listIds(): Promise<string[]>;
}

export interface ValueRepository<Value> {
  /** Resolves null when nothing is stored. A corrupt record gives null or the repository's fallback. */
  getValue(): Promise<Value | null>;
  saveValue(value: Value): Promise<void>;
}

interface PlanRunStatistics {
  planId: string;
  /** The name in the plan's latest run, so that a deleted plan keeps one. */
  planName: string;
  runCount: number;
  lastRunAt: string;
}

/** What launch and Home need, read without touching the run records. */
export interface RunOverview {
  runCount: number;
  runningRunId: string | null;
  latestRunId: string | null;
  latestCompletedRunId: string | null;
  /** The stored run with `countsTowardFree`. */
  freeRunId: string | null;
  plans: PlanRunStatistics[];
}

export interface RunQuery {
  /** null selects the runs of every plan. */
  planId: string | null;
  /** null selects the first page. */
  cursor: string | null;
  limit: number;
}

export interface RunPage {
  /** Newest first, by the order first stored. Corrupt runs are left out. */
  runs: BenchmarkRun[];
  nextCursor: string | null;
}

export interface RunRepository {
  /** Inserts or replaces the run and the given results in one batch. */
  saveRun(run: BenchmarkRun, results?: TargetResult[]): Promise<void>;
  getRun(runId: string): Promise<BenchmarkRun | null>;
  /** Ordered by row, then by repeat. */
  getResults(run: BenchmarkRun): Promise<TargetResult[]>;
  getOverview(): Promise<RunOverview>;
  listRuns(query: RunQuery): Promise<RunPage>;
  deleteRuns(runIds: string[]): Promise<void>;
  deletePlanRuns(planId: string): Promise<void>;
}

export interface Repositories {
  models: CollectionRepository<ModelTarget>;
  plans: CollectionRepository<BenchmarkPlan>;
  runs: RunRepository;
  entitlement: ValueRepository<Entitlement>;
  preferences: ValueRepository<Preferences>;
  /**
   * Checks the format version and finishes any interrupted deletion. Rejects
   * with `NewerFormatError` when a later release wrote the data.
   */
  openStorage(): Promise<void>;
  /** Removes every model, plan, run and result record, and the install id. */
  deleteAllRecords(): Promise<void>;
  /** The approximate stored size of plans, runs and results. */
  getRecordBytes(): Promise<number>;
}
