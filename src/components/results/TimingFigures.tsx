import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import {
  getBackendLabel,
  OUTPUT_DEFECT_LABELS,
} from '../../benchmark/metrics/resultLabels';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getSeriesColor, SPACE, useColors } from '../../theme';
import { MetricBar } from '../charts/MetricBar';
import { Badge } from '../ui';
import { MetricFigure } from './MetricFigure';
import { RowHeader } from './RowHeader';
import { ROW_TIMING_KEYS, type SweepStanding } from './rowText';

export interface TimingFiguresProps {
  report: RowReport;
  scaleMax: number;
  standing: SweepStanding | null;
  /** The card states the backend once for all rows. */
  isBackendShared: boolean;
}

function RowBadges({ report, standing, isBackendShared }: TimingFiguresProps) {
  const { row, summary } = report;
  const defect = summary.output?.defect;
  const backendLabel = getBackendLabel(summary);
  const isBackendStated =
    isBackendShared || row.sweepLabel?.includes(backendLabel);
  return (
    <>
      {!isBackendStated && <Badge label={backendLabel} />}
      {standing === 'best' && <Badge label="Best" tone="accent" />}
      {standing === 'ahead' && <Badge label="Ahead" />}
      {defect && <Badge label={OUTPUT_DEFECT_LABELS[defect]} tone="warning" />}
    </>
  );
}

/** A measured row's name, speed, bar and durations. */
export function TimingFigures(props: TimingFiguresProps) {
  const colors = useColors();
  const { row, summary } = props.report;
  const durationStyle = useIsLargeText() ? styles.half : styles.third;
  return (
    <>
      <RowHeader row={row} badges={<RowBadges {...props} />}>
        <MetricFigure
          summary={summary}
          metricKey="tokensPerSec"
          variant="heading"
        />
      </RowHeader>
      <MetricBar
        statistics={summary.metrics.tokensPerSec}
        scaleMax={props.scaleMax}
        color={getSeriesColor(colors, row.seriesIndex)}
      />
      <View style={styles.durations}>
        {ROW_TIMING_KEYS.map(key => (
          <View key={key} style={durationStyle}>
            <MetricFigure summary={summary} metricKey={key} hasLabel />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  durations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingRight: SPACE.xl,
  },
  half: { minWidth: '48%' },
  third: { minWidth: '31%' },
});
