import {
  computeChange,
  type MetricChange,
} from '../../benchmark/compare/computeChange';
import type { MatchedTarget } from '../../benchmark/compare/matchTargets';
import { formatMetric } from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import { BACKEND_LABELS } from '../../benchmark/metrics/resultLabels';
import { THERMAL_LABELS } from '../../constants/thermalLabels';
import type { Tone } from '../../theme';
import type { MetricKey, TargetSummary } from '../../types/summary';
import { formatNumber, MISSING_VALUE } from '../../utils/formatQuantity';

const TABLE_METRICS: MetricKey[] = [
  'tokensPerSec',
  'firstTokenMs',
  'generationMs',
  'replyMs',
  'loadMs',
  'peakMemoryMB',
  'promptTokensPerSec',
  'outputTokens',
];

const CONDITION_ROWS: Record<
  string,
  (summary: TargetSummary) => string | null
> = {
  'Ran on': ({ backend }) => backend && BACKEND_LABELS[backend],
  'Thermal start': ({ thermalStart }) =>
    thermalStart && THERMAL_LABELS[thermalStart],
  Repeats: summary => String(summary.okCount - summary.otherBackendCount),
};

export interface ChangeLabel {
  text: string;
  spokenText: string;
  tone: Tone;
}

export interface TableRowContent {
  label: string;
  /** One for each run. */
  cells: { text: string; change: ChangeLabel | null }[];
}

function formatChange({ verdict, percent }: MetricChange): ChangeLabel {
  const text = `${percent < 0 ? '−' : '+'}${formatNumber(Math.abs(percent))}%`;
  switch (verdict) {
    case 'better':
      return { text, spokenText: `${text}, better`, tone: 'accent' };
    case 'worse':
      return { text, spokenText: `${text}, worse`, tone: 'danger' };
    case 'uncertain':
      return {
        text: `${text}?`,
        spokenText: `${text}, could be noise`,
        tone: 'neutral',
      };
    case 'same':
      return { text: 'Same', spokenText: 'same', tone: 'neutral' };
    case 'incomparable':
      return { text: 'n/a', spokenText: 'not comparable', tone: 'neutral' };
  }
}

export function listTableRows(
  { reports }: MatchedTarget,
  baselineIndex: number,
): TableRowContent[] {
  const baseline = reports[baselineIndex];
  const metricRows = TABLE_METRICS.map(key => ({
    label: `${METRICS[key].label}, ${METRICS[key].unit}`,
    cells: reports.map(report => {
      const change =
        baseline && report && report !== baseline
          ? computeChange(key, baseline.summary, report.summary)
          : null;
      return {
        text: formatMetric(key, report?.summary.metrics[key]?.median),
        change: change && formatChange(change),
      };
    }),
  }));
  const conditionRows = Object.entries(CONDITION_ROWS).map(
    ([label, formatCell]) => ({
      label,
      cells: reports.map(report => ({
        text: (report && formatCell(report.summary)) ?? MISSING_VALUE,
        change: null,
      })),
    }),
  );
  return [...metricRows, ...conditionRows];
}
