import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { reinstallApp, seedScenario } from '../support/premiumScenario';
import { pressButton, renderApp } from '../support/renderApp';

async function completeFreeRun(services: FakeServices) {
  await renderApp(services);
  await pressButton('Run Support reply');
  await screen.findByRole('button', { name: 'Run again' });
}

test('check 5: after one completed run, Run opens the Paywall and starts no run', async () => {
  const { services } = await seedScenario();
  await completeFreeRun(services);
  const loadCount = services.engine.loadCalls.length;

  await pressButton('Run again');

  expect(
    await screen.findByRole('heading', { name: 'Keep measuring' }),
  ).toBeOnTheScreen();
  expect(services.engine.loadCalls).toHaveLength(loadCount);
});

test('check 6: after a reinstall, Run still opens the Paywall', async () => {
  const firstInstall = await seedScenario();
  await completeFreeRun(firstInstall.services);
  screen.unmount();
  const { services } = await seedScenario({
    services: reinstallApp(firstInstall.services),
  });
  await renderApp(services);

  await pressButton('Run Support reply');

  expect(
    await screen.findByRole('heading', { name: 'Keep measuring' }),
  ).toBeOnTheScreen();
  expect(services.engine.loadCalls).toEqual([]);
});

test('check 12: after a reinstall, Restore on Settings makes Premium active', async () => {
  const { services } = await seedScenario({ isPremium: true });
  await renderApp(reinstallApp(services));
  await pressButton('Settings');
  await screen.findByText('Unlock Premium');

  await pressButton(/^Restore purchase/);

  expect(
    await screen.findByText('Your purchase was restored.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});
