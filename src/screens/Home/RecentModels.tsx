import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RowGroup, SectionLabel, TextButton } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { AppNavigation } from '../../navigation/routes';
import { SPACE } from '../../theme';
import { RecentModel } from './RecentModel';

const MAX_MODEL_COUNT = 6;

/** The newest models, whose state may still be changing: chips on a phone, rows in a wide window. */
export function RecentModels() {
  const navigation = useNavigation<AppNavigation>();
  const isWide = useIsWideLayout();
  const models = useAppState('models', state => state.models);
  const items = models
    .slice(-MAX_MODEL_COUNT)
    .map(model => <RecentModel key={model.id} model={model} isRow={isWide} />);
  return (
    <>
      <SectionLabel
        title={
          items.length < models.length
            ? `Models · newest ${items.length} of ${models.length}`
            : 'Models'
        }
        action={
          <TextButton
            label="Manage"
            accessibleLabel="Manage models"
            onPress={() => navigation.navigate('Models')}
          />
        }
      />
      {isWide ? (
        <RowGroup>{items}</RowGroup>
      ) : (
        <View style={styles.chips}>{items}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
