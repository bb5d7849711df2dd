import {
  HubError,
  type HubFailureKind,
  type HubFile,
} from '../../types/services/hub';
import { hasGgufExtension } from '../url/fileFormats';
import type { ModelLink, RepositoryLink } from '../url/parseModelLink';
import {
  getHubFileQuantization,
  type ClassifiedFiles,
} from './classifyHubFiles';

/** What a plain file server can answer to a listing request. */
const FILE_SERVER_FAILURES: HubFailureKind[] = [
  'notHub',
  'accessDenied',
  'unreachable',
  'timeout',
  'serverError',
];

/** True unless the URL could equally name a repository. */
export function isDefiniteFileLink({ hub, file }: ModelLink): boolean {
  return (
    file !== null &&
    (hub === null || hub.filePath !== null || hasGgufExtension(file.fileName))
  );
}

/** True when a listing's rejection leaves open that the URL is a file on a plain server. */
export function isFileServerFailure(error: unknown): boolean {
  return error instanceof HubError && FILE_SERVER_FAILURES.includes(error.kind);
}

function findLinkedFiles(link: RepositoryLink, files: HubFile[]) {
  const tag = link.quantizationTag?.toUpperCase();
  if (tag) {
    return files.filter(file => getHubFileQuantization(file) === tag);
  }
  return link.filePath
    ? files.filter(file => file.path === link.filePath)
    : files;
}

/** Narrows a listing to what `link` names, and selects the file when only one qualifies. */
export function getInitialSelection(
  link: RepositoryLink,
  { supportedFiles }: ClassifiedFiles,
): { filterText: string; selectedPath: string | null } {
  const [firstFile, secondFile] = findLinkedFiles(link, supportedFiles);
  const linkedText = link.quantizationTag ?? link.filePath ?? '';
  return {
    filterText: firstFile ? linkedText : '',
    selectedPath: firstFile && !secondFile ? firstFile.path : null,
  };
}
