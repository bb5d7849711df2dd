import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { TextButton } from '../ui';
import type { AppNavigation } from '../../navigation/routes';
import { SPACE } from '../../theme';
import type { FailureKind } from '../../types/result';
import { useRowModel } from './useRowModel';

interface Props {
  report: RowReport;
}

const ACTION_LABELS: Partial<Record<FailureKind, string>> = {
  oom: 'Change load settings',
  gpu: 'Change load settings',
  promptTooLong: 'Raise the context length',
};

/** Opens the failed row's model, where its settings and file are repaired. */
export function FailureAction({ report }: Props) {
  const navigation = useNavigation<AppNavigation>();
  const model = useRowModel(report.row);
  const { failure } = report.summary;
  if (!failure || !model) {
    return null;
  }
  const label = ACTION_LABELS[failure.kind ?? 'unknown'] ?? 'Open model';
  return (
    <View style={styles.action}>
      <TextButton
        label={label}
        accessibleLabel={`${label}: ${report.label}`}
        onPress={() =>
          navigation.navigate('ModelDetail', { modelId: model.id })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The 44 pt touch area overlaps the row's padding.
  action: {
    alignItems: 'flex-start',
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
});
