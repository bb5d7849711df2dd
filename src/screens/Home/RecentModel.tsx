import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatModelState,
  formatModelSummary,
  ModelStateBadge,
  useModelActivity,
} from '../../components/models';
import { AppText, ListRow, Touchable } from '../../components/ui';
import type { AppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useColors } from '../../theme';
import type { ModelTarget } from '../../types/model';

interface Props {
  model: ModelTarget;
  isRow: boolean;
}

/** Memoized, so that one model's download does not render the others. */
export const RecentModel = memo(function RecentModelContent({
  model,
  isRow,
}: Props) {
  const navigation = useNavigation<AppNavigation>();
  const backgroundColor = useColors().card;
  const activity = useModelActivity(model.id);
  const openDetail = () =>
    navigation.navigate('ModelDetail', { modelId: model.id });
  const badge = <ModelStateBadge model={model} />;
  if (isRow) {
    const summary = formatModelSummary(model, activity);
    return (
      <ListRow
        aria-label={[
          model.displayName,
          summary,
          formatModelState(model, activity),
        ]
          .filter(Boolean)
          .join(', ')}
        title={model.displayName}
        subtitle={summary}
        trailing={badge}
        hasChevron
        onPress={openDetail}
      />
    );
  }
  return (
    <Touchable onPress={openDetail} style={[styles.chip, { backgroundColor }]}>
      <AppText variant="footnote" isBold numberOfLines={1} style={styles.name}>
        {model.displayName}
      </AppText>
      {badge}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1 },
});
