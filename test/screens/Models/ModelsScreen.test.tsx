import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { buildGgufBytes } from '../../support/ggufBytes';
import {
  findModelRow,
  openModels,
  requestDeletion,
} from '../../support/modelScreens';
import { buildModel, buildPlan } from '../../support/records';
import { pressButton } from '../../support/renderApp';

const FILE_URL = 'https://files.example/aster.gguf';
const INTERRUPTED_DOWNLOAD = buildModel({
  source: 'url',
  sourceUrl: FILE_URL,
  state: 'downloading',
  sizeBytes: 0,
  progress: 0,
  sha256: null,
  download: { expectedSizeBytes: null, expectedSha256: null, validator: null },
});

test('a row states the size, quantization, state and fit', async () => {
  await openModels({ models: [buildModel()] });
  expect(await findModelRow('Aster 1B')).toHaveAccessibleName(
    /^Aster 1B, 760 MB · Q4_0, Ready, Fits · about \d+ MB$/,
  );
});

test('the GPU toggle switches a model to the CPU', async () => {
  await openModels({ models: [buildModel()] });
  const toggle = screen.getByRole('switch', { name: 'GPU for Aster 1B' });
  expect(toggle).toBeChecked();
  fireEvent.press(toggle);
  await waitFor(() => expect(toggle).not.toBeChecked());
});

test('without a usable GPU the toggle is disabled and the reason shows', async () => {
  const services = createFakeServices();
  services.engine.getInfo = async () => ({
    version: 'test',
    gpuUnavailableReason: 'This chip has no supported GPU.',
  });
  await openModels({ models: [buildModel()] }, services);
  expect(screen.getByRole('switch', { checked: false })).toBeDisabled();
  expect(screen.getByText(/no supported GPU/)).toBeOnTheScreen();
});

test('deletion names only the plans that use the model', async () => {
  const model = buildModel();
  const plans = [
    buildPlan({ name: 'Support reply', targetIds: [model.id] }),
    buildPlan({ name: 'Long summary' }),
  ];
  await openModels({ models: [model], plans });
  await requestDeletion('Aster 1B');
  expect(
    await screen.findByText(/removed from the plan “Support reply”\.$/),
  ).toBeOnTheScreen();
});

test('a confirmed deletion removes the row and the file', async () => {
  const services = createFakeServices();
  await openModels({ models: [buildModel()] }, services);
  await requestDeletion('Aster 1B');
  await pressButton('Delete');
  await screen.findByText('No models yet');
  await waitFor(() => expect(services.files.listPaths()).toEqual([]));
});

test('Retry continues a paused download', async () => {
  const services = createFakeServices();
  services.files.serveFile(FILE_URL, buildGgufBytes());
  await openModels({ models: [INTERRUPTED_DOWNLOAD] }, services);
  await screen.findByText(/^Paused/);
  await pressButton('Retry Aster 1B');
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test.each([
  ['Retry', 'a download', { source: 'url', progress: 0 }],
  ['Retry', 'an import with a complete copy', { source: 'local', progress: 1 }],
  ['Remove', 'an import without a copy', { source: 'local', progress: 0 }],
] as const)('a failed row offers %s for %s', async (label, _, overrides) => {
  await openModels({ models: [buildModel({ state: 'failed', ...overrides })] });
  expect(
    screen.getByRole('button', { name: `${label} Aster 1B` }),
  ).toBeOnTheScreen();
});

test('Cancel removes a download after a confirmation', async () => {
  await openModels({ models: [INTERRUPTED_DOWNLOAD] });
  await pressButton('Cancel Aster 1B');
  await pressButton('Stop and delete');
  expect(await screen.findByText('No models yet')).toBeOnTheScreen();
});

test('a model cannot be deleted while a cancelled run is still loading it', async () => {
  const services = createFakeServices();
  const model = buildModel();
  let failLoad: ((error: Error) => void) | undefined;
  services.engine.load = () => new Promise((_, reject) => (failLoad = reject));
  const plans = [buildPlan({ targetIds: [model.id] })];
  await openModels({ models: [model], plans }, services);
  await pressButton('Back');
  await pressButton('Run Support reply');
  await waitFor(() => expect(failLoad).toBeDefined());
  await pressButton('Cancel');
  await pressButton('Leave this screen');
  await pressButton('Manage models');

  await requestDeletion('Aster 1B');

  expect(await screen.findByText('This model is in use')).toBeOnTheScreen();
  // Ends the run, which stops its sampling timer.
  failLoad?.(new Error('Load ended by the test'));
  await waitFor(() => expect(services.screenLock.isAwake).toBe(false));
});
