import type { HubRepository } from '../../types/services/hub';

function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** The first page of the recursive listing of `repository.directory`. */
export function buildListingUrl(repository: HubRepository): string {
  const { origin, repoId, revision, directory } = repository;
  const treeUrl = `${origin}/api/models/${encodePath(repoId)}/tree/${encodeURIComponent(revision)}`;
  const directorySuffix = directory === '' ? '' : `/${encodePath(directory)}`;
  return `${treeUrl}${directorySuffix}?recursive=true`;
}

/** The stable download URL of `filePath`, which is relative to the repository root. */
export function buildResolveUrl(
  { origin, repoId, revision }: HubRepository,
  filePath: string,
): string {
  return `${origin}/${encodePath(repoId)}/resolve/${encodeURIComponent(revision)}/${encodePath(filePath)}`;
}
