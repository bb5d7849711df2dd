import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { AppText, Badge } from '../../components/ui';
import { SPACE } from '../../theme';
import { FailureAction } from './FailureAction';
import { RowName } from './RowName';

interface Props {
  report: RowReport;
}

/** A row without an ok repeat. */
export function UnmeasuredRow({ report }: Props) {
  const { failure } = report.summary;
  return (
    <View style={styles.row}>
      <View accessible style={styles.description}>
        <View style={styles.header}>
          <RowName row={report.row} />
          <Badge
            label={failure ? 'Failed' : 'Skipped'}
            tone={failure ? 'danger' : 'neutral'}
          />
        </View>
        <AppText variant="footnote" tone="neutral">
          {failure?.message ?? 'The run ended before this was measured.'}
        </AppText>
      </View>
      <FailureAction report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  description: { gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
