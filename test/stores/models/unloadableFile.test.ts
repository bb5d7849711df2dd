import { buildGgufBytes } from '../../support/ggufBytes';
import { launchModelsStore } from '../../support/transfers/launchModelsStore';
import { hashBytes, serveRanges } from '../../support/transfers/modelServer';
import {
  createTransferFixture,
  MODEL_BYTES,
  type TransferFixture,
} from '../../support/transfers/transferFixture';

let fixture: TransferFixture;
beforeEach(async () => {
  fixture = await createTransferFixture('android');
});
afterEach(() => fixture.dispose());

async function importModel(): Promise<void> {
  const { app, services } = fixture;
  await app.actions.importFiles(
    services.filePicker.selectFiles([{ name: 'a.gguf', bytes: MODEL_BYTES }]),
  );
  await app.waitUntilIdle();
}

function failLoad({ actions, getModel } = fixture.app): Promise<void> {
  return actions.markFileInvalid(getModel().id, 'A tensor is missing.');
}

async function retryModel(app = fixture.app): Promise<void> {
  await app.actions.retryModel(app.getModel().id);
  await app.waitUntilIdle();
}

describe('an imported file that failed a load', () => {
  beforeEach(async () => {
    await importModel();
    await failLoad();
  });

  it('stays Failed on Retry, also after a relaunch', async () => {
    const app = await launchModelsStore(fixture.services);

    await expect(retryModel(app)).rejects.toThrow('add a good copy');
    expect(app.getModel().state).toBe('failed');
  });

  it('fails when it is imported a second time', async () => {
    await importModel();

    expect(fixture.app.getModel(1)).toMatchObject({
      state: 'failed',
      errorDetail: expect.stringContaining('already failed to load'),
    });
  });

  it('can be imported again once its model is deleted', async () => {
    await fixture.app.actions.deleteModel(fixture.app.getModel().id);

    await importModel();

    expect(fixture.app.getModel().state).toBe('ready');
  });
});

describe('Retry of a download that failed a load', () => {
  it('fails when the server sends the same bytes', async () => {
    await fixture.download();
    await failLoad();

    await retryModel();

    expect(fixture.app.getModel()).toMatchObject({
      state: 'failed',
      errorDetail: expect.stringContaining('already failed to load'),
    });
  });

  it('makes the model Ready when the server has a new file', async () => {
    await fixture.download();
    await failLoad();
    const newBytes = buildGgufBytes({ sizeBytes: 900_000 });
    fixture.server.respond = serveRanges(newBytes);

    await retryModel();

    await fixture.expectOnlyReadyFile(fixture.app.getModel(), newBytes);
  });

  it('sends no request when the hub listed the hash', async () => {
    await fixture.download({ sha256: hashBytes(MODEL_BYTES) });
    await failLoad();
    const requestCount = fixture.server.requests.length;

    await expect(retryModel()).rejects.toThrow('add a good copy');
    expect(fixture.server.requests).toHaveLength(requestCount);
  });
});
