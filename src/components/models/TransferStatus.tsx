import { StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../../theme';
import type { ModelTarget } from '../../types/model';
import { AppText, ProgressBar, TextButton } from '../ui';
import { getTransferFraction } from './modelLabels';
import { ModelStateBadge } from './ModelStateBadge';
import { useModelActions } from './useModelActions';
import { useModelActivity } from './useModelActivity';

interface Props {
  model: ModelTarget;
}

/** The progress of a pending or downloading model, with the reason and Retry while it is paused. */
export function TransferStatus({ model }: Props) {
  const colors = useColors();
  const activity = useModelActivity(model.id);
  const { retryTransfer } = useModelActions(model);
  const fraction = getTransferFraction(model, activity);
  const pause = activity?.phase === 'paused' ? activity : null;
  return (
    <View style={styles.status}>
      {model.state === 'downloading' && fraction !== null && (
        <ProgressBar
          label={`Download of ${model.displayName}`}
          fraction={fraction}
          color={pause ? colors.mutedText : colors.warningFill}
        />
      )}
      {pause && <AppText variant="footnote">{pause.message}</AppText>}
      <View style={styles.row}>
        <ModelStateBadge model={model} hasIcon />
        {pause && !pause.resumesAutomatically && (
          <View style={styles.action}>
            <TextButton
              label="Retry"
              align="right"
              accessibleLabel={`Retry ${model.displayName}`}
              onPress={retryTransfer}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The 44 pt touch area extends into the card's padding.
  action: { marginVertical: -SPACE.sm },
});
