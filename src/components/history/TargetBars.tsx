import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getRunLetter } from '../../benchmark/compare/compareRuns';
import { describeMissingFigure } from '../../benchmark/compare/describeTarget';
import type { MatchedTarget } from '../../benchmark/compare/matchTargets';
import {
  formatMetric,
  formatSpokenMetric,
} from '../../benchmark/metrics/formatMetric';
import { getSeriesColor, SPACE, useColors } from '../../theme';
import type { MetricKey } from '../../types/summary';
import { MetricBar } from '../charts/MetricBar';
import { AppText } from '../ui';
import { RunLine } from './RunLine';

/** Fixed, so that every bar has the same length at the same value. */
const FIGURE_WIDTH = 54;

interface Props {
  target: MatchedTarget;
  metricKey: MetricKey;
  scaleMax: number;
}

export function TargetBars({ target, metricKey, scaleMax }: Props) {
  const colors = useColors();
  const figureStyle = { width: FIGURE_WIDTH * useWindowDimensions().fontScale };
  const spokenFigures = target.reports.map((report, runIndex) => {
    const statistics = report?.summary.metrics[metricKey];
    const figure = statistics
      ? formatSpokenMetric(metricKey, statistics.median)
      : describeMissingFigure(report).text.toLowerCase();
    return `run ${getRunLetter(runIndex)} ${figure}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${target.label}: ${spokenFigures.join(', ')}`}
      style={styles.group}
    >
      <AppText variant="footnote" tone="neutral" isBold>
        {target.label}
      </AppText>
      {target.reports.map((report, runIndex) => {
        const statistics = report?.summary.metrics[metricKey];
        if (!statistics) {
          const { text, tone } = describeMissingFigure(report);
          return (
            <RunLine key={runIndex} runIndex={runIndex}>
              <AppText variant="footnote" tone={tone}>
                {text}
              </AppText>
            </RunLine>
          );
        }
        return (
          <RunLine key={runIndex} runIndex={runIndex}>
            <View style={styles.barRow}>
              <View style={styles.bar}>
                <MetricBar
                  value={statistics.median}
                  range={statistics}
                  scaleMax={scaleMax}
                  color={getSeriesColor(colors, runIndex)}
                />
              </View>
              <AppText
                variant="footnote"
                align="right"
                isBold
                isFigure
                style={figureStyle}
              >
                {formatMetric(metricKey, statistics.median)}
              </AppText>
            </View>
          </RunLine>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  bar: { flex: 1 },
});
