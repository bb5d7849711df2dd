import { SEGMENT_LENGTH } from '../../src/storage/runs/runIndex';
import { buildResult } from '../support/records';
import {
  buildRunAt,
  buildRuns,
  createHarness,
  createHarnessWithRuns,
  FIRST_PLAN,
  getIdsNewestFirst,
  listAllRunIds,
  SECOND_PLAN,
} from './storageHarness';

describe('saving', () => {
  test('results read back by row and repeat, whatever the order saved', async () => {
    const { runs } = createHarness();
    const { run, results } = buildRunAt(0);
    for (const result of [...results].reverse()) {
      await runs.saveRun(run, [result]);
    }
    expect(await runs.getResults(run)).toEqual(results);
  });

  test('a run saved repeatedly is listed once', async () => {
    const detail = buildRunAt(0);
    const harness = await createHarnessWithRuns([detail, detail]);
    expect(await listAllRunIds(harness)).toEqual([detail.run.id]);
  });

  test('a run, its results and the indexes take one write', async () => {
    const { runs, faults, openStorage } = createHarness();
    const { run, results } = buildRunAt(0);
    await openStorage();
    faults.remainingWriteCount = 1;
    await runs.saveRun(run, results);
    expect(await runs.getRun(run.id)).toEqual(run);
  });

  test("a result outside the run's rows and repeats is refused", async () => {
    const { runs } = createHarness();
    await expect(
      runs.saveRun(buildRunAt(0).run, [buildResult({ repeatIndex: 2 })]),
    ).rejects.toThrow('repeatIndex 2');
  });
});

describe('overview', () => {
  test('a run is running until it is saved with another status', async () => {
    const { runs } = createHarness();
    const { run } = buildRunAt(0);
    await runs.saveRun({ ...run, status: 'running' });
    expect(await runs.getOverview()).toMatchObject({
      runningRunId: run.id,
      latestCompletedRunId: null,
    });
    await runs.saveRun(run);
    expect(await runs.getOverview()).toMatchObject({
      runningRunId: null,
      latestCompletedRunId: run.id,
    });
  });

  test('a later cancelled run does not replace the completed free run', async () => {
    const free = buildRunAt(0, FIRST_PLAN, { countsTowardFree: true });
    const cancelled = buildRunAt(1, FIRST_PLAN, { status: 'cancelled' });
    const { runs } = await createHarnessWithRuns([free, cancelled]);
    expect(await runs.getOverview()).toMatchObject({
      latestRunId: cancelled.run.id,
      latestCompletedRunId: free.run.id,
      freeRunId: free.run.id,
    });
  });

  test('saving an old run again does not make it the latest', async () => {
    const [older, newer] = [buildRunAt(0), buildRunAt(1)];
    const { runs } = await createHarnessWithRuns([older, newer, older]);
    expect(await runs.getOverview()).toMatchObject({
      latestRunId: newer.run.id,
      latestCompletedRunId: newer.run.id,
    });
  });

  test('a plan has the name in its latest run', async () => {
    const renamed = buildRunAt(1, { ...FIRST_PLAN, name: 'Renamed' });
    const { runs } = await createHarnessWithRuns([buildRunAt(0), renamed]);
    expect((await runs.getOverview()).plans).toMatchObject([
      { planName: 'Renamed', runCount: 2, lastRunAt: renamed.run.startedAt },
    ]);
  });
});

describe('paging', () => {
  const details = buildRuns(SEGMENT_LENGTH * 2 + 10);

  test('pages cover every run once, newest first', async () => {
    const harness = await createHarnessWithRuns(details);
    expect(await listAllRunIds(harness)).toEqual(getIdsNewestFirst(details));
  });

  test("a plan filter lists only that plan's runs", async () => {
    const harness = await createHarnessWithRuns(details);
    expect(await listAllRunIds(harness, SECOND_PLAN.id)).toEqual(
      getIdsNewestFirst(details.filter((_, index) => index % 2 === 1)),
    );
  });

  test('a full last page has no cursor', async () => {
    const { runs } = await createHarnessWithRuns(buildRuns(3));
    const page = await runs.listRuns({ planId: null, cursor: null, limit: 3 });
    expect(page.nextCursor).toBeNull();
  });

  test('a cursor stays valid across a deletion and an insertion', async () => {
    const saved = buildRuns(4);
    const runIds = getIdsNewestFirst(saved);
    const { runs } = await createHarnessWithRuns(saved);
    const query = { planId: null, limit: 2 };
    const { nextCursor } = await runs.listRuns({ ...query, cursor: null });
    await runs.deleteRuns(runIds.slice(0, 2));
    await runs.saveRun(buildRunAt(9).run);
    const page = await runs.listRuns({ ...query, cursor: nextCursor });
    expect(page.runs.map(run => run.id)).toEqual(runIds.slice(2));
  });
});

describe('deleting', () => {
  test('no key or value mentions a deleted run', async () => {
    const deleted = buildRunAt(1, FIRST_PLAN, { countsTowardFree: true });
    const harness = await createHarnessWithRuns([buildRunAt(0), deleted]);
    await harness.runs.deleteRuns([deleted.run.id]);
    expect([...harness.entries].join()).not.toContain(deleted.run.id);
  });

  test('the overview falls back to the earlier runs', async () => {
    const completed = buildRunAt(0);
    const cancelled = buildRunAt(1, FIRST_PLAN, { status: 'cancelled' });
    const deleted = buildRunAt(2);
    const { runs } = await createHarnessWithRuns([
      completed,
      cancelled,
      deleted,
    ]);
    await runs.deleteRuns([deleted.run.id]);
    expect(await runs.getOverview()).toMatchObject({
      runCount: 2,
      latestRunId: cancelled.run.id,
      latestCompletedRunId: completed.run.id,
      plans: [{ runCount: 2, lastRunAt: cancelled.run.startedAt }],
    });
  });

  test("deleting a plan's runs leaves no trace of the plan", async () => {
    const harness = await createHarnessWithRuns(buildRuns(6));
    await harness.runs.deletePlanRuns(FIRST_PLAN.id);
    expect([...harness.entries].join()).not.toContain(FIRST_PLAN.id);
    expect(await listAllRunIds(harness)).toHaveLength(3);
  });

  test('a plan can run again after its runs were deleted', async () => {
    const harness = await createHarnessWithRuns(buildRuns(4));
    const { run } = buildRunAt(9);
    await harness.runs.deletePlanRuns(FIRST_PLAN.id);
    await harness.runs.saveRun(run);
    expect(await listAllRunIds(harness, FIRST_PLAN.id)).toEqual([run.id]);
  });
});
