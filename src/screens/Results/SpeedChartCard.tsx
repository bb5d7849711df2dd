import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  buildTimeline,
  type Timeline,
} from '../../benchmark/analysis/buildTimeline';
import {
  describeSlowdown,
  findLargestSlowdown,
} from '../../benchmark/analysis/conclusionNotes';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { formatSpokenMetric } from '../../benchmark/metrics/formatMetric';
import { getBandFill } from '../../components/charts/thermalBandFill';
import { TimelineChart } from '../../components/charts/TimelineChart';
import { RowLine } from '../../components/results/RowLine';
import { AppText, Badge, Card, SeriesDot } from '../../components/ui';
import { THERMAL_LABELS } from '../../constants/thermalLabels';
import { SPACE, useColors } from '../../theme';
import type { TargetResult } from '../../types/result';
import type { BenchmarkRun } from '../../types/run';
import { THERMAL_STATES, type ThermalState } from '../../types/thermal';
import { formatDuration } from '../../utils/formatQuantity';
import { CardTitle } from '../../components/results/CardTitle';

interface Props {
  run: BenchmarkRun;
  reports: RowReport[];
  results: TargetResult[];
}

function describeChart(timeline: Timeline, bandStates: ThermalState[]): string {
  const speed = formatSpokenMetric('tokensPerSec', timeline.maxTokensPerSec);
  const memory = formatSpokenMetric('peakMemoryMB', timeline.maxMemoryMB);
  const hottestState = bandStates[bandStates.length - 1] ?? 'nominal';
  return `Chart of ${formatDuration(timeline.durationMs)}: highest ${speed}, highest ${memory}, hottest thermal state ${hottestState}.`;
}

function LegendEntry({ mark, label }: { mark: ReactNode; label: string }) {
  return (
    <View style={styles.entry}>
      {mark}
      <AppText variant="caption" tone="neutral" style={styles.entryLabel}>
        {label}
      </AppText>
    </View>
  );
}

export function SpeedChartCard({ run, reports, results }: Props) {
  const colors = useColors();
  const timeline = useMemo(
    () => buildTimeline(run.rows, results),
    [run.rows, results],
  );
  if (!timeline) {
    return null;
  }
  const slowdown = findLargestSlowdown(reports);
  const targetNames = new Map(
    reports.map(({ row }) => [row.seriesIndex, row.targetName]),
  );
  const bandStates = THERMAL_STATES.filter(state =>
    timeline.thermalBands.some(band => band.state === state),
  );
  return (
    <Card>
      <RowLine>
        <CardTitle title="Speed over time" />
        {slowdown && (
          <Badge label={`Slowed ${slowdown.percent}%`} tone="warning" />
        )}
      </RowLine>
      <TimelineChart
        timeline={timeline}
        label={describeChart(timeline, bandStates)}
      />
      <View aria-hidden style={styles.legend}>
        {[...targetNames].map(([seriesIndex, name]) => (
          <LegendEntry
            key={seriesIndex}
            mark={<SeriesDot seriesIndex={seriesIndex} />}
            label={name}
          />
        ))}
        {bandStates.map(state => (
          <LegendEntry
            key={state}
            mark={
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: getBandFill(colors, state) },
                ]}
              />
            }
            label={`Thermal: ${THERMAL_LABELS[state]}`}
          />
        ))}
      </View>
      {slowdown && (
        <AppText variant="footnote" tone="neutral">
          {describeSlowdown(slowdown)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  swatch: { width: 12, height: 12, borderRadius: 2 },
  entryLabel: { flexShrink: 1 },
});
