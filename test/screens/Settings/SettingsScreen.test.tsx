import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import type { FakeServices } from '../../fakes/createFakeServices';
import { seedScenario } from '../../support/premiumScenario';
import { pressButton, renderApp } from '../../support/renderApp';

async function openSettings(seededServices?: FakeServices) {
  const services = seededServices ?? (await seedScenario()).services;
  await renderApp(services);
  await pressButton('Settings');
  await screen.findByRole('heading', { name: 'Settings' });
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('says whether the free run is used', async () => {
  await openSettings((await seedScenario({ hasFreeRun: true })).services);
  expect(screen.getByText("You've used your free run")).toBeOnTheScreen();
});

test('shows a banner when Restore cannot reach the store', async () => {
  const { billing } = await openSettings();
  billing.setMode('unreachable');
  await pressButton(/^Restore purchase/);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Couldn't reach the store/,
  );
});

test('the analytics switch stops events', async () => {
  const { analytics } = await openSettings();
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  await screen.findByRole('switch', { checked: false });
  await pressButton(/^Restore purchase/);
  await screen.findByText(/No purchase to restore/);
  expect(analytics.events).toEqual([]);
});

test('keeps the theme after a relaunch', async () => {
  const services = await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));
  await screen.findByRole('radio', { name: 'Light', checked: true });
  screen.unmount();
  await openSettings(services);
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('reports a setting that could not be saved', async () => {
  const { storage } = await openSettings();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  fireEvent.press(screen.getByRole('switch'));
  expect(
    await screen.findByText("Couldn't save the setting"),
  ).toBeOnTheScreen();
});

test('measures storage again after a failure', async () => {
  const { services } = await seedScenario();
  await renderApp(services);
  jest
    .spyOn(services.files, 'getFreeBytes')
    .mockRejectedValueOnce(new Error('EIO'));
  await pressButton('Settings');
  await pressButton('Try again');
  expect(await screen.findByText('64 GB free')).toBeOnTheScreen();
});

test('Delete all data empties the app after a confirmation', async () => {
  await openSettings();
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
  await screen.findByText('All data deleted');
  await pressButton('OK');
  await waitForElementToBeRemoved(() => screen.queryByText('All data deleted'));
  await pressButton('Back');
  expect(await screen.findByText('Add a model to start')).toBeOnTheScreen();
});

test('Delete all data deletes nothing when cancelled', async () => {
  const { files } = await openSettings();
  await pressButton(/^Delete all data/);
  await pressButton('Cancel');
  await waitForElementToBeRemoved(() => screen.queryByText('Delete all data?'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(files.listPaths()).toHaveLength(2);
});

test('Delete all data reports a failure', async () => {
  const { storage } = await openSettings();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
  expect(await screen.findByText("Couldn't delete all data")).toBeOnTheScreen();
});

test('shows the app, engine and system versions', async () => {
  const { engine } = await openSettings();
  const { version: engineVersion } = await engine.getInfo();
  for (const version of ['1.0.0 (1)', engineVersion, 'iOS 19.1']) {
    expect(screen.getByText(version)).toBeOnTheScreen();
  }
});

test('How we measure states the thresholds of the significance test', async () => {
  await openSettings();
  await pressButton('How we measure');
  expect(
    await screen.findByText(/more than 3% .* p < 0\.04/),
  ).toBeOnTheScreen();
});

test('a library expands to its license text', async () => {
  await openSettings();
  await pressButton('Open-source licenses');
  const [firstLibrary] = await screen.findAllByRole('button', { name: /MIT$/ });
  fireEvent.press(firstLibrary!);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
