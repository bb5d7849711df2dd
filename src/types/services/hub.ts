export interface HubRepository {
  origin: string;
  /** "owner/name" */
  repoId: string;
  revision: string;
  /** Empty for the repository root. */
  directory: string;
}

export interface HubFile {
  /** Relative to the repository root. */
  path: string;
  size: number;
  sha256?: string;
}

export type HubFailureKind =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'notFound'
  /** Hubs answer alike for a missing and a private repository. */
  | 'accessDenied'
  | 'gated'
  | 'rateLimited'
  | 'serverError'
  | 'notHub'
  | 'listingTooLarge';

/** The rejection type of `HubClient`. */
export class HubError extends Error {
  constructor(
    readonly kind: HubFailureKind,
    /** The wait that a rate-limited response asks for. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(`Hub listing failed with kind=${kind}`);
    this.name = 'HubError';
  }
}

export interface HubClient {
  /** Lists `repository.directory` and its subdirectories. Aborting `signal` rejects the call. */
  listFiles(repository: HubRepository, signal: AbortSignal): Promise<HubFile[]>;
}
