import fc from 'fast-check';
import type { BenchmarkRun } from '../../src/types/run';
import {
  buildRunAt,
  createHarness,
  FIRST_PLAN,
  listAllRunIds,
  SECOND_PLAN,
} from './storageHarness';

const PLANS = [FIRST_PLAN, SECOND_PLAN];

const operationArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'save', 'deleteRun', 'deletePlanRuns'),
  plan: fc.constantFrom(...PLANS),
  status: fc.constantFrom('completed', 'cancelled'),
  runIndex: fc.nat(3),
});

test('after any saves and deletions, the indexes agree with a plain list', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { size: 'medium' }),
      async operations => {
        const harness = createHarness();
        let expectedRuns: BenchmarkRun[] = [];
        for (const { kind, plan, status, runIndex } of operations) {
          if (kind === 'save') {
            const { run } = buildRunAt(0, plan, { status });
            await harness.runs.saveRun(run);
            expectedRuns.unshift(run);
          } else if (kind === 'deleteRun') {
            const deletedRuns = expectedRuns.splice(runIndex, 1);
            await harness.runs.deleteRuns(deletedRuns.map(run => run.id));
          } else {
            await harness.runs.deletePlanRuns(plan.id);
            expectedRuns = expectedRuns.filter(run => run.planId !== plan.id);
          }
        }

        expect(await harness.runs.getOverview()).toMatchObject({
          runCount: expectedRuns.length,
          latestRunId: expectedRuns[0]?.id ?? null,
          latestCompletedRunId:
            expectedRuns.find(run => run.status === 'completed')?.id ?? null,
        });
        for (const { id } of PLANS) {
          expect(await listAllRunIds(harness, id)).toEqual(
            expectedRuns.filter(run => run.planId === id).map(run => run.id),
          );
        }
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
