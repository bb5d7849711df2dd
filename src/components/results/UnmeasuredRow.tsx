import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { SPACE } from '../../theme';
import { AppText, Badge } from '../ui';
import { FailureAction } from './FailureAction';
import { RowHeader } from './RowHeader';

interface Props {
  report: RowReport;
}

/** A row without an ok repeat. */
export function UnmeasuredRow({ report }: Props) {
  const { failure, skippedCount } = report.summary;
  const neutralLabel = skippedCount > 0 ? 'Skipped' : 'Queued';
  return (
    <View style={styles.row}>
      <View accessible style={styles.description}>
        <RowHeader row={report.row}>
          <Badge
            label={failure ? 'Failed' : neutralLabel}
            tone={failure ? 'danger' : 'neutral'}
          />
        </RowHeader>
        {failure && (
          <AppText variant="footnote" tone="neutral">
            {failure.message}
          </AppText>
        )}
      </View>
      <FailureAction report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  description: { gap: SPACE.sm },
});
