import { EngineError } from '../../../src/types/services/engine';
import { launchModelsStore } from '../../support/transfers/launchModelsStore';
import {
  createReply,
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
const WEB_PAGE = createReply(200, '<!DOCTYPE html><title>Sign in</title>', {
  'Content-Type': 'text/html',
});

describe.each(PLATFORMS)('%s', platform => {
  let fixture: TransferFixture;
  beforeEach(async () => {
    fixture = await createTransferFixture(platform);
  });
  afterEach(() => fixture.dispose());

  async function expectOutcome(
    state: string,
    errorMessage: string,
    detailPart: string,
  ) {
    const expected = {
      state,
      errorMessage,
      errorDetail: expect.stringContaining(detailPart),
    };
    expect(fixture.app.getModel()).toMatchObject(expected);
    expect(await fixture.app.repositories.models.listItems()).toMatchObject([
      expected,
    ]);
    await fixture.expectFiles([]);
  }

  async function expectPause(messagePart: string) {
    expect(fixture.app.getActivity()).toMatchObject({
      phase: 'paused',
      message: expect.stringContaining(messagePart),
      resumesAutomatically: false,
    });
    await fixture.expectFiles([`${fixture.app.getModel().localPath}.part`]);
  }

  it.each([
    [401, 'This file is private or gated (HTTP 401)', 'use Import'],
    [403, 'This file is private or gated (HTTP 403)', 'local URL'],
    [404, 'File not found (HTTP 404)', 'Check the link'],
    [416, 'The server refused the download (HTTP 416)', 'GGUF file'],
    [429, 'Too many requests (HTTP 429)', 'Wait 2 min'],
    [503, 'The server is unavailable (HTTP 503)', 'Wait 2 min'],
  ])('explains status %i', async (status, errorMessage, detailPart) => {
    fixture.server.respond = () =>
      createReply(status, '', { 'Retry-After': 120 });

    await fixture.download();

    await expectOutcome('failed', errorMessage, detailPart);
  });

  it('lists an HTML page with status 200 as unsupported', async () => {
    fixture.server.respond = () => WEB_PAGE;

    await fixture.download();

    await expectOutcome('unsupported', 'Format not supported', 'web page');
  });

  it('lists an empty response as unsupported', async () => {
    fixture.server.respond = () => createReply(200);

    await fixture.download();

    await expectOutcome('unsupported', 'Format not supported', 'empty');
  });

  it('refuses another format after one request', async () => {
    fixture.server.respond = serveRanges(Buffer.alloc(1_000_000, 'PK'));

    await fixture.download();

    await expectOutcome('unsupported', 'Format not supported', 'Only GGUF');
    expect(fixture.server.requests).toHaveLength(1);
  });

  it('fails a valid header with a short body', async () => {
    fixture.server.respond = serveRanges(
      MODEL_BYTES.subarray(0, FORTY_PERCENT_OFFSET),
    );
    fixture.services.inspector.validationError = new EngineError(
      'invalidFile',
      'data is not within the file bounds',
    );

    await fixture.download();

    await expectOutcome('failed', 'The file is damaged', 'incomplete');
  });

  it('fails a size that differs from the listing', async () => {
    await fixture.download({ sizeBytes: 2_000_000 });

    await expectOutcome(
      'failed',
      'The file has the wrong size',
      '2,000,000 bytes, but the file has 1,000,000',
    );
  });

  it('fails a wrong hash without showing the file to the engine', async () => {
    await fixture.download({ sha256: 'f'.repeat(64) });

    await expectOutcome('failed', 'The file is damaged', 'SHA-256');
    expect(fixture.services.inspector.validatedPaths).toEqual([]);
  });

  it('fails a server that sends the wrong part even without a range', async () => {
    fixture.server.respond = () =>
      serveModel({ path: '', range: 'bytes=7-99', offset: 7 });

    await fixture.download();

    await expectOutcome(
      'failed',
      'The server’s answer cannot be used',
      'only a part',
    );
  });

  it('fails when the first response shows that less than 1 GB would remain', async () => {
    fixture.disk.freeBytes = 1_000_100_000;

    await fixture.download();

    await expectOutcome(
      'failed',
      'Not enough storage',
      'This needs 738 kB and 1.0 GB is free',
    );
  });

  it('stops a server without ranges before the body when less than 1 GB would remain', async () => {
    fixture.server.respond = () => ({
      ...createReply(200, MODEL_BYTES, { 'Content-Length': 70e9 }),
      interruption: { byteCount: 1000, kind: 'stall' },
    });

    await fixture.download();

    await expectOutcome(
      'failed',
      'Not enough storage',
      'This needs 70 GB and 64 GB is free',
    );
  });

  it('pauses when the free storage falls below 1 GB during the download', async () => {
    fixture.server.respond = request => {
      fixture.disk.freeBytes = request.offset > 0 ? 0.4e9 : 64e9;
      return serveModel(request);
    };

    await fixture.download();

    await expectPause('400 MB');
  });

  it('pauses when the disk is full', async () => {
    fixture.services.files.appendFile = () =>
      Promise.reject(
        Object.assign(new Error('write failed'), { code: 'ENOSPC' }),
      );

    await fixture.download();

    await expectPause('The storage is full');
  });

  it('pauses when the connection keeps dropping', async () => {
    fixture.server.respond = interruptAt(
      serveModel,
      FORTY_PERCENT_OFFSET,
      'drop',
    );

    await fixture.download();

    await expectPause('The connection failed');
  });

  it('keeps the bytes so far when a web page answers a later range', async () => {
    fixture.server.respond = request =>
      request.offset > 0 ? WEB_PAGE : serveModel(request);

    await fixture.download();

    await expectPause('The server sent a web page');
  });

  it('explains a body that keeps stalling', async () => {
    fixture.server.respond = interruptAt(serveModel, 1000, 'stall');
    const app = await launchModelsStore(fixture.services, {
      stallTimeoutMs: 100,
      retryDelaysMs: [0],
    });

    const model = await fixture.download({}, app);

    expect(model).toMatchObject({
      state: 'failed',
      errorMessage: 'The server stopped responding',
    });
    await fixture.expectFiles([]);
  });

  it('keeps the URL’s credentials and query out of the message', async () => {
    const url = `${fixture.server.origin.replace('//', '//user:secret@')}/model.gguf?token=secret`;
    fixture.services.files.downloadToFile = () =>
      Promise.reject(new Error(`unexpected end of stream on ${url}`));

    const { errorMessage, errorDetail } = await fixture.download({ url });

    expect(errorMessage).toBe('The connection failed');
    expect(errorDetail).not.toContain('secret');
  });
});

it('stops another format from a server without ranges before its end on Android', async () => {
  const fixture = await createTransferFixture('android');
  fixture.server.respond = () => ({
    ...createReply(200, Buffer.alloc(8_000_000, 'PK')),
    interruption: { byteCount: 7_000_000, kind: 'stall' },
  });

  const model = await fixture.download().finally(fixture.dispose);

  expect(model.state).toBe('unsupported');
});
