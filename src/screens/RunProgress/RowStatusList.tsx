import { formatMetricWithUnit } from '../../benchmark/metrics/formatMetric';
import type { RunProgress } from '../../benchmark/runner/runProgress';
import { Badge, ListRow, RowGroup, SeriesDot } from '../../components/ui';
import type { Tone } from '../../theme';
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
  return (
    <RowGroup>
      {run.summaries.map(summary => {
        const row = run.rows[summary.rowIndex];
        const speed = summary.metrics.tokensPerSec;
        return (
          row && (
            <ListRow
              key={summary.rowIndex}
              leading={<SeriesDot seriesIndex={row.seriesIndex} />}
              title={row.targetName}
              subtitle={row.sweepLabel}
              value={
                speed && formatMetricWithUnit('tokensPerSec', speed.median)
              }
              trailing={
                <Badge
                  {...getRowBadge(summary, run.planSettings.repeats, progress)}
                />
              }
            />
          )
        );
      })}
    </RowGroup>
  );
}
