import { v4 as createUuid } from 'uuid';
import { DEFAULT_PREFERENCES } from '../../src/types/preferences';
import type { Repositories } from '../../src/types/repositories';
import { buildModel } from '../support/records';
import {
  buildRuns,
  createHarness,
  createHarnessWithRuns,
  FIRST_PLAN,
  getIdsNewestFirst,
  MODEL,
  SECOND_PLAN,
} from './storageHarness';

// Enough runs that removing one plan's records takes several batches.
const RUNS = buildRuns(300);
const ENTITLEMENT = {
  premium: true,
  productId: 'lifetime',
  verifiedAt: null,
  freeRunUsed: true,
};
const PREFERENCES = { ...DEFAULT_PREFERENCES, analyticsOptOut: true };

const DELETIONS: [string, (repositories: Repositories) => Promise<void>][] = [
  ['a model', ({ models }) => models.deleteItem(MODEL.id)],
  ['a plan', ({ plans }) => plans.deleteItem(FIRST_PLAN.id)],
  [
    'three runs',
    ({ runs }) => runs.deleteRuns(getIdsNewestFirst(RUNS).slice(0, 3)),
  ],
  ["a plan's runs", ({ runs }) => runs.deletePlanRuns(FIRST_PLAN.id)],
  ['all records', ({ deleteAllRecords }) => deleteAllRecords()],
];

let initialEntries: Map<string, string>;

beforeAll(async () => {
  const harness = await createHarnessWithRuns(RUNS);
  await harness.models.saveItems([MODEL]);
  await harness.plans.saveItems([FIRST_PLAN, SECOND_PLAN]);
  await harness.entitlement.saveValue(ENTITLEMENT);
  await harness.preferences.saveValue({
    ...PREFERENCES,
    installId: createUuid(),
  });
  initialEntries = harness.entries;
});

test.each(DELETIONS)(
  'a kill after any write of deleting %s leaves it undone or, after a launch, complete',
  async (_, deleteRecords) => {
    const uninterrupted = createHarness(initialEntries);
    uninterrupted.faults.remainingWriteCount = 100;
    await deleteRecords(uninterrupted);
    const totalWriteCount = 100 - uninterrupted.faults.remainingWriteCount;
    expect(totalWriteCount).toBeGreaterThan(1);

    for (let writeCount = 0; writeCount < totalWriteCount; writeCount += 1) {
      const killed = createHarness(initialEntries);
      killed.faults.remainingWriteCount = writeCount;
      await expect(deleteRecords(killed)).rejects.toThrow('write failed');

      const relaunched = createHarness(killed.entries);
      await relaunched.openStorage();
      expect(Object.fromEntries(relaunched.entries)).toEqual(
        Object.fromEntries(
          writeCount === 0 ? initialEntries : uninterrupted.entries,
        ),
      );
    }
  },
);

test('a record saved after a failed Delete all data survives the next launch', async () => {
  const harness = createHarness(initialEntries);
  harness.faults.remainingWriteCount = 1;
  await expect(harness.deleteAllRecords()).rejects.toThrow('write failed');
  harness.faults.remainingWriteCount = Infinity;
  const model = buildModel();
  await harness.models.saveItems([model]);

  const relaunched = createHarness(harness.entries);
  await relaunched.openStorage();
  expect(await relaunched.models.listItems()).toEqual([model]);
});

test('deleting all records keeps only the entitlement and the preferences', async () => {
  const harness = createHarness([...initialEntries, ['run:corrupt', '{']]);
  await harness.deleteAllRecords();
  expect([...harness.entries.keys()].sort()).toEqual([
    'entitlement',
    'formatVersion',
    'preferences',
  ]);
  expect(await harness.entitlement.getValue()).toEqual(ENTITLEMENT);
  expect(await harness.preferences.getValue()).toEqual(PREFERENCES);
});
