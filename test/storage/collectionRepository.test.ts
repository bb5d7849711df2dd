import { buildModel, buildPlan } from '../support/records';
import { createHarness } from './storageHarness';

test('a replaced item keeps its position', async () => {
  const { plans } = createHarness();
  const [first, second] = [buildPlan(), buildPlan()];
  const renamed = { ...first, name: 'Renamed' };
  await plans.saveItems([first, second]);
  await plans.saveItems([renamed]);
  expect(await plans.listItems()).toEqual([renamed, second]);
});

test('concurrent saves all reach the index', async () => {
  const { models } = createHarness();
  const items = Array.from({ length: 20 }, () => buildModel());
  await Promise.all(items.map(item => models.saveItems([item])));
  expect(await models.listItems()).toEqual(items);
});

test('deleting an item removes its record and its index entry', async () => {
  const { models, entries } = createHarness();
  const [deleted, kept] = [buildModel(), buildModel()];
  await models.saveItems([deleted, kept]);
  await models.deleteItem(deleted.id);
  expect(await models.listIds()).toEqual([kept.id]);
  expect([...entries].join()).not.toContain(deleted.id);
});

test('an invalid item is refused and the stored one is kept', async () => {
  const { models } = createHarness();
  const model = buildModel();
  await models.saveItems([model]);
  await expect(models.saveItems([{ ...model, progress: NaN }])).rejects.toThrow(
    'progress',
  );
  expect(await models.listItems()).toEqual([model]);
});

test("no batch exceeds SQLite's limit of 999 variables", async () => {
  const { plans, traffic, deleteAllRecords } = createHarness();
  await plans.saveItems(Array.from({ length: 1200 }, () => buildPlan()));
  expect(await plans.listItems()).toHaveLength(1200);
  await deleteAllRecords();
  expect(traffic.largestBatchSize).toBeLessThanOrEqual(999);
});
