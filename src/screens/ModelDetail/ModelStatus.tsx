import { StyleSheet, View } from 'react-native';
import {
  formatModelSummary,
  isTransferring,
  ModelStateBadge,
  TransferStatus,
  useModelActions,
  useModelActivity,
} from '../../components/models';
import { AppText, Banner, TextButton } from '../../components/ui';
import { SPACE } from '../../theme';
import type { ModelTarget } from '../../types/model';

interface Props {
  model: ModelTarget;
}

export function ModelStatus({ model }: Props) {
  const activity = useModelActivity(model.id);
  const { retryTransfer } = useModelActions(model);
  const { errorMessage, errorDetail } = model;
  const summary = (
    <AppText variant="footnote" tone="neutral" isFigure>
      {formatModelSummary(model, activity)}
    </AppText>
  );
  if (isTransferring(model)) {
    return (
      <View style={styles.transfer}>
        {summary}
        <TransferStatus model={model} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.row}>
        <ModelStateBadge model={model} hasIcon />
        {summary}
      </View>
      {errorMessage !== null && (
        <Banner
          tone="danger"
          title={errorDetail ? errorMessage : undefined}
          message={errorDetail ?? errorMessage}
        >
          {model.state === 'failed' && (
            <TextButton label="Retry" tone="danger" onPress={retryTransfer} />
          )}
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transfer: { gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
