import { formatMetric } from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import type { MetricKey, TargetSummary } from '../../types/summary';
import { Figure } from '../ui';

interface Props {
  summary: TargetSummary;
  metricKey: MetricKey;
  variant?: 'heading';
  hasLabel?: boolean;
}

/** The median of one metric with its unit, inside a row that is read as one sentence. */
export function MetricFigure({ summary, metricKey, variant, hasLabel }: Props) {
  const { label, unit } = METRICS[metricKey];
  const median = summary.metrics[metricKey]?.median;
  return (
    <Figure
      accessible={false}
      label={hasLabel ? label : undefined}
      value={formatMetric(metricKey, median)}
      unit={median === undefined ? undefined : unit}
      variant={variant}
    />
  );
}
