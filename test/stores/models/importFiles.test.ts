import { getModelPath } from '../../../src/models/modelPaths';
import { EngineError } from '../../../src/types/services/engine';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import { buildGgufBytes } from '../../support/ggufBytes';
import {
  launchModelsStore,
  waitUntil,
  type ModelsApp,
} from '../../support/transfers/launchModelsStore';
import { hashBytes } from '../../support/transfers/modelServer';

const MODEL_BYTES = buildGgufBytes();

let services: FakeServices;
let app: ModelsApp;

beforeEach(async () => {
  services = createFakeServices();
  app = await launchModelsStore(services);
});

function pickFile(
  name = 'model.gguf',
  bytes: Uint8Array | string = MODEL_BYTES,
) {
  return services.filePicker.selectFiles([{ name, bytes }]);
}

async function importFile(name?: string, bytes?: Uint8Array | string) {
  await app.actions.importFiles(pickFile(name, bytes));
  await app.waitUntilIdle();
  return app.getModel(app.store.getState().models.length - 1);
}

/** Holds the next copy until the returned function is called. */
function holdCopy(): () => void {
  const { copyToCache } = services.filePicker;
  let releaseCopy = () => {};
  const release = new Promise<void>(resolve => {
    releaseCopy = resolve;
  });
  services.filePicker.copyToCache = (file, fileName) =>
    release.then(() => copyToCache(file, fileName));
  return releaseCopy;
}

async function startHeldImport(): Promise<() => void> {
  const releaseCopy = holdCopy();
  await app.actions.importFiles(pickFile());
  await waitUntil(() => app.getActivity()?.phase === 'copying');
  return releaseCopy;
}

it('stores a Ready model with the facts of its file', async () => {
  const model = await importFile('Tiny Llama.Q4_0.gguf');

  expect(model).toMatchObject({
    state: 'ready',
    source: 'local',
    displayName: 'Tiny Llama.Q4_0',
    quantization: 'Q8_0',
    sizeBytes: MODEL_BYTES.length,
    sha256: hashBytes(MODEL_BYTES),
    metadata: { architecture: 'llama', parameterCount: 32 * 16 + 32 },
  });
  expect(await app.repositories.models.listItems()).toEqual([model]);
  expect(services.files.listPaths()).toEqual([
    getModelPath(services.files, model),
  ]);
});

it('takes the quantization from the name when the metadata has none', async () => {
  delete services.inspector.metadata['general.file_type'];

  expect((await importFile('model.q4_k_m.gguf')).quantization).toBe('Q4_K_M');
});

it('tracks the source and the outcome', async () => {
  await importFile();

  expect(app.tracker.track.mock.calls).toEqual([
    ['model_added', { source: 'local', state: 'ready' }],
  ]);
});

it('shows a row for each file before any copy has ended', async () => {
  holdCopy();

  await app.actions.importFiles([...pickFile('a.gguf'), ...pickFile('b.gguf')]);

  expect(app.store.getState().models).toMatchObject([
    { state: 'pending' },
    { state: 'pending' },
  ]);
});

it('imports the other files when one is unsupported', async () => {
  await app.actions.importFiles([
    ...pickFile('notes.bin', 'text'),
    ...pickFile(),
  ]);
  await app.waitUntilIdle();

  expect(app.store.getState().models).toMatchObject([
    { state: 'unsupported' },
    { state: 'ready' },
  ]);
});

it.each(['model', 'model.bin', 'MODEL.GGUF', '../../model.gguf'])(
  'lets the header decide for the name %s',
  async name => {
    const model = await importFile(name);

    expect(services.files.listPaths()).toEqual([
      `/documents/models/${model.id}.gguf`,
    ]);
  },
);

it('keeps no bytes of an unsupported file', async () => {
  const model = await importFile('notes.gguf', 'plain text');

  expect(model).toMatchObject({
    state: 'unsupported',
    errorMessage: 'Format not supported',
  });
  expect(services.files.listPaths()).toEqual([]);
});

it('lists an empty file as unsupported although Android cannot copy it', async () => {
  services.filePicker.copyToCache = () =>
    Promise.reject(new Error('No data was copied'));

  expect(await importFile('empty.gguf', '')).toMatchObject({
    state: 'unsupported',
    errorDetail: 'The file is empty.',
  });
});

