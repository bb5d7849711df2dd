import { useState } from 'react';
import { getMetricMax } from '../../benchmark/analysis/rowReports';
import type { MatchedTarget } from '../../benchmark/compare/matchTargets';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import type { MetricKey } from '../../types/summary';
import { AppText, Card, SegmentedControl } from '../ui';
import { TargetBars } from './TargetBars';

const CHART_METRICS: MetricKey[] = [
  'tokensPerSec',
  'firstTokenMs',
  'loadMs',
  'peakMemoryMB',
];
const TAB_OPTIONS = CHART_METRICS.map(key => ({
  value: key,
  label: METRICS[key].label,
}));

interface Props {
  targets: MatchedTarget[];
}

export function ComparisonChart({ targets }: Props) {
  const [metricKey, setMetricKey] = useState<MetricKey>('tokensPerSec');
  const { spokenUnit, betterDirection } = METRICS[metricKey];
  const reports = targets.flatMap(target =>
    target.reports.filter(report => report !== null),
  );
  const scaleMax = getMetricMax(reports, metricKey);
  const backends = new Set(
    reports.flatMap(({ summary }) => summary.backend ?? []),
  );
  return (
    <>
      <SegmentedControl
        role="tab"
        label="Metric"
        options={TAB_OPTIONS}
        value={metricKey}
        onChange={setMetricKey}
      />
      <Card>
        <AppText role="heading" variant="overline" tone="neutral">
          {`${spokenUnit} · ${betterDirection} is better`}
        </AppText>
        {targets.map((target, targetIndex) => (
          <TargetBars
            key={targetIndex}
            target={target}
            metricKey={metricKey}
            scaleMax={scaleMax}
          />
        ))}
        {metricKey === 'peakMemoryMB' && backends.size > 1 && (
          <AppText variant="caption" tone="neutral">
            These ran partly on the GPU and partly on the CPU, whose memory is
            counted differently.
          </AppText>
        )}
      </Card>
    </>
  );
}
