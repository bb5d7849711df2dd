import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRepositories } from '../../../src/storage/createRepositories';
import { DEFAULT_LOAD_SETTINGS } from '../../../src/types/loadSettings';
import type { ModelTarget } from '../../../src/types/model';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import { findModelRow, openModels } from '../../support/modelScreens';
import { buildModel } from '../../support/records';
import { pressButton } from '../../support/renderApp';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openModelDetail(overrides: Partial<ModelTarget> = {}) {
  await openModels({ models: [buildModel(overrides)] }, services);
  fireEvent.press(await findModelRow('Aster 1B'));
  await screen.findByLabelText('Name');
}

function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function expectStoredModel(expected: Partial<ModelTarget>) {
  const { models } = createRepositories(services.storage, () => {});
  await waitFor(async () =>
    expect(await models.listItems()).toMatchObject([expected]),
  );
}

test('Save returns to a list that shows the new name', async () => {
  await openModelDetail();
  typeInto('Name', ' Aster small ');
  await pressButton('Save');
  expect(await findModelRow('Aster small')).toBeOnTheScreen();
});

test('Save stores every load setting', async () => {
  await openModelDetail();
  typeInto('Context length', ' 4,096 ');
  typeInto('GPU layers', '12');
  typeInto('Threads', '3');
  fireEvent.press(screen.getByRole('radio', { name: 'Q8_0' }));
  fireEvent.press(screen.getByRole('radio', { name: 'On' }));
  await pressButton('Save');
  await expectStoredModel({
    contextLength: 4096,
    gpuLayers: 12,
    threadCount: 3,
    kvCacheType: 'q8_0',
    flashAttention: 'on',
  });
});

test('an out-of-range value shows the range and is not saved', async () => {
  await openModelDetail();
  typeInto('GPU layers', '1000');
  expect(screen.getByText(/from 0 to 999/)).toBeOnTheScreen();
  await pressButton('Save');
  await screen.findByText(/Correct the marked fields first: GPU layers/);
  await expectStoredModel({ gpuLayers: 99 });
});

test('a quantized cache without flash attention is an error', async () => {
  await openModelDetail({ kvCacheType: 'q4_0' });
  fireEvent.press(screen.getByRole('radio', { name: 'Off' }));
  expect(screen.getByText(/needs flash attention/)).toBeOnTheScreen();
});

test('the fit level follows the typed context length', async () => {
  await openModelDetail();
  expect(screen.getByText('Fits')).toBeOnTheScreen();
  typeInto('Context length', '1000000');
  expect(screen.getByText('Too large')).toBeOnTheScreen();
});

test.each([
  ['is too large', { sizeBytes: 20e9 }],
  ['was killed for memory', { memoryKillSettings: [DEFAULT_LOAD_SETTINGS] }],
])('Try anyway can be saved for a model that %s', async (_, overrides) => {
  await openModelDetail(overrides);
  fireEvent.press(screen.getByRole('switch', { name: 'Try anyway' }));
  await pressButton('Save');
  await expectStoredModel({ ignoreMemoryLimit: true });
});

test('converts the file size to the binary units of RAM', async () => {
  await openModelDetail({ sizeBytes: 4.9e9 });
  expect(
    screen.getByText(/the 4.9 GB file is 4.6 GB in RAM/),
  ).toBeOnTheScreen();
});

test('shows the measured peak with its context length', async () => {
  await openModelDetail({
    measuredPeak: { peakMemoryMB: 1090, loadSettings: DEFAULT_LOAD_SETTINGS },
  });
  expect(screen.getByText('1,090 MB at context 2,048')).toBeOnTheScreen();
});

test('shows the source without credentials or query', async () => {
  await openModelDetail({
    source: 'url',
    sourceUrl: 'https://me:secret@files.example/a.gguf?token=secret',
  });
  expect(screen.getByText('https://files.example/a.gguf')).toBeOnTheScreen();
});

test('Back with unsaved changes asks first and can keep them', async () => {
  await openModelDetail();
  typeInto('Name', 'Aster small');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(await screen.findByDisplayValue('Aster small')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the edit', async () => {
  await openModelDetail();
  services.storage.setMany = () => Promise.reject(new Error('Disk is full'));
  typeInto('Name', 'Aster small');
  await pressButton('Save');
  await screen.findByText("Couldn't save the model");
  await pressButton('OK');
  expect(await screen.findByDisplayValue('Aster small')).toBeOnTheScreen();
});

test('deleting an edited model returns to Models without a second question', async () => {
  await openModelDetail();
  typeInto('Name', 'Aster small');
  await pressButton('Delete model');
  await pressButton('Delete');
  expect(await screen.findByText('No models yet')).toBeOnTheScreen();
});

test('Find best settings saves the edits and runs a tuning plan', async () => {
  await openModelDetail();
  typeInto('Context length', '512');
  await pressButton(/^Find best settings/);
  await screen.findAllByText('Best settings: Aster 1B');
  await expectStoredModel({ contextLength: 512 });
});
