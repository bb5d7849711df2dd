import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import { createRepositories } from '../../src/storage/createRepositories';
import { DEFAULT_PREFERENCES } from '../../src/types/preferences';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildModel, buildPlan } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { seedRecords } from '../support/seedRecords';

test('a run continues when the root component remounts in the same process', async () => {
  const services = createFakeServices();
  const model = buildModel();
  await seedRecords(services, {
    models: [model],
    plans: [buildPlan({ targetIds: [model.id] })],
  });
  services.engine.scriptModel('', { isLoadBlocked: true });
  const firstMount = render(<App services={services} />);
  await pressButton('Run Support reply');
  await screen.findByText('Loading');

  firstMount.unmount();
  render(<App services={services} />);
  await pressButton('View progress');
  await waitFor(() => expect(services.engine.loadCalls).toHaveLength(1));
  services.engine.releaseLoad();

  await screen.findByRole('button', { name: 'Run again' });
  const overview = await createRepositories(
    services.storage,
    () => {},
  ).runs.getOverview();
  expect(overview.latestCompletedRunId).not.toBeNull();
});

test('the stored theme is applied to system surfaces at launch', async () => {
  const services = createFakeServices();
  await createRepositories(services.storage, () => {}).preferences.saveValue({
    ...DEFAULT_PREFERENCES,
    theme: 'dark',
  });

  await renderApp(services);

  expect(services.appearance.theme).toBe('dark');
});

test('two taps on Back that arrive before a render close one screen', async () => {
  await renderApp(createFakeServices());
  await pressButton('Settings');
  await pressButton('How we measure');
  const backButton = await screen.findByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(
    await screen.findByRole('heading', { name: 'Settings' }),
  ).toBeVisible();
});
