import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getMetricMax,
  type RowReport,
} from '../../benchmark/analysis/rowReports';
import { getBackendLabel } from '../../benchmark/metrics/resultLabels';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { AppText, RowGroup } from '../ui';
import { CardTitle } from './CardTitle';
import { RowLine } from './RowLine';
import {
  describeRepeatCount,
  findSharedCpuReason,
  getSweepStanding,
  listRowRemarks,
} from './rowText';
import { TimingRow } from './TimingRow';
import { UnmeasuredRow } from './UnmeasuredRow';

interface Props {
  run: BenchmarkRun;
  reports: RowReport[];
  /** The content of an expanded row. Without it, rows do not expand. */
  Details?: ComponentType<{ report: RowReport }>;
}

/** With more rows, a backend that they all share is stated once. */
const MAX_REPEATED_BACKEND_COUNT = 3;

function findSharedBackendLabel(measuredReports: RowReport[]): string | null {
  const labels = measuredReports.map(({ summary }) => getBackendLabel(summary));
  return labels.length > MAX_REPEATED_BACKEND_COUNT &&
    new Set(labels).size === 1
    ? (labels[0] ?? null)
    : null;
}

export function TimingCard({ run, reports, Details }: Props) {
  const measuredReports = reports.filter(({ summary }) => summary.okCount > 0);
  const scaleMax = getMetricMax(reports, 'tokensPerSec');
  const sharedCpuReason = findSharedCpuReason(measuredReports);
  const sharedBackendLabel = findSharedBackendLabel(measuredReports);
  return (
    <RowGroup testID="timing-card">
      <View style={styles.section}>
        <RowLine>
          <CardTitle title="Timing" />
          {measuredReports.length > 0 && (
            <AppText variant="caption" tone="neutral">
              {[sharedBackendLabel, describeRepeatCount(measuredReports)]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          )}
        </RowLine>
        <AppText isBold>{run.planNameSnapshot}</AppText>
      </View>
      {reports.map((report, rowIndex) =>
        report.summary.okCount === 0 ? (
          <UnmeasuredRow key={rowIndex} report={report} />
        ) : (
          <TimingRow
            key={rowIndex}
            report={report}
            scaleMax={scaleMax}
            standing={getSweepStanding(run, rowIndex)}
            remarks={listRowRemarks(report, sharedCpuReason !== null)}
            isBackendShared={sharedBackendLabel !== null}
            Details={Details}
          />
        ),
      )}
      {sharedCpuReason !== null && (
        <AppText variant="footnote" tone="neutral" style={styles.section}>
          {sharedCpuReason}
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
