import { launchApp } from '../../src/stores/launchApp';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  buildRunAt,
  buildRuns,
  createHarness,
  createHarnessWithRuns,
  FIRST_PLAN,
} from './storageHarness';

type Operation = (
  harness: ReturnType<typeof createHarness>,
) => Promise<unknown>;

const OPERATIONS: [string, Operation][] = [
  [
    'launching the app',
    async ({ storage }) =>
      (await launchApp({ ...createFakeServices(), storage })).shutdown(),
  ],
  [
    'the first page',
    ({ runs }) => runs.listRuns({ planId: null, cursor: null, limit: 30 }),
  ],
  [
    "a plan's first page",
    ({ runs }) =>
      runs.listRuns({ planId: FIRST_PLAN.id, cursor: null, limit: 30 }),
  ],
  ['saving a run', ({ runs }) => runs.saveRun(buildRunAt(5000).run)],
];

let smallEntries: Map<string, string>;
let largeEntries: Map<string, string>;

beforeAll(async () => {
  smallEntries = (await createHarnessWithRuns(buildRuns(200))).entries;
  largeEntries = (await createHarnessWithRuns(buildRuns(2000))).entries;
});

async function measureTraffic(entries: Map<string, string>, run: Operation) {
  const harness = createHarness(entries);
  await run(harness);
  return harness.traffic;
}

test.each(OPERATIONS)(
  '%s reads no more with 2,000 runs than with 200',
  async (_, runOperation) => {
    const small = await measureTraffic(smallEntries, runOperation);
    const large = await measureTraffic(largeEntries, runOperation);
    expect(large.scanCount).toBe(0);
    expect(large.keyCount).toBe(small.keyCount);
    // The counts in the overview have one more digit.
    expect(large.characterCount).toBeLessThan(small.characterCount + 20);
  },
);

test('the record size is within 10% from a sample of the records', async () => {
  const { getRecordBytes, traffic } = createHarness(largeEntries);
  const actualBytes = [...largeEntries]
    .filter(([key]) => /^(run|result):/.test(key))
    .reduce((sum, [, text]) => sum + text.length, 0);
  const estimatedBytes = await getRecordBytes();
  expect(Math.abs(estimatedBytes / actualBytes - 1)).toBeLessThan(0.1);
  expect(traffic.keyCount).toBeLessThan(largeEntries.size / 10);
});
