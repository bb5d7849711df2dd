export interface HubRepository {
  origin: string;
  /** "owner/name" */
  repoId: string;
  revision: string;
  /** Empty for the repository root. */
  directory: string;
}

export interface HubFile {
  path: string;
  size: number;
  sha256?: string;
}

export interface HubClient {
  listFiles(repository: HubRepository, signal: AbortSignal): Promise<HubFile[]>;
}
