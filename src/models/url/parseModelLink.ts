import type { HubRepository } from '../../types/services/hub';
import { getOtherFormatName } from './fileFormats';
import { buildResolveUrl } from './hubUrls';
import { normalizeUrl, refuseUrl, type RefusedUrl } from './normalizeUrl';

const DEFAULT_REVISION = 'main';
const REPOSITORY_PATTERN =
  /^\/([\w.-]+\/[\w.-]+)(?:(?::|%3A)([\w.-]+)|\/(tree|blob|resolve)\/(refs\/(?:pr|convert)\/[^/]+|[^/]+)(?:\/(.+))?)?$/i;

export interface RepositoryLink {
  repository: HubRepository;
  /** The ":Q4_K_M" suffix, without the colon. */
  quantizationTag: string | null;
  /** The file of a blob or resolve URL, relative to the repository root. */
  filePath: string | null;
}

export interface FileLink {
  url: string;
  /** Display text only. */
  fileName: string;
  repoId: string | null;
}

/**
 * The readings of one URL; at least one is non-null. "host/a/b" has both,
 * because only the server knows whether it is a repository or a file.
 */
export interface ModelLink {
  status: 'valid';
  hub: RepositoryLink | null;
  file: FileLink | null;
}

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // The escapes are not UTF-8.
    return path;
  }
}

/** The query stays in the URL, because it can hold a signature. */
function createFileLink(url: URL): FileLink {
  const fileName = decodePath(url.pathname.replace(/.*\//, ''));
  return { url: url.href, fileName: fileName || url.hostname, repoId: null };
}

function parseRepositoryLink(url: URL): ModelLink | null {
  const [, repoId, quantizationTag = null, page, revision, subpath = ''] =
    REPOSITORY_PATTERN.exec(url.pathname) ?? [];
  if (!repoId) {
    return null;
  }
  const segments = decodePath(subpath).split('/');
  const isFilePage = page !== 'tree' && subpath !== '';
  const repository = {
    origin: url.origin,
    repoId,
    revision: decodePath(revision ?? DEFAULT_REVISION),
    directory: (isFilePage ? segments.slice(0, -1) : segments).join('/'),
  };
  const filePath = isFilePage ? segments.join('/') : null;
  const hub = { repository, quantizationTag, filePath };
  if (filePath === null) {
    const couldBeFile = !page && !quantizationTag;
    const file = couldBeFile ? createFileLink(url) : null;
    return { status: 'valid', hub, file };
  }
  const fileUrl =
    page === 'blob' ? buildResolveUrl(repository, filePath) : url.href;
  const file = { ...createFileLink(url), url: fileUrl, repoId };
  return { status: 'valid', hub, file };
}

export function parseModelLink(input: string): ModelLink | RefusedUrl {
  const normalized = normalizeUrl(input);
  if (normalized.status === 'refused') {
    return normalized;
  }
  const { url } = normalized;
  if (url.pathname === '/' && url.search === '') {
    return refuseUrl(
      'This link names only a server. Add the path of a repository or a file.',
    );
  }
  const link = parseRepositoryLink(url) ?? {
    status: 'valid',
    hub: null,
    file: createFileLink(url),
  };
  const otherFormatName = link.file && getOtherFormatName(link.file.fileName);
  return otherFormatName
    ? refuseUrl(
        `Format not supported. This link is to a model in ${otherFormatName} format, and only GGUF files can run.`,
      )
    : link;
}
