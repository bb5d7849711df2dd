/**
 * formatVersion1.json is what a device holds in format version 1, with each
 * value parsed. If a schema change fails these tests, migrate the stored data
 * instead of editing the fixture.
 */
import { launchApp } from '../../src/stores/launchApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import fixture from './formatVersion1.json';
import { createHarness } from './storageHarness';

const ENTRIES = Object.entries(fixture).map(
  ([key, value]): [string, string] => [key, JSON.stringify(value)],
);

function listFixtureValues(keyPrefix: string) {
  return Object.entries(fixture)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, value]) => value);
}

test('every record opens with all of its fields', async () => {
  const harness = createHarness(ENTRIES);
  await harness.openStorage();
  const query = { planId: null, cursor: null, limit: 10 };
  const runs = (await harness.runs.listRuns(query)).runs.reverse();

  expect({
    models: await harness.models.listItems(),
    plans: await harness.plans.listItems(),
    runs,
    results: (await Promise.all(runs.map(harness.runs.getResults))).flat(),
    overview: await harness.runs.getOverview(),
    entitlement: await harness.entitlement.getValue(),
    preferences: await harness.preferences.getValue(),
    corruptKeys: harness.corruptKeys,
  }).toMatchObject({
    models: listFixtureValues('model:'),
    // The third plan belongs to the pending deletion.
    plans: listFixtureValues('plan:').slice(0, 2),
    runs: listFixtureValues('run:'),
    results: listFixtureValues('result:'),
    overview: fixture.runOverview,
    entitlement: fixture.entitlement,
    preferences: fixture.preferences,
    corruptKeys: [],
  });
});

test("each plan's index opens", async () => {
  const { runs } = createHarness(ENTRIES);
  for (const { planId, runCount } of fixture.runOverview.plans) {
    const page = await runs.listRuns({ planId, cursor: null, limit: 10 });
    expect(page.runs).toHaveLength(runCount);
  }
});

test('opening completes the pending deletion', async () => {
  const { openStorage, entries } = createHarness(ENTRIES);
  await openStorage();
  expect(Object.keys(fixture).filter(key => !entries.has(key))).toEqual([
    ...fixture.pendingDeletion.keys,
    'pendingDeletion',
  ]);
});

test('the app launches and recovers the run that was in progress', async () => {
  const storage = createMemoryStorage(ENTRIES);
  const { stores, shutdown } = await launchApp({
    ...createFakeServices(),
    storage,
  });
  shutdown();
  expect(stores.history.getState().latestRun).toMatchObject({
    id: fixture.runOverview.runningRunId,
    status: 'failed',
  });
});
