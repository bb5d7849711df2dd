import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRunLetter } from '../../../benchmark/compare/compareRuns';
import { describeMissingFigure } from '../../../benchmark/compare/describeTarget';
import type { MatchedTarget } from '../../../benchmark/compare/matchTargets';
import { formatSpokenMetric } from '../../../benchmark/metrics/formatMetric';
import { SPACE } from '../../../theme';
import type { MetricKey } from '../../../types/summary';
import { AppText } from '../../ui';
import { listChangeLabels } from './changeLabels';
import { RunBar } from './RunBar';
import { RunLine } from './RunLine';

interface Props {
  target: MatchedTarget;
  metricKey: MetricKey;
  scaleMax: number;
  baselineIndex: number;
}

export const TargetBars = memo(function TargetBarsContent(props: Props) {
  const { target, metricKey, scaleMax, baselineIndex } = props;
  const changes = listChangeLabels(target, metricKey, baselineIndex);
  const lines = target.reports.map((report, runIndex) => ({
    letter: getRunLetter(runIndex),
    statistics: report?.summary.metrics[metricKey],
    change: changes[runIndex],
    absence: describeMissingFigure(report),
  }));
  const clauses = lines.map(({ letter, statistics, change, absence }) => {
    const figure = statistics
      ? formatSpokenMetric(metricKey, statistics.median)
      : absence.text.toLowerCase();
    return `run ${letter} ${figure}${change ? `, ${change.spokenText}` : ''}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${target.label}: ${clauses.join(', ')}`}
      style={styles.group}
    >
      <AppText variant="footnote" isBold>
        {target.label}
      </AppText>
      {lines.map(({ statistics, change, absence }, runIndex) => (
        <RunLine key={runIndex} runIndexes={[runIndex]}>
          {statistics ? (
            <RunBar
              runIndex={runIndex}
              metricKey={metricKey}
              statistics={statistics}
              scaleMax={scaleMax}
              change={change}
            />
          ) : (
            <AppText variant="footnote" tone={absence.tone}>
              {absence.text}
            </AppText>
          )}
        </RunLine>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
