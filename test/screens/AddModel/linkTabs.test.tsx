import { act, screen } from '@testing-library/react-native';
import { HubError } from '../../../src/types/services/hub';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import { buildGgufBytes } from '../../support/ggufBytes';
import { openAddModel, pasteLink } from '../../support/modelScreens';
import { pressButton } from '../../support/renderApp';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

test('a repository link in Direct URL shows its files', async () => {
  await openAddModel('Direct URL', services);
  await pasteLink(services, 'hub.example/acme/tiny');
  expect(
    await screen.findByRole('radio', { name: /tiny-q4\.gguf/ }),
  ).toBeOnTheScreen();
});

test.each([
  'https://files.example/aster.gguf',
  'https://files.example/models/aster.gguf',
])('the file link %s in Hub URL downloads', async url => {
  services.hub.error = new HubError('notHub');
  services.files.serveFile(url, buildGgufBytes());
  await openAddModel('Hub URL', services);
  await pasteLink(services, url);
  await pressButton('Download');
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('a file without an extension downloads although its path resembles a repository', async () => {
  const url = 'https://files.example/models/aster';
  services.hub.error = new HubError('notHub');
  services.files.serveFile(url, buildGgufBytes());
  await openAddModel('Direct URL', services);
  await pasteLink(services, url);
  await act(async () => {});
  await pressButton('Download');
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test("another format's link is refused beside the field", async () => {
  await openAddModel('Direct URL', services);
  await pasteLink(services, 'https://files.example/model.onnx');
  expect(await screen.findByText(/^Format not supported/)).toBeOnTheScreen();
});

test('an empty clipboard is reported', async () => {
  await openAddModel('Direct URL', services);
  await pasteLink(services, '');
  expect(await screen.findByText(/clipboard has no text/)).toBeOnTheScreen();
});

test('a download refused while offline keeps the link', async () => {
  const url = 'https://files.example/aster.gguf';
  services.network.setConnected(false);
  await openAddModel('Direct URL', services);
  await pasteLink(services, url);
  await screen.findByDisplayValue(url);
  await pressButton('Download');
  await screen.findByText(/offline/i);
  await pressButton('OK');
  expect(await screen.findByDisplayValue(url)).toBeOnTheScreen();
});

test('dismissing the file picker stays on Add model', async () => {
  await openAddModel('Import', services);
  await pressButton('Choose files');
  expect(
    await screen.findByRole('button', { name: 'Choose files', busy: false }),
  ).toBeOnTheScreen();
});
