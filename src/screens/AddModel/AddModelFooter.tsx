import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../../components/ui';
import type { HubFile } from '../../types/services/hub';
import { DownloadFooter } from './DownloadFooter';
import type { LinkForm } from './useLinkForm';
import type { useModelAdder } from './useModelAdder';

interface Props {
  form: LinkForm;
  adder: ReturnType<typeof useModelAdder>;
  selectedFile: HubFile | undefined;
}

export function AddModelFooter({ form, adder, selectedFile }: Props) {
  const { tab, listing } = form;
  const isLoading = listing.status === 'loading';
  if (tab === 'import') {
    return (
      <Button
        label="Choose files"
        icon={FolderOpen}
        isBusy={adder.isAdding}
        onPress={adder.importFiles}
      />
    );
  }
  if (tab === 'direct') {
    return (
      <Button
        label="Download"
        icon={Download}
        isBusy={adder.isAdding || isLoading}
        onPress={form.submitLink}
      />
    );
  }
  if (listing.status === 'loaded' && listing.supportedFiles.length > 0) {
    return (
      <DownloadFooter
        file={selectedFile}
        isBusy={adder.isAdding}
        onDownload={file => adder.downloadHubFile(listing.repository, file)}
      />
    );
  }
  return (
    <Button
      label={listing.status === 'failed' ? 'Try again' : 'List files'}
      isDisabled={isLoading}
      onPress={form.submitLink}
    />
  );
}
