import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ModelStateBadge } from '../../components/models/ModelStateBadge';
import {
  AppText,
  SectionLabel,
  TextButton,
  Touchable,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { AppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useColors } from '../../theme';

const MAX_CHIP_COUNT = 6;

export function ModelChips() {
  const navigation = useNavigation<AppNavigation>();
  const colors = useColors();
  const models = useAppState('models', state => state.models);
  // The newest models are the ones whose state is still changing.
  const shownModels = models.slice(-MAX_CHIP_COUNT);
  const hiddenCount = models.length - shownModels.length;
  const chipStyle = [styles.chip, { backgroundColor: colors.card }];
  const openModels = () => navigation.navigate('Models');
  return (
    <>
      <SectionLabel
        title="Models"
        action={
          <TextButton
            label="Manage"
            accessibleLabel="Manage models"
            onPress={openModels}
          />
        }
      />
      <View style={styles.chips}>
        {shownModels.map(model => (
          <Touchable
            key={model.id}
            onPress={() =>
              navigation.navigate('ModelDetail', { modelId: model.id })
            }
            style={chipStyle}
          >
            <AppText
              variant="footnote"
              isBold
              numberOfLines={1}
              style={styles.name}
            >
              {model.displayName}
            </AppText>
            <ModelStateBadge model={model} />
          </Touchable>
        ))}
        {hiddenCount > 0 && (
          <Touchable onPress={openModels} style={chipStyle}>
            <AppText
              variant="footnote"
              tone="neutral"
              isBold
            >{`${hiddenCount} more`}</AppText>
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1 },
});
