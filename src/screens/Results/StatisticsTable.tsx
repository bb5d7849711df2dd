import {
  formatMetric,
  formatSpokenMetric,
} from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import { getSpreadPercent } from '../../benchmark/statistics/sampleStatistics';
import type {
  MetricKey,
  SampleStatistics,
  TargetSummary,
} from '../../types/summary';
import { formatNumber, MISSING_VALUE } from '../../utils/formatQuantity';
import {
  FigureTable,
  type FigureTableRow,
} from '../../components/charts/FigureTable';

interface Props {
  summary: TargetSummary;
}

const ROW_KEYS: MetricKey[] = [
  'tokensPerSec',
  'loadMs',
  'firstTokenMs',
  'generationMs',
  'replyMs',
  'peakMemoryMB',
];

function buildTableRow(
  key: MetricKey,
  statistics: SampleStatistics,
): FigureTableRow {
  const spreadPercent = getSpreadPercent(statistics);
  const spread =
    spreadPercent === null
      ? MISSING_VALUE
      : `${formatNumber(spreadPercent, 1)}%`;
  const median = formatMetric(key, statistics.median);
  const min = formatMetric(key, statistics.min);
  const max = formatMetric(key, statistics.max);
  return {
    heading: `${METRICS[key].label}, ${METRICS[key].unit}`,
    cells: [median, min, max, spread].map(text => ({ text })),
    sentence: `Median ${formatSpokenMetric(key, statistics.median)}, from ${min} to ${max}, spread ${spread}.`,
  };
}

export function StatisticsTable({ summary }: Props) {
  return (
    <FigureTable
      title="All repeats"
      headingWidth={80}
      columnTitles={['Median', 'Min', 'Max', 'Spread']}
      rows={ROW_KEYS.flatMap(key => {
        const statistics = summary.metrics[key];
        return statistics ? buildTableRow(key, statistics) : [];
      })}
    />
  );
}
