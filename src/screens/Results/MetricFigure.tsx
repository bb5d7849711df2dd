import type { ComponentProps } from 'react';
import { formatMetric } from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import { Figure } from '../../components/ui';
import type { MetricKey, TargetSummary } from '../../types/summary';

interface Props extends Pick<ComponentProps<typeof Figure>, 'variant'> {
  summary: TargetSummary;
  metricKey: MetricKey;
  hasLabel?: boolean;
}

/** The median of one metric, with its unit. */
export function MetricFigure({ summary, metricKey, hasLabel, variant }: Props) {
  const { label, unit } = METRICS[metricKey];
  return (
    <Figure
      label={hasLabel ? label : undefined}
      value={formatMetric(metricKey, summary.metrics[metricKey]?.median)}
      unit={unit}
      variant={variant}
    />
  );
}
