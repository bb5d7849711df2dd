import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FIT_TONES,
  formatFit,
  formatModelState,
  formatModelSummary,
  isTransferring,
  ModelStateBadge,
  TransferStatus,
  useModelActions,
  useModelActivity,
} from '../../components/models';
import {
  AppText,
  Badge,
  Card,
  createDeleteActionProps,
  SwipeToDelete,
  Touchable,
} from '../../components/ui';
import { useMemoryEstimate } from '../../hooks/useMemoryEstimate';
import { SPACE, useColors } from '../../theme';
import type { ModelTarget } from '../../types/model';
import { ModelRowControl } from './ModelRowControl';

interface Props {
  model: ModelTarget;
  isSelected: boolean;
  onOpen: (modelId: string) => void;
}

export const ModelRow = memo(function ModelRowContent({
  model,
  isSelected,
  onOpen,
}: Props) {
  const colors = useColors();
  const activity = useModelActivity(model.id);
  const { confirmDeletion } = useModelActions(model);
  const memoryEstimate = useMemoryEstimate(model);
  const estimate = model.state === 'ready' ? memoryEstimate : null;
  const isInTransfer = isTransferring(model);
  const hasError = model.state === 'failed' || model.state === 'unsupported';
  const lines = (
    hasError
      ? [model.errorMessage, model.errorDetail]
      : [formatModelSummary(model, activity)]
  ).filter(Boolean);
  const spokenParts = [
    model.displayName,
    ...lines,
    formatModelState(model, activity),
    estimate && formatFit(estimate),
  ];
  const borderColor = isSelected ? colors.accent : colors.card;
  return (
    <SwipeToDelete
      label={`Delete ${model.displayName}`}
      onDelete={confirmDeletion}
    >
      <Card style={[styles.card, { borderColor }]}>
        <View style={styles.row}>
          <Touchable
            aria-label={spokenParts.filter(Boolean).join(', ')}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onOpen(model.id)}
            style={[styles.main, isInTransfer && styles.mainAboveStatus]}
            {...createDeleteActionProps(confirmDeletion)}
          >
            <AppText isBold>{model.displayName}</AppText>
            {lines.map((line, index) => (
              <AppText
                key={line}
                variant="footnote"
                tone={hasError && index === 0 ? undefined : 'neutral'}
                isFigure
              >
                {line}
              </AppText>
            ))}
            {!isInTransfer && (
              <View style={styles.badges}>
                <ModelStateBadge model={model} hasIcon />
                {estimate && (
                  <Badge
                    label={formatFit(estimate)}
                    {...(estimate.fitLevel !== 'fits' && {
                      tone: FIT_TONES[estimate.fitLevel],
                      icon: TriangleAlert,
                    })}
                  />
                )}
              </View>
            )}
          </Touchable>
          <ModelRowControl model={model} />
        </View>
        {isInTransfer && (
          <View style={styles.status}>
            <TransferStatus model={model} />
          </View>
        )}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.lg },
  main: {
    flex: 1,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  mainAboveStatus: { paddingBottom: SPACE.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    marginTop: SPACE.sm,
  },
  status: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
