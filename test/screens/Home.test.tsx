import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildModel, buildPlan, buildRunDetail } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { seedRecords } from '../support/seedRecords';

const model = buildModel();
const plan = buildPlan({ targetIds: [model.id] });

async function createSeededServices(
  records: Parameters<typeof seedRecords>[1] = {},
) {
  const services = createFakeServices();
  await seedRecords(services, { models: [model], plans: [plan], ...records });
  return services;
}

test('says beside Run that a completed run uses the free run', async () => {
  await renderApp(await createSeededServices());
  expect(
    screen.getByText('Completing a run uses your one free run.'),
  ).toBeVisible();
});

test('shows the Premium badge instead of Unlock to a premium user', async () => {
  await renderApp(await createSeededServices({ isPremium: true }));
  expect(screen.getByText('Premium')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Unlock Premium' })).toBeNull();
});

test('a hot device gets a warning, and Cancel starts no run', async () => {
  const services = await createSeededServices();
  services.device.thermalState = 'serious';
  await renderApp(services);

  await pressButton('Run Support reply');
  await screen.findByText('This device is hot');
  await pressButton('Cancel');

  expect(services.engine.loadCalls).toEqual([]);
});

test('Run anyway runs the plan on a hot device', async () => {
  const services = await createSeededServices();
  services.device.thermalState = 'serious';
  await renderApp(services);

  await pressButton('Run Support reply');
  await pressButton('Run anyway');

  await screen.findByRole('button', { name: 'Run again' });
  expect(services.engine.loadCalls).toHaveLength(1);
});

test('low-power mode is mentioned before a run', async () => {
  const services = await createSeededServices();
  services.device.powerState = {
    ...services.device.powerState,
    isLowPowerMode: true,
  };
  await renderApp(services);

  await pressButton('Run Support reply');

  expect(await screen.findByText('Low-power mode is on')).toBeOnTheScreen();
});

test('Run on a plan without targets opens the editor', async () => {
  await renderApp(
    await createSeededServices({ plans: [{ ...plan, targetIds: [] }] }),
  );
  await pressButton('Run Support reply');
  expect(await screen.findByText('Edit plan')).toBeVisible();
});

test('the completed result stays reachable after a cancelled run and the deletion of its plan', async () => {
  const completed = buildRunDetail({
    plan,
    models: [model],
    run: { countsTowardFree: true },
  });
  const cancelled = buildRunDetail({
    plan,
    models: [model],
    run: { status: 'cancelled' },
  });
  await renderApp(
    await createSeededServices({ plans: [], runs: [completed, cancelled] }),
  );

  await pressButton('Aster 1B ran at 40.0 tok/s, Support reply');

  expect(
    await screen.findByRole('button', { name: 'Export CSV' }),
  ).toBeVisible();
});

test('Show more reveals the plans beyond the first six', async () => {
  const plans = Array.from({ length: 8 }, (_, index) =>
    buildPlan({ name: `Plan ${index}` }),
  );
  await renderApp(await createSeededServices({ plans }));

  await pressButton('Show more, 2 more plans');

  expect(screen.getAllByRole('button', { name: /^Run Plan/ })).toHaveLength(8);
});

test('a corrupt record is reported while the others load', async () => {
  const corruptPlan = buildPlan({ name: 'Corrupt' });
  const services = await createSeededServices({ plans: [plan, corruptPlan] });
  const corruptKey =
    [...services.storage.entries.keys()].find(key =>
      key.includes(corruptPlan.id),
    ) ?? '';
  services.storage.entries.set(corruptKey, '{');

  await renderApp(services);

  expect(screen.getByText('1 saved item could not be read')).toBeVisible();
  expect(screen.getByText('Support reply')).toBeVisible();
});
