import { StyleSheet } from 'react-native';
import {
  AppText,
  Disclosure,
  RowGroup,
  Screen,
  ScreenList,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';
import { getLicenseText, type LibraryLicense } from './licenseCatalog';
import catalog from './licenses.json';

function renderLibrary({ item: library }: { item: LibraryLicense }) {
  return (
    <RowGroup>
      <Disclosure
        title={library.name}
        subtitle={[library.version, library.license]
          .filter(Boolean)
          .join(' · ')}
      >
        <AppText variant="footnote" tone="neutral" selectable>
          {getLicenseText(catalog, library)}
        </AppText>
      </Disclosure>
    </RowGroup>
  );
}

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>) {
  return (
    <Screen title="Open-source licenses" onBack={navigation.goBack}>
      <ScreenList
        data={catalog.libraries}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={renderLibrary}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="footnote" tone="neutral">
            {`Inferometer is built on these ${catalog.libraries.length} open-source libraries.`}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
