import { act, fireEvent, screen } from '@testing-library/react-native';
import { HubError, type HubFile } from '../../../src/types/services/hub';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import { buildGgufBytes } from '../../support/ggufBytes';
import { openAddModel, pasteLink } from '../../support/modelScreens';
import { pressButton } from '../../support/renderApp';

const REPOSITORY_URL = 'https://hub.example/acme/birch';
const FILES: HubFile[] = [
  { path: 'birch-Q4_0.gguf', size: 2e9 },
  { path: 'birch-Q8_0.gguf', size: 6e9 },
  { path: 'birch-F16.gguf', size: 12e9 },
  { path: 'model.safetensors', size: 12e9 },
];

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.hub.files = FILES;
});

async function listRepository(url = REPOSITORY_URL) {
  await openAddModel('Hub URL', services);
  await pasteLink(services, url);
}

test('shows each supported file with its size and fit level', async () => {
  await listRepository();
  const rows = await screen.findAllByRole('radio');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveAccessibleName(/^Q4_0, 2\.0 GB, .*Fits/);
  expect(rows[1]).toHaveAccessibleName(/^Q8_0, 6\.0 GB, .*Tight/);
  expect(rows[2]).toHaveAccessibleName(/^F16, 12 GB, .*Too large/);
});

test('expands the other files with their reason', async () => {
  await listRepository();
  await pressButton('1 other file is not supported');
  expect(screen.getByText('Safetensors format')).toBeOnTheScreen();
});

test('states the free storage after the selected download', async () => {
  await listRepository();
  fireEvent.press(await screen.findByRole('radio', { name: /^Q8_0/ }));
  expect(screen.getByText(/^58 GB will be free/)).toBeOnTheScreen();
});

test('warns when the download would break the 1 GB rule', async () => {
  services.files.freeBytes = 2.5e9;
  await listRepository(`${REPOSITORY_URL}:Q4_0`);
  expect(await screen.findByText(/^Not enough storage/)).toBeOnTheScreen();
});

test('selects the file that a blob link names', async () => {
  await listRepository(`${REPOSITORY_URL}/blob/main/birch-Q8_0.gguf`);
  expect(await screen.findByRole('radio', { name: /^Q8_0/ })).toBeChecked();
});

test('cannot download a selected file that the filter hides', async () => {
  await listRepository(`${REPOSITORY_URL}:Q4_0`);
  fireEvent.changeText(await screen.findByLabelText('Filter files'), 'f16');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

test('renders only the first rows of 5,000 files', async () => {
  services.hub.files = Array.from({ length: 5000 }, (_, index) => ({
    path: `step-${index}.gguf`,
    size: 1e6,
  }));
  await listRepository();
  await screen.findByText('5,000 supported files');
  expect(screen.getAllByRole('radio').length).toBeLessThan(100);
});

test("verifies a download against the listing's hash", async () => {
  const bytes = buildGgufBytes();
  services.hub.files = [
    { path: 'a b.gguf', size: bytes.length, sha256: '0'.repeat(64) },
  ];
  services.files.serveFile(`${REPOSITORY_URL}/resolve/main/a%20b.gguf`, bytes);
  await listRepository();
  await pressButton(/^Download/);
  expect(await screen.findByText(/SHA-256/)).toBeOnTheScreen();
});

test('says so when a repository has no GGUF file', async () => {
  services.hub.files = [{ path: 'README.md', size: 9 }];
  await listRepository();
  expect(await screen.findByText('No GGUF files to run')).toBeOnTheScreen();
});

test.each([
  [new HubError('notFound'), /no such repository/],
  [new HubError('gated'), /add it with Import/],
  [new HubError('rateLimited', 120_000), /Try again in 2 min/],
  [new HubError('timeout'), /did not answer within 20 s/],
  [new HubError('notHub'), /not a model hub/],
  [new HubError('listingTooLarge'), /20 pages or 10 MB/],
])('explains the failure: %s', async (error, expectedText) => {
  services.hub.error = error;
  await listRepository();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Try again lists the files after a failure', async () => {
  services.hub.error = new HubError('serverError');
  await listRepository();
  await screen.findByText('The hub has a problem');
  services.hub.error = null;
  await pressButton('Try again');
  expect(await screen.findByText('3 supported files')).toBeOnTheScreen();
});

test('ignores a listing that arrives after the link was edited', async () => {
  let resolveListing: (files: HubFile[]) => void = () => {};
  services.hub.listFiles = () =>
    new Promise(resolve => (resolveListing = resolve));
  await listRepository();
  await screen.findByText('Listing files…');
  fireEvent.changeText(screen.getByLabelText('Repository URL'), 'hub.example');
  await act(async () => resolveListing(FILES));
  expect(screen.queryByRole('radio')).toBeNull();
});
