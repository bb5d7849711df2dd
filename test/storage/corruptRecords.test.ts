import {
  getResultKey,
  getRunKey,
  getSegmentKey,
  MODEL_KEYS,
  PREFERENCES_KEY,
  RUN_OVERVIEW_KEY,
} from '../../src/storage/keys';
import { buildModel } from '../support/records';
import {
  buildRunAt,
  buildRuns,
  createHarness,
  createHarnessWithRuns,
  FIRST_PLAN,
  getIdsNewestFirst,
  listAllRunIds,
} from './storageHarness';

const OLDER_MODEL = buildModel({ createdAt: '2026-01-01T00:00:00.000Z' });
const NEWER_MODEL = buildModel({ createdAt: '2026-01-02T00:00:00.000Z' });
const OLDER_MODEL_KEY = MODEL_KEYS.itemPrefix + OLDER_MODEL.id;

test.each(['{"id":', '', 'null', '{"id":7}'])(
  'the model record %j is reported once and kept while the others load',
  async text => {
    const { models, entries, corruptKeys } = createHarness();
    await models.saveItems([OLDER_MODEL, NEWER_MODEL]);
    entries.set(OLDER_MODEL_KEY, text);
    await models.listItems();
    await models.saveItems([NEWER_MODEL]);

    expect(await models.listItems()).toEqual([NEWER_MODEL]);
    expect(corruptKeys).toEqual([OLDER_MODEL_KEY]);
    expect(entries.get(OLDER_MODEL_KEY)).toBe(text);
  },
);

test('a corrupt model index is rebuilt in creation order', async () => {
  const { models, entries } = createHarness();
  await models.saveItems([NEWER_MODEL, OLDER_MODEL]);
  entries.set(MODEL_KEYS.indexKey, '[');
  expect(await models.listItems()).toEqual([OLDER_MODEL, NEWER_MODEL]);
});

test('a rebuilt model index keeps the id of a corrupt model', async () => {
  const { models, entries } = createHarness();
  await models.saveItems([OLDER_MODEL]);
  entries.set(OLDER_MODEL_KEY, '{').set(MODEL_KEYS.indexKey, '[');
  expect(await models.listIds()).toEqual([OLDER_MODEL.id]);
});

test('corrupt preferences opt out of analytics', async () => {
  const { preferences } = createHarness([[PREFERENCES_KEY, '{"theme":1}']]);
  expect(await preferences.getValue()).toMatchObject({ analyticsOptOut: true });
});

test('a corrupt run is left out of the list', async () => {
  const [corrupt, valid] = [buildRunAt(0), buildRunAt(1)];
  const harness = await createHarnessWithRuns([corrupt, valid]);
  harness.entries.set(getRunKey(corrupt.run.id), '{');
  expect(await listAllRunIds(harness)).toEqual([valid.run.id]);
});

test("a corrupt run is deleted with its plan's runs", async () => {
  const detail = buildRunAt(0);
  const { runs, entries } = await createHarnessWithRuns([detail]);
  entries.set(getRunKey(detail.run.id), '{');
  await runs.deletePlanRuns(FIRST_PLAN.id);
  expect([...entries].join()).not.toContain(detail.run.id);
});

test("a corrupt result leaves the run's other results", async () => {
  const { run, results } = buildRunAt(0);
  const { runs, entries } = await createHarnessWithRuns([{ run, results }]);
  entries.set(getResultKey(run.id, 0, 0), '{');
  expect(await runs.getResults(run)).toEqual(results.slice(1));
});

test.each([
  ['the overview', RUN_OVERVIEW_KEY],
  ['a segment of all runs', getSegmentKey(null, 0)],
  ["a segment of a plan's runs", getSegmentKey(FIRST_PLAN.id, 0)],
])('%s is rebuilt from the runs when it is corrupt', async (_, key) => {
  const harness = await createHarnessWithRuns(buildRuns(120));
  const expectedEntries = Object.fromEntries(harness.entries);
  const expectedRecord = JSON.parse(expectedEntries[key] ?? '');
  harness.entries.set(key, '{');
  await listAllRunIds(harness);
  await listAllRunIds(harness, FIRST_PLAN.id);
  expect(JSON.parse(harness.entries.get(key) ?? '')).toEqual(expectedRecord);
});

test('saving a run over a corrupt index loses no run', async () => {
  const details = buildRuns(3);
  const latest = buildRunAt(9);
  const harness = await createHarnessWithRuns(details);
  harness.entries.set(getSegmentKey(null, 0), '{');
  await harness.runs.saveRun(latest.run);
  expect(await listAllRunIds(harness)).toEqual(
    getIdsNewestFirst([...details, latest]),
  );
});

test.each([0, 1, 2])(
  'a rebuild killed after %i writes is repeated at the next launch',
  async writeCount => {
    const details = buildRuns(3);
    const killed = await createHarnessWithRuns(details);
    killed.entries.set(getSegmentKey(null, 0), '{');
    killed.faults.remainingWriteCount = writeCount;
    await expect(listAllRunIds(killed)).rejects.toThrow('write failed');
    expect(await listAllRunIds(createHarness(killed.entries))).toEqual(
      getIdsNewestFirst(details),
    );
  },
);