it('lists a file without tensors as unsupported', async () => {
  const model = await importFile(
    'vocab.gguf',
    buildGgufBytes({ tensorShapes: [] }),
  );

  expect(model).toMatchObject({
    state: 'unsupported',
    errorDetail: 'This file has no model weights.',
  });
});

it.each([
  [
    "unknown model architecture: 'novel'",
    'unsupported',
    '“novel” architecture',
  ],
  ['data is not within the file bounds', 'failed', 'incomplete'],
  ['failed to read key-value pairs', 'failed', 'damaged'],
])('explains the engine’s refusal "%s"', async (log, state, detailPart) => {
  services.inspector.validationError = new EngineError('invalidFile', log);

  expect(await importFile()).toMatchObject({
    state,
    errorDetail: expect.stringContaining(detailPart),
  });
  expect(services.files.listPaths()).toEqual([]);
});

it('names the model that already has the file', async () => {
  const original = await importFile('first.gguf');

  const duplicate = await importFile('second.gguf');

  expect(duplicate).toMatchObject({
    state: 'failed',
    errorDetail: 'This file was already added as “first”.',
  });
  expect(services.files.listPaths()).toEqual([
    getModelPath(services.files, original),
  ]);
});

it('deletes the partial copy after a failed copy', async () => {
  const { copyToCache } = services.filePicker;
  services.filePicker.copyToCache = async (file, fileName) => {
    await copyToCache(file, fileName);
    throw new Error('Input/output error');
  };

  expect(await importFile()).toMatchObject({
    state: 'failed',
    errorMessage: 'The file could not be copied',
  });
  expect(services.files.listPaths()).toEqual([]);
});

it('applies the 1 GB rule to the sum of the picked files', async () => {
  services.files.freeBytes = 1e9 + MODEL_BYTES.length;

  const outcomes = await app.actions.importFiles([
    ...pickFile('a.gguf'),
    ...pickFile('b.gguf'),
  ]);

  expect(outcomes).toMatchObject([
    { status: 'added' },
    {
      status: 'refused',
      message: expect.stringContaining('Not enough storage'),
    },
  ]);
});

it('applies the 1 GB rule after the copy, when the true size is known', async () => {
  const { copyToCache } = services.filePicker;
  services.filePicker.copyToCache = (file, fileName) => {
    services.files.freeBytes = 0.5e9;
    return copyToCache(file, fileName);
  };

  expect(await importFile()).toMatchObject({
    state: 'failed',
    errorMessage: 'Not enough storage',
  });
  expect(services.files.listPaths()).toEqual([]);
});

it('refuses the file when its record cannot be stored', async () => {
  services.storage.setMany = () =>
    Promise.reject(new Error('database is locked'));

  expect(await app.actions.importFiles(pickFile())).toEqual([
    {
      status: 'refused',
      message: expect.stringContaining('The model list could not be saved'),
    },
  ]);
  expect(app.store.getState().models).toEqual([]);
});

it('leaves no copy when deleted during the copy', async () => {
  const releaseCopy = await startHeldImport();

  const deletion = app.actions.deleteModel(app.getModel().id);
  await waitUntil(() => app.store.getState().models.length === 0);
  releaseCopy();
  await deletion;

  expect(services.files.listPaths()).toEqual([]);
});

it('makes a run wait for the import in progress, and holds the queued one', async () => {
  const releaseCopy = await startHeldImport();
  await app.actions.importFiles(pickFile('queued.gguf'));

  const suspension = app.actions.suspendTransfers();
  releaseCopy();
  await suspension;

  expect(app.store.getState().models).toMatchObject([
    { state: 'ready' },
    { state: 'pending' },
  ]);
});

it('says to import again on Retry when no copy is left', async () => {
  services.inspector.validationError = new EngineError(
    'invalidFile',
    'missing tensor',
  );
  const { id } = await importFile();

  await expect(app.actions.retryModel(id)).rejects.toThrow(
    'import the file again',
  );
  expect(app.getActivity()).toBeUndefined();
});
