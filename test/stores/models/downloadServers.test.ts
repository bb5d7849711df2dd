import { gzipSync } from 'node:zlib';
import { buildGgufBytes } from '../../support/ggufBytes';
import {
  IMMEDIATE_RETRY_TIMING,
  launchModelsStore,
} from '../../support/transfers/launchModelsStore';
import {
  createReply,
  hashBytes,
  interruptAt,
  serveRanges,
  type Responder,
} from '../../support/transfers/modelServer';
import { PLATFORMS } from '../../support/transfers/platformFileLibraries';
import {
  createTransferFixture,
  FORTY_PERCENT_OFFSET,
  MODEL_BYTES,
  type TransferFixture,
} from '../../support/transfers/transferFixture';

const serveModel = serveRanges(MODEL_BYTES);
const ignoreRange: Responder = () => createReply(200, MODEL_BYTES);

function replaceContentRange(pattern: RegExp, replacement: string): Responder {
  return request => {
    const reply = serveModel(request);
    const contentRange = reply.headers['Content-Range'];
    if (typeof contentRange === 'string') {
      reply.headers['Content-Range'] = contentRange.replace(
        pattern,
        replacement,
      );
    }
    return reply;
  };
}

const REDIRECTS: Record<string, string | undefined> = {
  '/model.gguf': 'renamed/model.gguf',
  '/renamed/model.gguf': '/cdn/blob?signature=1',
};

const WORKING_SERVERS: Record<string, Responder> = {
  'supports ranges': serveModel,
  'ignores Range': ignoreRange,
  'answers a range with 200 and Content-Range': request => ({
    ...serveModel(request),
    status: 200,
  }),
  'sends no Content-Length': () => ({
    status: 200,
    headers: {},
    body: MODEL_BYTES,
  }),
  'stops honoring Range after the first chunk': request =>
    request.offset === 0 && request.range
      ? serveModel(request)
      : ignoreRange(request),
  'sends less than the requested range': request =>
    serveModel({
      ...request,
      range: `bytes=${request.offset}-${request.offset + 99_999}`,
    }),
  'omits the total from Content-Range': replaceContentRange(/\d+$/, '*'),
  'labels a range with the wrong start': replaceContentRange(/ \d+-/, ' 7-'),
  'refuses every range with 416': request =>
    request.range ? createReply(416) : serveModel(request),
  'compresses the body': () =>
    createReply(200, gzipSync(MODEL_BYTES), { 'Content-Encoding': 'gzip' }),
  'labels the model as HTML': () =>
    createReply(200, MODEL_BYTES, { 'Content-Type': 'text/html' }),
  'sends another ETag for each range': request => {
    const reply = serveModel(request);
    return {
      ...reply,
      headers: { ...reply.headers, ETag: `"node-${request.offset}"` },
    };
  },
  'redirects twice, relatively': request => {
    const Location = REDIRECTS[request.path];
    return Location ? createReply(302, '', { Location }) : serveModel(request);
  },
};

describe.each(PLATFORMS)('%s', platform => {
  let fixture: TransferFixture;
  beforeEach(async () => {
    fixture = await createTransferFixture(platform);
  });
  afterEach(() => fixture.dispose());

  it.each(Object.entries(WORKING_SERVERS))(
    'downloads an identical file from a server that %s',
    async (_name, respond) => {
      fixture.server.respond = respond;

      await fixture.expectOnlyReadyFile(await fixture.download());
    },
  );

  it('resumes, not from the start, after the connection drops at 40%', async () => {
    fixture.server.respond = interruptAt(
      serveModel,
      FORTY_PERCENT_OFFSET,
      'drop',
      1,
    );

    await fixture.expectOnlyReadyFile(await fixture.download());
    expect(
      fixture.server.requests.filter(({ offset }) => offset === 0),
    ).toHaveLength(1);
  });

  it('deletes what the OS keeps of a dropped response', async () => {
    fixture.server.respond = interruptAt(
      serveModel,
      FORTY_PERCENT_OFFSET,
      'drop',
      1,
    );

    await fixture.download();

    expect(fixture.listSystemFiles()).toEqual([]);
  });

  it('starts again after a server without ranges drops the connection', async () => {
    fixture.server.respond = interruptAt(
      ignoreRange,
      FORTY_PERCENT_OFFSET,
      'drop',
      1,
    );

    await fixture.expectOnlyReadyFile(await fixture.download());
  });

  it('recovers from a stalled body', async () => {
    fixture.server.respond = interruptAt(
      serveModel,
      FORTY_PERCENT_OFFSET,
      'stall',
      1,
    );
    const app = await launchModelsStore(fixture.services, {
      ...IMMEDIATE_RETRY_TIMING,
      stallTimeoutMs: 1000,
    });

    await fixture.expectOnlyReadyFile(await fixture.download({}, app));
  });

  it('recovers from one 503', async () => {
    fixture.server.respond = request =>
      fixture.server.requests.length === 2
        ? createReply(503)
        : serveModel(request);

    await fixture.expectOnlyReadyFile(await fixture.download());
  });

  it.each([
    ['the same size', MODEL_BYTES.length],
    ['a larger size', 1_200_000],
    ['a size below the offset', 100_000],
  ])(
    'downloads the new version when the file changes between chunks to %s',
    async (_name, sizeBytes) => {
      const newBytes = buildGgufBytes({ seed: 'new', sizeBytes });
      const serveNewModel = serveRanges(newBytes);
      fixture.server.respond = request =>
        (fixture.server.requests.length === 1 ? serveModel : serveNewModel)(
          request,
        );

      await fixture.expectOnlyReadyFile(await fixture.download(), newBytes);
    },
  );

  it('does not restart for differing ETags when the hub lists a hash', async () => {
    fixture.server.respond = request => {
      const reply = serveModel(request);
      return {
        ...reply,
        headers: { ...reply.headers, ETag: `"node-${request.offset}"` },
      };
    };
    const sha256 = hashBytes(MODEL_BYTES).toUpperCase();

    await fixture.expectOnlyReadyFile(
      await fixture.download({ sha256, sizeBytes: MODEL_BYTES.length }),
    );
    expect(
      fixture.server.requests.filter(({ offset }) => offset === 0),
    ).toHaveLength(1);
  });

  it.each([
    'my model.gguf',
    '100%.gguf',
    'a+b%2F.gguf',
    '模型-модель.gguf',
    '../../escape.gguf',
    'MODEL.GGUF',
  ])(
    'keeps the file named "%s" inside the models directory',
    async fileName => {
      const url = `${fixture.server.origin}/${encodeURIComponent(fileName)}`;

      const model = await fixture.download({ url, fileName });

      expect(model).toMatchObject({ fileName, localPath: `${model.id}.gguf` });
      await fixture.expectOnlyReadyFile(model);
    },
  );
});
