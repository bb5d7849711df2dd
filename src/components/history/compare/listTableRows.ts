import { getRunLetter } from '../../../benchmark/compare/compareRuns';
import type { MatchedTarget } from '../../../benchmark/compare/matchTargets';
import { formatMetric } from '../../../benchmark/metrics/formatMetric';
import { METRICS } from '../../../benchmark/metrics/metricDefinitions';
import { BACKEND_LABELS } from '../../../benchmark/metrics/resultLabels';
import { THERMAL_LABELS } from '../../../constants/thermalLabels';
import type { MetricKey, TargetSummary } from '../../../types/summary';
import { MISSING_VALUE } from '../../../utils/formatQuantity';
import type { FigureTableRow } from '../../charts/FigureTable';
import { listChangeLabels, type ChangeLabel } from './changeLabels';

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

/** Two runs have one change, which gets a column. With more, each change goes under its figure. */
function hasChangeColumn(runCount: number): boolean {
  return runCount === 2;
}

export function listColumnTitles(
  { reports }: MatchedTarget,
  baselineIndex: number,
): string[] {
  const titles = reports.map(
    (_, runIndex) =>
      getRunLetter(runIndex) + (runIndex === baselineIndex ? ' (base)' : ''),
  );
  return hasChangeColumn(reports.length) ? [...titles, 'Change'] : titles;
}

function buildRow(
  heading: string,
  texts: string[],
  changes: (ChangeLabel | null)[] = [],
): FigureTableRow {
  const clauses = texts.map((text, runIndex) =>
    [`run ${getRunLetter(runIndex)} ${text}`, changes[runIndex]?.spokenText]
      .filter(Boolean)
      .join(', '),
  );
  const cells = hasChangeColumn(texts.length)
    ? [
        ...texts.map(text => ({ text })),
        { text: null, annotation: changes.find(Boolean) },
      ]
    : texts.map((text, runIndex) => ({ text, annotation: changes[runIndex] }));
  return { heading, cells, sentence: `${heading}: ${clauses.join('; ')}` };
}

export function listTableRows(
  target: MatchedTarget,
  baselineIndex: number,
): FigureTableRow[] {
  const summaries = target.reports.map(report => report?.summary);
  const metricRows = TABLE_METRICS.map(key =>
    buildRow(
      `${METRICS[key].label}, ${METRICS[key].unit}`,
      summaries.map(summary =>
        formatMetric(key, summary?.metrics[key]?.median),
      ),
      listChangeLabels(target, key, baselineIndex),
    ),
  );
  const conditionRows = Object.entries(CONDITION_ROWS).map(
    ([heading, formatCell]) =>
      buildRow(
        heading,
        summaries.map(
          summary => (summary && formatCell(summary)) ?? MISSING_VALUE,
        ),
      ),
  );
  return [...metricRows, ...conditionRows];
}
