import { HubError } from '../../../src/types/services/hub';
import { hashBytes } from '../../support/transfers/modelServer';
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

function downloadHubLink(listedSha256 = hashBytes(MODEL_BYTES)) {
  fixture.services.hub.files = [
    {
      path: 'q4/my model.gguf',
      size: MODEL_BYTES.length,
      sha256: listedSha256,
    },
  ];
  return fixture.download({
    url: `${fixture.server.origin}/owner/name/resolve/main/q4/my%20model.gguf?download=true`,
  });
}

it('accepts a direct link whose file has the hash that the hub lists', async () => {
  await fixture.expectOnlyReadyFile(await downloadHubLink());
});

it('fails a direct link whose file differs from the hash that the hub lists', async () => {
  expect(await downloadHubLink('0'.repeat(64))).toMatchObject({
    state: 'failed',
    errorDetail: expect.stringContaining('SHA-256'),
  });
});

it('does not download a listed file that is already Ready', async () => {
  await fixture.download();
  const requestCount = fixture.server.requests.length;

  expect((await downloadHubLink()).errorMessage).toBe('Duplicate file');
  expect(fixture.server.requests).toHaveLength(requestCount);
});

it('downloads from a server that has such a path but no listing', async () => {
  fixture.services.hub.error = new HubError('notHub');

  await fixture.expectOnlyReadyFile(await downloadHubLink());
});

it('requests no listing for any other link', async () => {
  await fixture.download();

  expect(fixture.services.hub.requestedRepositories).toEqual([]);
});
