import { createRepositories } from '../../src/storage/createRepositories';
import type { RunDetail } from '../../src/stores/history/historyState';
import type { BenchmarkPlan } from '../../src/types/plan';
import type { Repositories } from '../../src/types/repositories';
import type { BenchmarkRun } from '../../src/types/run';
import type { KeyValueStorage } from '../../src/types/services/platform';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { buildModel, buildPlan, buildRunDetail } from '../support/records';

export const MODEL = buildModel();
export const FIRST_PLAN = buildPlan({
  name: 'First',
  repeats: 2,
  targetIds: [MODEL.id],
});
export const SECOND_PLAN = buildPlan({ name: 'Second', targetIds: [MODEL.id] });

/** Repositories over memory storage that measures its traffic and can stop writing. */
export function createHarness(initialEntries?: Iterable<[string, string]>) {
  const memory = createMemoryStorage(initialEntries);
  const corruptKeys: string[] = [];
  const traffic = {
    keyCount: 0,
    characterCount: 0,
    scanCount: 0,
    largestBatchSize: 0,
  };
  const faults = { remainingWriteCount: Infinity };

  function recordBatch(keyCount: number) {
    traffic.largestBatchSize = Math.max(traffic.largestBatchSize, keyCount);
  }

  function recordWrite(keyCount: number) {
    recordBatch(keyCount);
    if (faults.remainingWriteCount === 0) {
      throw new Error('Storage write failed.');
    }
    faults.remainingWriteCount -= 1;
  }

  const storage: KeyValueStorage = {
    async getMany(keys) {
      const values = await memory.getMany(keys);
      recordBatch(keys.length);
      traffic.keyCount += keys.length;
      traffic.characterCount += Object.values(values).join('').length;
      return values;
    },
    async setMany(entries) {
      recordWrite(Object.keys(entries).length);
      await memory.setMany(entries);
    },
    async removeMany(keys) {
      recordWrite(keys.length);
      await memory.removeMany(keys);
    },
    getAllKeys() {
      traffic.scanCount += 1;
      return memory.getAllKeys();
    },
  };
  const repositories = createRepositories(storage, key =>
    corruptKeys.push(key),
  );
  return {
    ...repositories,
    storage,
    entries: memory.entries,
    corruptKeys,
    traffic,
    faults,
  };
}

/** Builds a run that started `minute` minutes after a fixed time. */
export function buildRunAt(
  minute: number,
  plan: BenchmarkPlan = FIRST_PLAN,
  overrides: Partial<BenchmarkRun> = {},
): RunDetail {
  const startedAt = new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString();
  return buildRunDetail({
    plan,
    models: [MODEL],
    run: { startedAt, ...overrides },
  });
}

/** Builds runs, oldest first, that alternate between the two plans. */
export function buildRuns(count: number): RunDetail[] {
  return Array.from({ length: count }, (_, minute) =>
    buildRunAt(minute, minute % 2 === 0 ? FIRST_PLAN : SECOND_PLAN),
  );
}

export async function createHarnessWithRuns(details: RunDetail[]) {
  const harness = createHarness();
  for (const { run, results } of details) {
    await harness.runs.saveRun(run, results);
  }
  return harness;
}

export function getIdsNewestFirst(details: RunDetail[]): string[] {
  return details.map(({ run }) => run.id).reverse();
}

export async function listAllRunIds(
  { runs }: Pick<Repositories, 'runs'>,
  planId: string | null = null,
): Promise<string[]> {
  const runIds: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await runs.listRuns({ planId, cursor, limit: 30 });
    runIds.push(...page.runs.map(run => run.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return runIds;
}
