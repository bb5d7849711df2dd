import { fireEvent, screen } from '@testing-library/react-native';
import { createHubClient } from '../../src/services/hub/createHubClient';
import { createRepositories } from '../../src/storage/createRepositories';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { buildGgufBytes } from '../support/ggufBytes';
import { openAddModel } from '../support/modelScreens';
import { pressButton } from '../support/renderApp';

function loadStoredModels(services: FakeServices) {
  return createRepositories(services.storage, () => {}).models.listItems();
}

test('check 2: a direct GGUF URL downloads to 100% and shows Ready', async () => {
  const url = 'https://files.example/aster.gguf';
  const services = createFakeServices();
  services.files.serveFile(url, buildGgufBytes());
  await openAddModel('Direct URL', services);

  fireEvent.changeText(screen.getByLabelText('File URL'), url);
  await pressButton('Download');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(await loadStoredModels(services)).toMatchObject([
    { state: 'ready', progress: 1, source: 'url' },
  ]);
});

test('check 3: an imported .bin text file is listed as Unsupported', async () => {
  const services = createFakeServices();
  services.filePicker.selectFiles([
    { name: 'notes.bin', bytes: 'These are notes, not a model.' },
  ]);
  await openAddModel('Import', services);

  await pressButton('Choose files');

  expect(
    await screen.findByRole('button', {
      name: /^notes\.bin, Format not supported, .*Unsupported$/,
    }),
  ).toBeOnTheScreen();
});

test('check 11: a hub URL while offline shows a message and stores no record', async () => {
  const services = createFakeServices();
  const fetch = jest.fn();
  Object.assign(services.hub, createHubClient(fetch, services.network));
  services.network.setConnected(false);
  await openAddModel('Hub URL', services);

  fireEvent.changeText(
    screen.getByLabelText('Repository URL'),
    'hub.example/acme/birch',
  );
  await pressButton('List files');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
  expect(await loadStoredModels(services)).toEqual([]);
});
