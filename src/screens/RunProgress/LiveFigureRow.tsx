import { formatMetric } from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import { EqualColumns, Figure } from '../../components/ui';
import { THERMAL_LABELS, THERMAL_TONES } from '../../constants/thermalLabels';
import { useAppState } from '../../hooks/useAppState';
import type { MetricKey } from '../../types/summary';
import { MISSING_VALUE } from '../../utils/formatQuantity';

interface Props {
  label: string;
  field: 'loadMs' | 'firstTokenMs' | 'memoryMB';
  metricKey: MetricKey;
}

function LiveMetric({ label, field, metricKey }: Props) {
  const value = useAppState('run', state => state.live[field]);
  return (
    <Figure
      label={label}
      value={formatMetric(metricKey, value)}
      unit={value === null ? undefined : METRICS[metricKey].unit}
    />
  );
}

function LiveThermalState() {
  const thermalState = useAppState('run', state => state.live.thermalState);
  return (
    <Figure
      label="Thermal"
      value={thermalState ? THERMAL_LABELS[thermalState] : MISSING_VALUE}
      tone={thermalState ? THERMAL_TONES[thermalState] : undefined}
    />
  );
}

/** Each figure subscribes to its own field, so that an update renders only what changed. */
export function LiveFigureRow() {
  // Two pairs, so that a narrow card wraps to two by two.
  return (
    <EqualColumns minColumnWidth={150}>
      <EqualColumns minColumnWidth={64}>
        <LiveMetric label="Load" field="loadMs" metricKey="loadMs" />
        <LiveMetric
          label="First output"
          field="firstTokenMs"
          metricKey="firstTokenMs"
        />
      </EqualColumns>
      <EqualColumns minColumnWidth={64}>
        <LiveMetric label="Memory" field="memoryMB" metricKey="peakMemoryMB" />
        <LiveThermalState />
      </EqualColumns>
    </EqualColumns>
  );
}
