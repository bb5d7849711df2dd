import { StyleSheet, View } from 'react-native';
import { listRowReports } from '../../benchmark/analysis/rowReports';
import { formatMetricWithUnit } from '../../benchmark/metrics/formatMetric';
import type { RunProgress } from '../../benchmark/runner/runProgress';
import { RowHeader } from '../../components/results/RowHeader';
import { AppText, Badge, RowGroup } from '../../components/ui';
import { SPACE, type Tone } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import type { TargetSummary } from '../../types/summary';

interface Props {
  run: BenchmarkRun;
  progress: RunProgress;
}

function getRowBadge(
  { rowIndex, okCount, failedCount }: TargetSummary,
  repeats: number,
  { stage, measurement }: RunProgress,
): { label: string; tone: Tone } {
  const finishedCount = okCount + failedCount;
  const isMeasuring = stage === 'loading' || stage === 'generating';
  if (isMeasuring && measurement?.rowIndex === rowIndex) {
    return { label: 'Running', tone: 'accent' };
  }
  if (failedCount === repeats) {
    return { label: 'Failed', tone: 'danger' };
  }
  if (failedCount > 0) {
    return { label: `${failedCount} of ${repeats} failed`, tone: 'warning' };
  }
  if (finishedCount === 0) {
    return {
      label: stage === 'cancelling' ? 'Skipped' : 'Queued',
      tone: 'neutral',
    };
  }
  return {
    label:
      finishedCount === repeats
        ? 'Done'
        : `${finishedCount} of ${repeats} done`,
    tone: 'neutral',
  };
}

export function RowStatusList({ run, progress }: Props) {
  const { repeats } = run.planSettings;
  return (
    <RowGroup>
      {listRowReports(run).map(({ row, summary }) => {
        const speed = summary.metrics.tokensPerSec;
        return (
          <View key={summary.rowIndex} accessible style={styles.row}>
            <RowHeader row={row}>
              <View style={styles.status}>
                {speed && (
                  <AppText variant="footnote" tone="neutral" isFigure>
                    {formatMetricWithUnit('tokensPerSec', speed.median)}
                  </AppText>
                )}
                <Badge {...getRowBadge(summary, repeats, progress)} />
              </View>
            </RowHeader>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
