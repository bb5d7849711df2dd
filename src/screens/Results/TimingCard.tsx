import { StyleSheet, View } from 'react-native';
import {
  getMetricMax,
  type RowReport,
} from '../../benchmark/analysis/rowReports';
import { AppText, RowGroup } from '../../components/ui';
import { SPACE } from '../../theme';
import type { TargetResult } from '../../types/result';
import type { BenchmarkRun } from '../../types/run';
import { CardTitle } from './CardTitle';
import { findSharedCpuReason } from './rowText';
import { TimingRow } from './TimingRow';
import { UnmeasuredRow } from './UnmeasuredRow';

interface Props {
  run: BenchmarkRun;
  reports: RowReport[];
  results: TargetResult[] | null;
}

export function TimingCard({ run, reports, results }: Props) {
  const scaleMax = getMetricMax(reports, 'tokensPerSec');
  const repeatCount = Math.max(
    ...reports.map(({ summary }) => summary.okCount),
  );
  const bestRowIndexes = run.comparison.sweepRankings
    .filter(ranking => ranking.rival)
    .map(ranking => ranking.leaderRowIndex);
  const sharedCpuReason = findSharedCpuReason(reports);
  return (
    <RowGroup testID="timing-card">
      <View style={styles.line}>
        <View style={styles.fill}>
          <CardTitle title="Timing" />
          <AppText isBold>{run.planNameSnapshot}</AppText>
        </View>
        {repeatCount > 0 && (
          <AppText variant="caption" tone="neutral">
            {repeatCount === 1 ? '1 repeat' : `Median of ${repeatCount}`}
          </AppText>
        )}
      </View>
      {reports.map((report, rowIndex) =>
        report.summary.okCount === 0 ? (
          <UnmeasuredRow key={rowIndex} report={report} />
        ) : (
          <TimingRow
            key={rowIndex}
            report={report}
            results={results}
            scaleMax={scaleMax}
            isCpuReasonShared={sharedCpuReason !== null}
            isBest={bestRowIndexes.includes(rowIndex)}
          />
        ),
      )}
      {sharedCpuReason !== null && (
        <View style={styles.line}>
          <AppText variant="footnote" tone="neutral" style={styles.fill}>
            {sharedCpuReason}
          </AppText>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  fill: { flex: 1 },
});
