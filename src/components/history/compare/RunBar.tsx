import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMetric } from '../../../benchmark/metrics/formatMetric';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { getSeriesColor, SPACE, useColors } from '../../../theme';
import type { MetricKey, SampleStatistics } from '../../../types/summary';
import { MetricBar } from '../../charts/MetricBar';
import { AppText } from '../../ui';
import type { ChangeLabel } from './changeLabels';
import { getRunSeriesIndex } from './runSeries';

interface Props {
  runIndex: number;
  metricKey: MetricKey;
  statistics: SampleStatistics;
  scaleMax: number;
  change: ChangeLabel | null | undefined;
}

/** Fixed, so that every bar has the same length at the same value. */
const TEXT_WIDTH = 50;

/** One run's bar, figure and change. Large text moves the bar below them. */
export function RunBar(props: Props) {
  const { runIndex, metricKey, statistics, scaleMax, change } = props;
  const colors = useColors();
  const isStacked = useIsLargeText();
  const textStyle = { width: TEXT_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={[styles.line, isStacked && styles.stack]}>
      <View style={isStacked ? styles.stackedBar : styles.bar}>
        <MetricBar
          statistics={statistics}
          scaleMax={scaleMax}
          color={getSeriesColor(colors, getRunSeriesIndex(runIndex))}
        />
      </View>
      <AppText
        variant="footnote"
        align={isStacked ? undefined : 'right'}
        isBold
        isFigure
        style={textStyle}
      >
        {formatMetric(metricKey, statistics.median)}
      </AppText>
      <AppText
        variant="footnote"
        align="right"
        tone={change?.tone}
        isFigure
        style={textStyle}
      >
        {change?.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stack: { flexWrap: 'wrap-reverse', justifyContent: 'space-between' },
  bar: { flex: 1 },
  stackedBar: { width: '100%' },
});
