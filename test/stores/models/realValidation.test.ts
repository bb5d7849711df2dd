import { createHostLlama } from '../../../dev/inference/createHostLlama';
import { buildModelBytes } from '../../../dev/models/buildModelBytes';
import type { ModelOptions } from '../../../dev/models/modelOptions';
import { createLlamaServices } from '../../../src/services/llama/createLlamaServices';
import { launchModelsStore } from '../../support/transfers/launchModelsStore';
import { serveRanges } from '../../support/transfers/modelServer';
import {
  createTransferFixture,
  type TransferFixture,
} from '../../support/transfers/transferFixture';

const host = createHostLlama();
const { inspector } = createLlamaServices(host.library, {
  osName: process.platform,
  sampleResources: host.sampleResources,
});
let fixture: TransferFixture;

beforeEach(async () => {
  fixture = await createTransferFixture('android');
});
afterEach(() => fixture.dispose());
afterAll(() => host.close());

async function downloadGeneratedModel(options: Partial<ModelOptions>) {
  fixture.server.respond = serveRanges(buildModelBytes(options));
  return fixture.download(
    {},
    await launchModelsStore({ ...fixture.services, inspector }),
  );
}

it('reads the facts of a model that llama.cpp accepts', async () => {
  const embeddingParameters = 2 * 1024 * 128 + 128;
  const layerParameters = 128 * (2 + 2 * 128 + 2 * 64 + 3 * 384);

  expect(await downloadGeneratedModel({ size: 'tiny' })).toMatchObject({
    state: 'ready',
    quantization: 'Q8_0',
    metadata: {
      architecture: 'llama',
      parameterCount: embeddingParameters + 8 * layerParameters,
      layerCount: 8,
      kvCache: { contextValuesPerToken: 8 * 2 * (32 + 32) },
      hasChatTemplate: true,
    },
  });
});

it.each<[Partial<ModelOptions>, string, string]>([
  [{ defect: 'truncatedHeader' }, 'failed', 'damaged or incomplete'],
  [{ defect: 'truncatedData' }, 'failed', 'ends before its last weights'],
  [{ architecture: 'novel' }, 'unsupported', '“novel” architecture'],
  [{ architecture: 'clip' }, 'unsupported', 'vision projector'],
  [{ architecture: 'bert' }, 'unsupported', 'embedding model'],
])('refuses the model %j', async (options, state, detailPart) => {
  expect(await downloadGeneratedModel(options)).toMatchObject({
    state,
    errorDetail: expect.stringContaining(detailPart),
  });
  await fixture.expectFiles([]);
});
