import { createRepositories } from '../../src/storage/createRepositories';
import { createPlansStore } from '../../src/stores/plans/createPlansStore';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { buildModel, buildPlan } from '../support/records';

function createFixture() {
  const storage = createMemoryStorage();
  const repositories = createRepositories(storage, () => {});
  return { storage, repositories, store: createPlansStore(repositories) };
}

test('saving an existing plan replaces it and keeps its creation time', async () => {
  const { repositories, store } = createFixture();
  const plan = buildPlan();
  await repositories.plans.saveItems([plan]);
  await store.getState().loadPlans();

  await store.getState().savePlan(plan.id, { ...plan, name: 'Renamed' });

  expect(await repositories.plans.listItems()).toMatchObject([
    { id: plan.id, name: 'Renamed', createdAt: plan.createdAt },
  ]);
});

test('a failed write leaves the state unchanged', async () => {
  const { storage, store } = createFixture();
  storage.setMany = () => Promise.reject(new Error('disk full'));

  await expect(store.getState().savePlan(null, buildPlan())).rejects.toThrow(
    'disk full',
  );
  expect(store.getState().plans).toEqual([]);
});

test('loading removes deleted models from the stored plans', async () => {
  const { repositories, store } = createFixture();
  const [keptModel, deletedModel] = [buildModel(), buildModel()];
  await repositories.models.saveItems([keptModel]);
  await repositories.plans.saveItems([
    buildPlan({ targetIds: [deletedModel.id, keptModel.id] }),
  ]);

  await store.getState().loadPlans();

  expect(await repositories.plans.listItems()).toMatchObject([
    { targetIds: [keptModel.id] },
  ]);
});
