import type { PickedFile } from '../../types/services/filePicker';
import type { FileSystem } from '../../types/services/fileSystem';

/** iOS reports its container both with and without the /private prefix. */
function removePrefixes(location: string): string {
  return location.replace(/^(file:\/\/)?(\/private)?/, '');
}

/** Returns the path of the copy that the iOS picker has already made, or null for any other file. */
function getInboxPath(files: FileSystem, file: PickedFile): string | null {
  const encodedPath = removePrefixes(file.uri);
  const isInboxCopy =
    encodedPath.startsWith(removePrefixes(files.temporaryDirectory)) &&
    /-Inbox\/[^/]+$/.test(encodedPath);
  return isInboxCopy ? decodeURIComponent(encodedPath) : null;
}

/** Returns the storage that importing `file` has yet to use. */
export function getRequiredBytes(files: FileSystem, file: PickedFile): number {
  return getInboxPath(files, file) === null ? (file.sizeBytes ?? 0) : 0;
}

/** Never rejects: a copy that cannot be deleted now is deleted at the next launch. */
export async function deleteInboxCopy(
  files: FileSystem,
  file: PickedFile,
): Promise<void> {
  const path = getInboxPath(files, file);
  if (path !== null) {
    await files.deletePath(path).catch(() => {});
  }
}
