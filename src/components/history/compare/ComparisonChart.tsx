import { useDeferredValue, useState } from 'react';
import { getMetricMax } from '../../../benchmark/analysis/rowReports';
import type { MatchedTarget } from '../../../benchmark/compare/matchTargets';
import { METRICS } from '../../../benchmark/metrics/metricDefinitions';
import type { MetricKey } from '../../../types/summary';
import { CardTitle } from '../../results/CardTitle';
import { MemoryBackendNote } from '../../results/MemoryBackendNote';
import { Card, SegmentedControl } from '../../ui';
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

/** As many as a phone shows without scrolling. The others follow in an interruptible render. */
const INITIAL_TARGET_COUNT = 2;

interface Props {
  targets: MatchedTarget[];
  baselineIndex: number;
}

export function ComparisonChart({ targets, baselineIndex }: Props) {
  const [metricKey, setMetricKey] = useState<MetricKey>('tokensPerSec');
  const targetCount = useDeferredValue(Infinity, INITIAL_TARGET_COUNT);
  const { spokenUnit, betterDirection } = METRICS[metricKey];
  const reports = targets.flatMap(target =>
    target.reports.filter(report => report !== null),
  );
  const scaleMax = getMetricMax(reports, metricKey);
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
        <CardTitle title={`${spokenUnit} · ${betterDirection} is better`} />
        {targets.slice(0, targetCount).map((target, targetIndex) => (
          <TargetBars
            key={targetIndex}
            target={target}
            metricKey={metricKey}
            scaleMax={scaleMax}
            baselineIndex={baselineIndex}
          />
        ))}
        {metricKey === 'peakMemoryMB' && (
          <MemoryBackendNote reports={reports} />
        )}
      </Card>
    </>
  );
}
