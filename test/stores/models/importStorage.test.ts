import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import { launchModelsStore } from '../../support/transfers/launchModelsStore';

const INBOX_PATH = '/tmp/app.inferometer-Inbox/my model.gguf';
const INBOX_FILE = {
  uri: `file:///private${encodeURI(INBOX_PATH)}`,
  name: 'my model.gguf',
  sizeBytes: 4e9,
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

it('does not count the copy that iOS has already made a second time', async () => {
  const app = await launchModelsStore(services);
  services.files.freeBytes = 2e9;

  expect(await app.actions.importFiles([INBOX_FILE])).toMatchObject([
    { status: 'added' },
  ]);
});

it('deletes the copy that iOS has made of a refused file', async () => {
  const app = await launchModelsStore(services);
  services.files.writeFile(INBOX_PATH, 'bytes');
  services.files.freeBytes = 0.5e9;

  await app.actions.importFiles([INBOX_FILE]);

  expect(services.files.listPaths()).toEqual([]);
});

it('leaves the original of a refused file untouched', async () => {
  const app = await launchModelsStore(services);
  const originalPath = '/shared/Mail-Inbox/model.gguf';
  services.files.writeFile(originalPath, 'bytes');
  services.files.freeBytes = 2e9;

  const outcomes = await app.actions.importFiles([
    { ...INBOX_FILE, uri: `file://${originalPath}` },
  ]);

  expect(outcomes).toMatchObject([{ status: 'refused' }]);
  expect(services.files.listPaths()).toEqual([originalPath]);
});
