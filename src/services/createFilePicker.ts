import type * as DocumentPicker from '@react-native-documents/picker';
import type { FilePicker } from '../types/services/filePicker';
import { getErrorCode } from '../utils/errors';

type PickedDocument = Pick<
  DocumentPicker.DocumentPickerResponse,
  'name' | 'size' | 'uri'
>;

export interface PickerLibrary extends Pick<
  typeof DocumentPicker,
  'keepLocalCopy'
> {
  errorCodes: Pick<typeof DocumentPicker.errorCodes, 'OPERATION_CANCELED'>;
  pick(
    options: DocumentPicker.DocumentPickerOptions,
  ): Promise<PickedDocument[]>;
}

const UNNAMED_FILE_LABEL = 'Imported file';

export function createFilePicker(picker: PickerLibrary): FilePicker {
  return {
    async pickFiles() {
      try {
        // GGUF has no registered type, so a type filter would hide the files.
        // In open mode, keepLocalCopy would move the original on iOS.
        const documents = await picker.pick({
          mode: 'import',
          allowMultiSelection: true,
        });
        return documents.map(({ uri, name, size }) => ({
          uri,
          name: name ?? UNNAMED_FILE_LABEL,
          sizeBytes: size ?? null,
        }));
      } catch (error) {
        if (getErrorCode(error) === picker.errorCodes.OPERATION_CANCELED) {
          return [];
        }
        throw error;
      }
    },

    async copyToCache(file, fileName) {
      const [copy] = await picker.keepLocalCopy({
        files: [{ uri: file.uri, fileName }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(copy.copyError);
      }
      return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
    },
  };
}
