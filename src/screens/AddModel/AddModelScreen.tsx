import FileInput from 'lucide-react-native/icons/file-input';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Screen,
  ScreenList,
  SegmentedControl,
  StatusMessage,
} from '../../components/ui';
import { useAppStores } from '../../hooks/useAppStores';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';
import { AddModelFooter } from './AddModelFooter';
import { DirectPanel } from './DirectPanel';
import { HubPanel } from './HubPanel';
import { buildListingRows } from './listingRows';
import { ListingRowView } from './ListingRowView';
import { useLinkForm, type LinkForm } from './useLinkForm';
import { useModelAdder } from './useModelAdder';

const TABS = [
  { value: 'hub', label: 'Hub URL' },
  { value: 'direct', label: 'Direct URL' },
  { value: 'import', label: 'Import' },
] as const;

const HUB_INTRODUCTION = {
  icon: FolderSearch,
  title: 'See what fits first',
  message:
    'Paste a link to a repository on a model hub or a mirror to see its GGUF files and which of them fit this device.',
};

const IMPORT_INTRODUCTION = {
  icon: FileInput,
  title: 'Import GGUF files',
  message:
    'Choose one or several files. Each is copied into the app and checked; the originals stay as they are.',
};

function getIntroduction({ tab, listing }: LinkForm) {
  if (tab === 'import') {
    return IMPORT_INTRODUCTION;
  }
  return tab === 'hub' && listing.status === 'idle' ? HUB_INTRODUCTION : null;
}

export function AddModelScreen({ navigation }: ScreenProps<'AddModel'>) {
  const stores = useAppStores();
  const adder = useModelAdder();
  const form = useLinkForm(adder.downloadLink);
  const { tab } = form;
  const introduction = getIntroduction(form);
  const listing =
    tab === 'hub' && form.listing.status === 'loaded' ? form.listing : null;
  const rows = useMemo(
    () => (listing ? buildListingRows(listing) : []),
    [listing],
  );
  const matchingRows = rows.filter(row => row.kind === 'supported');
  // A selection that the filter hides does not count.
  const selectedRow = matchingRows.find(
    row => row.file.path === listing?.selectedPath,
  );

  useEffect(() => {
    stores.models.getState().refreshFreeStorage();
    stores.device.getState().refreshStatus();
  }, [stores]);

  return (
    <Screen
      title="Add model"
      onBack={navigation.goBack}
      footer={
        <AddModelFooter
          form={form}
          adder={adder}
          selectedFile={selectedRow?.file}
        />
      }
    >
      <ScreenList
        data={rows}
        // As many as a phone shows under the link and filter fields.
        initialNumToRender={6}
        // Typing in the filter replaces every mounted row.
        windowSize={3}
        // Clipping, Android's default, takes the focus from the header's text fields.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ListingRowView
            row={item}
            isSelected={item === selectedRow}
            onChangeView={form.updateView}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SegmentedControl
              label="Model source"
              role="tab"
              options={TABS}
              value={tab}
              onChange={form.selectTab}
            />
            {tab === 'hub' && (
              <HubPanel form={form} matchCount={matchingRows.length} />
            )}
            {tab === 'direct' && <DirectPanel form={form} />}
          </View>
        }
        ListEmptyComponent={introduction && <StatusMessage {...introduction} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
