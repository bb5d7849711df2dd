import { getBackend } from '../../benchmark/analysis/summarizeRow';
import {
  formatMetric,
  formatMetricWithUnit,
  formatSpokenMetric,
} from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import { BACKEND_LABELS } from '../../benchmark/metrics/resultLabels';
import { THERMAL_LABELS } from '../../constants/thermalLabels';
import type { TargetResult } from '../../types/result';
import { formatDuration } from '../../utils/formatQuantity';
import {
  FigureTable,
  useIsTableStacked,
  type FigureTableRow,
} from '../../components/charts/FigureTable';
import { ROW_TIMING_KEYS } from '../../components/results/rowText';

interface Props {
  /** One row's results, in repeat order. */
  results: TargetResult[];
}

const COLUMN_KEYS = [...ROW_TIMING_KEYS, 'tokensPerSec'] as const;

function describeConditions(result: TargetResult): string {
  const { status, error, thermalStart, thermalEnd, cooldownMs } = result;
  if (status !== 'ok') {
    return `${status === 'failed' ? 'Failed' : 'Skipped'}. ${error ?? ''}`;
  }
  const thermalLabels = [...new Set([thermalStart, thermalEnd])].flatMap(
    state => (state ? THERMAL_LABELS[state] : []),
  );
  return [
    BACKEND_LABELS[getBackend(result)],
    formatMetricWithUnit('outputTokens', result.outputTokens),
    formatMetricWithUnit('peakMemoryMB', result.peakMemoryMB),
    thermalLabels.join(' to '),
    cooldownMs > 0 && `${formatDuration(cooldownMs)} cooldown`,
    result.isTimingCorrected && 'Timing corrected for late output',
  ]
    .filter(Boolean)
    .join(' · ');
}

function buildTableRow(
  result: TargetResult,
  isStacked: boolean,
): FigureTableRow {
  const repeatNumber = String(result.repeatIndex + 1);
  const remark = describeConditions(result);
  const spokenFigures = COLUMN_KEYS.map(key =>
    formatSpokenMetric(key, result[key]),
  );
  return {
    heading: isStacked ? `Repeat ${repeatNumber}` : repeatNumber,
    cells: COLUMN_KEYS.map(key => ({ text: formatMetric(key, result[key]) })),
    remark,
    sentence: `Repeat ${repeatNumber}: ${spokenFigures.join(', ')}. ${remark}`,
  };
}

export function RepeatTable({ results }: Props) {
  const isStacked = useIsTableStacked();
  return (
    <FigureTable
      title={isStacked ? undefined : '#'}
      headingWidth={16}
      columnTitles={COLUMN_KEYS.map(
        key => `${METRICS[key].label}\n${METRICS[key].unit}`,
      )}
      rows={results.map(result => buildTableRow(result, isStacked))}
    />
  );
}
