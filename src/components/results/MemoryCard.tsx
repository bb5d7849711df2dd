import { StyleSheet, View } from 'react-native';
import {
  getMetricMax,
  type RowReport,
} from '../../benchmark/analysis/rowReports';
import { formatSpokenMetric } from '../../benchmark/metrics/formatMetric';
import { getSeriesColor, SPACE, useColors } from '../../theme';
import { MetricBar } from '../charts/MetricBar';
import { AppText, Card } from '../ui';
import { CardTitle } from './CardTitle';
import { MemoryBackendNote } from './MemoryBackendNote';
import { MetricFigure } from './MetricFigure';
import { RowLine } from './RowLine';

interface Props {
  reports: RowReport[];
}

export function MemoryCard({ reports }: Props) {
  const colors = useColors();
  const scaleMax = getMetricMax(reports, 'peakMemoryMB');
  return (
    <Card style={styles.card}>
      <CardTitle title="Memory peak" />
      {reports.map(({ label, row, summary }) => {
        const memory = summary.metrics.peakMemoryMB;
        return (
          <View
            key={summary.rowIndex}
            accessible
            role="group"
            aria-label={`${label}: peak ${formatSpokenMetric('peakMemoryMB', memory?.median)}.`}
            style={styles.row}
          >
            <RowLine>
              <AppText variant="caption" tone="neutral" style={styles.label}>
                {label}
              </AppText>
              <MetricFigure summary={summary} metricKey="peakMemoryMB" />
            </RowLine>
            <MetricBar
              statistics={memory}
              scaleMax={scaleMax}
              color={getSeriesColor(colors, row.seriesIndex)}
            />
          </View>
        );
      })}
      <MemoryBackendNote reports={reports} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { gap: SPACE.xs },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
});
