import type {
  HubClient,
  HubError,
  HubFile,
  HubRepository,
} from '../../src/types/services/hub';

interface FakeHub extends HubClient {
  files: HubFile[];
  /** While set, every listing rejects with it. */
  error: HubError | null;
  requestedRepositories: HubRepository[];
}

/** Answers every repository with one fixed list. */
export function createFakeHub(
  files: HubFile[] = [{ path: 'tiny-q4.gguf', size: 452_000_000 }],
): FakeHub {
  const hub: FakeHub = {
    files,
    error: null,
    requestedRepositories: [],
    async listFiles(repository) {
      hub.requestedRepositories.push(repository);
      if (hub.error) {
        throw hub.error;
      }
      return hub.files;
    },
  };
  return hub;
}
