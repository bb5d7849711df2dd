import { PENDING_DELETION_KEY } from '../../src/storage/keys';
import { launchApp } from '../../src/stores/launchApp';
import { seedScenario } from '../support/premiumScenario';

const SERVICE_ERROR = new Error('The service is unavailable.');

test('opens with its data when an unfinished deletion cannot be completed', async () => {
  const { services } = await seedScenario({ hasFreeRun: true });
  services.storage.entries.set(
    PENDING_DELETION_KEY,
    JSON.stringify({ scope: 'records', keys: ['plan:deleted'], runs: [] }),
  );
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(SERVICE_ERROR);
  jest.spyOn(services.storage, 'removeMany').mockRejectedValue(SERVICE_ERROR);

  const { stores } = await launchApp(services);

  expect(stores.history.getState().overview.runCount).toBe(1);
});

test('keeps the models Ready when their directory cannot be listed', async () => {
  const { services } = await seedScenario();
  jest.spyOn(services.files, 'listDirectory').mockRejectedValue(SERVICE_ERROR);

  const { stores } = await launchApp(services);

  expect(stores.models.getState().models).toMatchObject([
    { state: 'ready' },
    { state: 'ready' },
  ]);
});

test('rejects, and deletes no model file, when storage cannot be read', async () => {
  const { services } = await seedScenario();
  const expectedPaths = services.files.listPaths();
  jest.spyOn(services.storage, 'getMany').mockRejectedValue(SERVICE_ERROR);

  await expect(launchApp(services)).rejects.toBe(SERVICE_ERROR);
  expect(services.files.listPaths()).toEqual(expectedPaths);
});
