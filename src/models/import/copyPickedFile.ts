import type { ModelTarget } from '../../types/model';
import type { AppServices } from '../../types/services';
import type { PickedFile } from '../../types/services/filePicker';
import { assertSupportedHeader } from '../gguf/fileHeader';
import { ModelError, toModelError } from '../modelError';
import { deletePickerCopies } from '../modelFiles';
import { getModelsDirectory, getPartialPath } from '../modelPaths';
import { checkStorageReserve } from '../storageReserve';
import { deleteInboxCopy, getRequiredBytes } from './inboxCopy';

/** Copies `file` to the partial path of `model`. Only one copy may run at a time. */
export async function copyPickedFile(
  { files, filePicker }: Pick<AppServices, 'files' | 'filePicker'>,
  file: PickedFile,
  model: ModelTarget,
): Promise<void> {
  try {
    await checkStorageReserve(files, getRequiredBytes(files, file));
    await files.createDirectory(getModelsDirectory(files));
    const cachePath = await filePicker.copyToCache(file, model.localPath);
    await files.moveFile(cachePath, getPartialPath(files, model));
  } catch (error) {
    await deleteInboxCopy(files, file);
    // Android fails to copy an empty file.
    if (file.sizeBytes === 0) {
      assertSupportedHeader(new Uint8Array());
    }
    throw toModelError(
      error,
      cause =>
        new ModelError(
          'invalid',
          'The file could not be copied',
          `Import it again. (${cause})`,
        ),
    );
  } finally {
    await deletePickerCopies(files);
  }
  // The picker's size can be missing or wrong.
  await checkStorageReserve(files, 0);
}
