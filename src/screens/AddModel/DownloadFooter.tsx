import Download from 'lucide-react-native/icons/download';
import { AppText, Button } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { STORAGE_RESERVE_BYTES } from '../../models/storageReserve';
import type { HubFile } from '../../types/services/hub';
import { formatFileSize } from '../../utils/formatQuantity';

function StorageNote(props: { sizeBytes: number; freeBytes: number }) {
  const remainingBytes = props.freeBytes - props.sizeBytes;
  const hasRoom = remainingBytes >= STORAGE_RESERVE_BYTES;
  return (
    <AppText
      variant="footnote"
      tone={hasRoom ? 'neutral' : 'danger'}
      align="center"
      isFigure
    >
      {hasRoom
        ? `${formatFileSize(remainingBytes)} will be free after this download.`
        : `Not enough storage: ${formatFileSize(props.freeBytes)} is free, and ${formatFileSize(STORAGE_RESERVE_BYTES)} must stay free.`}
    </AppText>
  );
}

interface Props {
  file: HubFile | undefined;
  isBusy: boolean;
  onDownload: (file: HubFile) => void;
}

export function DownloadFooter({ file, isBusy, onDownload }: Props) {
  const freeBytes = useAppState('models', state => state.freeStorageBytes);
  return (
    <>
      {file && freeBytes !== null && (
        <StorageNote sizeBytes={file.size} freeBytes={freeBytes} />
      )}
      <Button
        label={file ? `Download ${formatFileSize(file.size)}` : 'Choose a file'}
        icon={file && Download}
        isDisabled={!file}
        isBusy={isBusy}
        onPress={() => file && onDownload(file)}
      />
    </>
  );
}
