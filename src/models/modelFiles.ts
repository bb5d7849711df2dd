import type { ModelTarget } from '../types/model';
import type { FileSystem } from '../types/services/fileSystem';
import { getModelPath, getPartialPath } from './modelPaths';

/** The picker names its directories with an upper-case UUID on iOS. */
const PICKER_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export async function deleteModelFiles(
  files: FileSystem,
  model: ModelTarget,
): Promise<void> {
  await files.deletePath(getPartialPath(files, model));
  await files.deletePath(getModelPath(files, model));
}

/** Never rejects: an entry that cannot be deleted now is deleted at the next launch. */
export async function deleteLeftovers(
  files: FileSystem,
  directory: string,
  isLeftover: (name: string) => boolean,
): Promise<void> {
  const entries = await files.listDirectory(directory).catch(() => []);
  await Promise.allSettled(
    entries
      .filter(entry => isLeftover(entry.name))
      .map(entry => files.deletePath(`${directory}/${entry.name}`)),
  );
}

export function deletePickerCopies(files: FileSystem): Promise<void> {
  return deleteLeftovers(files, files.cacheDirectory, name =>
    PICKER_DIRECTORY_PATTERN.test(name),
  );
}

/** Deletes the resume data that iOS keeps. Call only while no request is active. */
export function deleteInterruptedResponses(files: FileSystem): Promise<void> {
  return deleteLeftovers(files, files.temporaryDirectory, name =>
    name.startsWith('CFNetworkDownload_'),
  );
}

/** Deletes the copies that iOS makes of picked files. Call only before the picker opens. */
export function deletePickerInbox(files: FileSystem): Promise<void> {
  return deleteLeftovers(files, files.temporaryDirectory, name =>
    name.endsWith('-Inbox'),
  );
}
