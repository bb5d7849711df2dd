import { getModelPath } from '../../../src/models/modelPaths';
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

let services: FakeServices;
let app: ModelsApp;

async function startImport(): Promise<void> {
  app = await launchModelsStore(services);
  await app.actions.importFiles(
    services.filePicker.selectFiles([
      { name: 'model.gguf', bytes: buildGgufBytes() },
    ]),
  );
}

beforeEach(() => {
  services = createFakeServices();
});

describe('after a crash in validation', () => {
  beforeEach(async () => {
    const { validateModel } = services.inspector;
    const crash = jest.fn(() => new Promise<void>(() => {}));
    services.inspector.validateModel = crash;
    await startImport();
    await waitUntil(() => crash.mock.calls.length > 0);
    services.inspector.validateModel = validateModel;
    app = await launchModelsStore(services);
  });

  it('fails the model without trying the file again', () => {
    expect(app.getModel()).toMatchObject({
      state: 'failed',
      errorMessage: 'The app closed while checking this file',
    });
    expect(app.getActivity()).toBeUndefined();
    expect(services.inspector.validatedPaths).toEqual([]);
  });

  it('records that the file is complete', () => {
    expect(app.getModel().progress).toBe(1);
  });

  it('validates the file again on Retry', async () => {
    await app.actions.retryModel(app.getModel().id);
    await app.waitUntilIdle();

    expect(app.getModel().state).toBe('ready');
  });
});

describe('with a Ready model', () => {
  let modelId: string;
  let modelPath: string;

  beforeEach(async () => {
    await startImport();
    await app.waitUntilIdle();
    modelId = app.getModel().id;
    modelPath = getModelPath(services.files, app.getModel());
  });

  it('fails it at launch when its file is gone', async () => {
    await services.files.deletePath(modelPath);

    expect((await launchModelsStore(services)).getModel()).toMatchObject({
      state: 'failed',
      errorMessage: 'The model file is missing',
    });
  });

  it('fails it when a run finds its file gone', async () => {
    await app.actions.markFileMissing(modelId);

    expect(await app.repositories.models.listItems()).toMatchObject([
      { state: 'failed' },
    ]);
  });

  it('fails it, and keeps its file, when the engine refuses the file in a run', async () => {
    await app.actions.markFileInvalid(modelId, 'A tensor is missing.');

    expect((await launchModelsStore(services)).getModel()).toMatchObject({
      state: 'failed',
      errorMessage: 'The file cannot be loaded',
      errorDetail: 'A tensor is missing.',
    });
    expect(services.files.listPaths()).toEqual([modelPath]);
  });

  it('deletes leftover files at launch and nothing else', async () => {
    const keptPaths = [modelPath, '/caches/exports/run.csv', '/tmp/other.tmp'];
    const leftoverPaths = [
      '/documents/models/orphan.gguf',
      `${modelPath}.part`,
      `${modelPath}.part.chunk`,
      '/caches/6F9619FF-8B86-4011-B42D-00C04FC964FF/copy.gguf',
      '/tmp/CFNetworkDownload_a1B2c3.tmp',
      '/tmp/app.inferometer-Inbox/model.gguf',
    ];
    [...keptPaths, ...leftoverPaths].forEach(path =>
      services.files.writeFile(path, 'bytes'),
    );

    await launchModelsStore(services);

    expect(services.files.listPaths()).toEqual(keptPaths);
  });

  it('keeps its file when its record cannot be read', async () => {
    const keys = [...services.storage.entries.keys()].filter(key =>
      key.includes(modelId),
    );
    keys.forEach(key => services.storage.entries.set(key, '{}'));

    const { store } = await launchModelsStore(services);

    expect(store.getState().models).toEqual([]);
    expect(services.files.listPaths()).toEqual([modelPath]);
  });

  it('restores the last non-zero GPU layer count', async () => {
    await app.actions.updateModel(modelId, { gpuLayers: 24 });
    await app.actions.setGpuEnabled(modelId, false);
    expect(app.getModel().gpuLayers).toBe(0);

    await app.actions.setGpuEnabled(modelId, true);

    expect(app.getModel().gpuLayers).toBe(24);
  });

  it('stores both of two simultaneous changes', async () => {
    await Promise.all([
      app.actions.updateModel(modelId, { displayName: 'Renamed' }),
      app.actions.updateModel(modelId, { contextLength: 4096 }),
    ]);

    expect(await app.repositories.models.listItems()).toMatchObject([
      { displayName: 'Renamed', contextLength: 4096 },
    ]);
  });

  it('rejects a change that cannot be stored and keeps the old value', async () => {
    services.storage.setMany = () =>
      Promise.reject(new Error('database is locked'));

    await expect(
      app.actions.updateModel(modelId, { displayName: 'Renamed' }),
    ).rejects.toThrow(
      'The model list could not be saved. Check that the device has free storage',
    );
    expect(app.getModel().displayName).toBe('model');
  });

  it('keeps the file when the record cannot be deleted', async () => {
    services.storage.removeMany = () =>
      Promise.reject(new Error('database is locked'));

    await expect(app.actions.deleteModel(modelId)).rejects.toThrow(
      'could not be saved',
    );
    expect(services.files.listPaths()).toEqual([modelPath]);
  });

  it('does not store it again for a change that follows its deletion', async () => {
    await Promise.all([
      app.actions.deleteModel(modelId),
      app.actions.updateModel(modelId, { displayName: 'Renamed' }),
    ]);

    expect(await app.repositories.models.listIds()).toEqual([]);
  });
});
