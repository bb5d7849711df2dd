import { StyleSheet, View } from 'react-native';
import {
  getMetricMax,
  type RowReport,
} from '../../benchmark/analysis/rowReports';
import { formatSpokenMetric } from '../../benchmark/metrics/formatMetric';
import { MetricBar } from '../../components/charts/MetricBar';
import { AppText, Card } from '../../components/ui';
import { getSeriesColor, useColors } from '../../theme';
import { CardTitle } from './CardTitle';
import { MetricFigure } from './MetricFigure';
import { RowCaption } from './RowCaption';

interface Props {
  reports: RowReport[];
}

export function MemoryCard({ reports }: Props) {
  const colors = useColors();
  const scaleMax = getMetricMax(reports, 'peakMemoryMB');
  const backends = new Set(reports.map(report => report.summary.backend));
  return (
    <Card style={styles.card}>
      <CardTitle title="Memory peak" />
      {reports.map(({ label, row, summary }) => {
        const memory = summary.metrics.peakMemoryMB;
        return (
          <View
            key={summary.rowIndex}
            accessible
            role="img"
            aria-label={`${label}: peak ${formatSpokenMetric('peakMemoryMB', memory?.median)}.`}
          >
            <RowCaption row={row} />
            <MetricFigure summary={summary} metricKey="peakMemoryMB" />
            <MetricBar
              value={memory?.median ?? 0}
              range={memory}
              scaleMax={scaleMax}
              color={getSeriesColor(colors, row.seriesIndex)}
            />
          </View>
        );
      })}
      {backends.size > 1 && (
        <AppText variant="caption" tone="neutral">
          GPU and CPU memory are counted differently, so don't compare them.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
