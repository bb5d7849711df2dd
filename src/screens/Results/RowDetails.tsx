import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import {
  selectCountedResults,
  selectRowResults,
} from '../../benchmark/analysis/summarizeRow';
import { formatMetricWithUnit } from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import {
  formatLoadSettings,
  LOAD_SETTING_LABELS,
} from '../../benchmark/plan/loadSettingLabels';
import { CardTitle } from '../../components/results/CardTitle';
import { DetailRow, LoadingMessage } from '../../components/ui';
import { SPACE } from '../../theme';
import { loadSettingsSchema } from '../../types/loadSettings';
import type { TargetResult } from '../../types/result';
import type { MetricKey } from '../../types/summary';
import { formatFileSize } from '../../utils/formatQuantity';
import { ApplySettingsButton } from './ApplySettingsButton';
import { RepeatTable } from './RepeatTable';
import { ResultsContext } from './resultsContext';
import { StatisticsTable } from './StatisticsTable';

interface Props {
  report: RowReport;
}

const DETAIL_KEYS: MetricKey[] = [
  'replyMs',
  'outputTokens',
  'decodeTokensPerSec',
  'engineDecodeTokensPerSec',
  'promptTokens',
  'promptTokensPerSec',
  'enginePromptTokensPerSec',
];

function listFigures({ summary }: RowReport, firstResult?: TargetResult) {
  const figures: [string, MetricKey, number | null | undefined][] = [
    ['First load', 'loadMs', summary.firstLoadMs],
    ['Later loads', 'loadMs', summary.laterLoadMs],
    ...DETAIL_KEYS.map((key): (typeof figures)[number] => [
      METRICS[key].label,
      key,
      summary.metrics[key]?.median,
    ]),
    [
      'Memory before load',
      'peakMemoryMB',
      firstResult?.memoryDetail?.baselineMB,
    ],
    ['GPU buffers', 'peakMemoryMB', firstResult?.memoryDetail?.gpuBufferMB],
  ];
  return figures
    .filter(([, , value]) => typeof value === 'number')
    .map(([label, key, value]) => ({
      label,
      value: formatMetricWithUnit(key, value),
    }));
}

function listSettings({ row }: RowReport, firstResult?: TargetResult) {
  const requested = formatLoadSettings(row.loadSettings);
  const effective = formatLoadSettings(
    firstResult?.effectiveSettings ?? row.loadSettings,
  );
  const file = [row.fileName, row.quantization, formatFileSize(row.sizeBytes)];
  return [
    { label: 'File', value: file.filter(Boolean).join(' · ') },
    ...loadSettingsSchema.keyof().options.map(key => ({
      label: LOAD_SETTING_LABELS[key],
      value:
        effective[key] === requested[key]
          ? effective[key]
          : `${effective[key]} (set to ${requested[key]})`,
    })),
  ];
}

export function RowDetails({ report }: Props) {
  const results = useContext(ResultsContext);
  if (!results) {
    return <LoadingMessage message="Loading repeats…" />;
  }
  const rowResults = selectRowResults(results, report.summary.rowIndex);
  const countedResults = selectCountedResults(rowResults);
  const [firstResult] = countedResults;
  const sections = {
    'More figures': listFigures(report, firstResult),
    'Load settings': listSettings(report, firstResult),
  };
  return (
    <View style={styles.details}>
      <View style={styles.section}>
        <CardTitle title="Repeats" />
        <RepeatTable results={rowResults} />
        {countedResults.length > 1 && (
          <StatisticsTable summary={report.summary} />
        )}
      </View>
      {Object.entries(sections).map(([title, entries]) => (
        <View key={title} style={styles.section}>
          <CardTitle title={title} />
          {entries.map(entry => (
            <DetailRow key={entry.label} {...entry} />
          ))}
        </View>
      ))}
      <ApplySettingsButton report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
  section: { gap: SPACE.sm },
});
