import { INITIAL_CHUNK_BYTES } from '../../../src/models/download/chunkSize';
import { buildGgufBytes } from '../../support/ggufBytes';
import {
  launchModelsStore,
  waitUntil,
} from '../../support/transfers/launchModelsStore';
import {
  createReply,
  hashBytes,
  interruptAt,
  serveRanges,
} from '../../support/transfers/modelServer';
import { PLATFORMS } from '../../support/transfers/platformFileLibraries';
import {
  createTransferFixture,
  FORTY_PERCENT_OFFSET,
  MODEL_BYTES,
  type TransferFixture,
} from '../../support/transfers/transferFixture';

const serveModel = serveRanges(MODEL_BYTES);

describe.each(PLATFORMS)('%s', platform => {
  let fixture: TransferFixture;
  beforeEach(async () => {
    fixture = await createTransferFixture(platform);
  });
  afterEach(() => fixture.dispose());

  /** Resolves with the download held at 40%; the server answers later requests in full. */
  async function startStalledDownload(): Promise<string> {
    const serveOtherModel = serveRanges(buildGgufBytes({ seed: 'other' }));
    const serveStalledModel = interruptAt(
      serveModel,
      FORTY_PERCENT_OFFSET,
      'stall',
      1,
    );
    fixture.server.respond = request =>
      (request.path === '/other.gguf' ? serveOtherModel : serveStalledModel)(
        request,
      );
    await fixture.app.actions.addDownload(fixture.createSource());
    await waitUntil(() => fixture.server.stallCount === 1);
    return fixture.app.getModel().id;
  }

  function addOtherDownload() {
    return fixture.app.actions.addDownload(
      fixture.createSource({ url: `${fixture.server.origin}/other.gguf` }),
    );
  }

  async function pauseByGoingOffline(): Promise<string> {
    const modelId = await startStalledDownload();
    fixture.services.network.setConnected(false);
    await fixture.app.waitUntilIdle();
    fixture.services.network.setConnected(true);
    return modelId;
  }

  function countRequestsFromStart(): number {
    return fixture.server.requests.filter(({ offset }) => offset === 0).length;
  }

  it('pauses when the device goes offline', async () => {
    await pauseByGoingOffline();

    expect(fixture.app.getModel().state).toBe('downloading');
    expect(fixture.app.getActivity()).toMatchObject({
      phase: 'paused',
      message: expect.stringContaining('offline'),
      resumesAutomatically: false,
    });
  });

  it('continues a paused download on Retry, once for a double tap', async () => {
    const modelId = await pauseByGoingOffline();

    await Promise.all([
      fixture.app.actions.retryModel(modelId),
      fixture.app.actions.retryModel(modelId),
    ]);
    await fixture.app.waitUntilIdle();

    await fixture.expectOnlyReadyFile(fixture.app.getModel());
    expect(countRequestsFromStart()).toBe(1);
  });

  it('finds the download paused at its offset after a relaunch', async () => {
    await pauseByGoingOffline();

    const app = await launchModelsStore(fixture.services);

    expect(app.getActivity()).toMatchObject({
      phase: 'paused',
      receivedBytes: INITIAL_CHUNK_BYTES,
      totalBytes: MODEL_BYTES.length,
    });
    expect(fixture.listSystemFiles()).toEqual([]);
  });

  it('starts again when the file changed while the app was closed', async () => {
    const modelId = await pauseByGoingOffline();
    const newBytes = buildGgufBytes({
      seed: 'new',
      sizeBytes: MODEL_BYTES.length,
    });
    fixture.server.respond = serveRanges(newBytes);
    const app = await launchModelsStore(fixture.services);

    await app.actions.retryModel(modelId);
    await app.waitUntilIdle();

    await fixture.expectOnlyReadyFile(app.getModel(), newBytes);
  });

  it('downloads a failed model again on Retry', async () => {
    fixture.server.respond = () => createReply(404);
    const { id } = await fixture.download();
    fixture.server.respond = serveModel;

    await fixture.app.actions.retryModel(id);
    await fixture.app.waitUntilIdle();

    expect(fixture.app.getModel().errorMessage).toBeNull();
    await fixture.expectOnlyReadyFile(fixture.app.getModel());
  });

  it('pauses for a run and continues after it', async () => {
    await startStalledDownload();

    await fixture.app.actions.suspendTransfers();
    expect(fixture.app.getActivity()).toMatchObject({
      phase: 'paused',
      resumesAutomatically: true,
    });
    fixture.app.actions.resumeTransfers();
    await waitUntil(() => fixture.app.getModel().state === 'ready');

    await fixture.expectOnlyReadyFile(fixture.app.getModel());
    expect(countRequestsFromStart()).toBe(1);
  });

  it('keeps the screen awake only while it downloads', async () => {
    await startStalledDownload();
    expect(fixture.services.screenLock.isAwake).toBe(true);

    await fixture.app.actions.suspendTransfers();

    expect(fixture.services.screenLock.isAwake).toBe(false);
  });

  it('leaves no record or file when deleted during the download', async () => {
    const modelId = await startStalledDownload();

    await fixture.app.actions.deleteModel(modelId);

    expect(fixture.app.store.getState()).toMatchObject({
      models: [],
      activityByModelId: {},
    });
    expect(await fixture.app.repositories.models.listIds()).toEqual([]);
    await fixture.expectFiles([]);
  });

  it('queues a second download until the first has ended', async () => {
    const modelId = await startStalledDownload();
    await addOtherDownload();
    expect(fixture.app.getActivity(1)).toEqual({ phase: 'queued' });

    await fixture.app.actions.deleteModel(modelId);
    await fixture.app.waitUntilIdle();

    expect(fixture.app.getModel().state).toBe('ready');
  });

  it('deletes running and queued downloads while transfers are suspended', async () => {
    await startStalledDownload();
    await addOtherDownload();

    await fixture.app.actions.suspendTransfers();
    await fixture.app.actions.deleteAllModels();
    fixture.app.actions.resumeTransfers();

    expect(await fixture.app.repositories.models.listIds()).toEqual([]);
    await fixture.expectFiles([]);
  });

  it('refuses a URL that is already downloading', async () => {
    await pauseByGoingOffline();

    expect(
      await fixture.app.actions.addDownload(fixture.createSource()),
    ).toEqual({
      status: 'refused',
      message: expect.stringContaining('already added as “model”'),
    });
  });

  it('refuses a listed hash that a Ready model has', async () => {
    await fixture.download();

    const outcome = await fixture.app.actions.addDownload(
      fixture.createSource({ sha256: hashBytes(MODEL_BYTES) }),
    );

    expect(outcome).toEqual({
      status: 'refused',
      message: expect.stringContaining('already added as “model”'),
    });
  });

  it('stores no record when offline', async () => {
    fixture.services.network.setConnected(false);

    const outcome = await fixture.app.actions.addDownload(
      fixture.createSource(),
    );

    expect(outcome).toEqual({
      status: 'refused',
      message: expect.stringContaining('offline'),
    });
    expect(await fixture.app.repositories.models.listIds()).toEqual([]);
  });

  it('refuses a listed size that would leave less than 1 GB, with both numbers', async () => {
    fixture.disk.freeBytes = 4.5e9;

    expect(
      await fixture.app.actions.addDownload(
        fixture.createSource({ sizeBytes: 4e9 }),
      ),
    ).toEqual({
      status: 'refused',
      message:
        'Not enough storage. This needs 4.0 GB and 4.5 GB is free, but 1 GB must stay free. Free up at least 500 MB.',
    });
  });
});
