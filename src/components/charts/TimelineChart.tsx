import { StyleSheet, View } from 'react-native';
import type { Timeline } from '../../benchmark/analysis/buildTimeline';
import { SPACE } from '../../theme';
import { formatDuration, formatNumber } from '../../utils/formatQuantity';
import { AppText } from '../ui';
import { GRID_FRACTIONS, PLOT_HEIGHT, TimelinePlot } from './TimelinePlot';

interface Props {
  timeline: Timeline;
  /** The sentence that replaces the drawing for a screen reader. */
  label: string;
}

/** Rounds up to a value of 2 or more whose half is also a round integer. */
function getAxisMax(maxValue: number): number {
  const half = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = Math.max(magnitude / 2, 1);
  return Math.ceil(half / step) * step * 2;
}

/** Whole minutes are too coarse for an axis under ten minutes. */
function formatAxisTime(durationMs: number): string {
  const seconds = durationMs / 1000;
  return seconds < 600
    ? `${formatNumber(seconds, seconds < 10 ? 1 : 0)} s`
    : formatDuration(durationMs);
}

function Axis({ max, align }: { max: number; align?: 'right' }) {
  return (
    <View style={styles.axis}>
      {GRID_FRACTIONS.map(fraction => (
        <AppText
          key={fraction}
          variant="caption"
          tone="neutral"
          align={align}
          isFigure
        >
          {formatNumber(max * fraction)}
        </AppText>
      ))}
    </View>
  );
}

/** Speed on the left axis and memory on the right, both from zero. */
export function TimelineChart({ timeline, label }: Props) {
  const speedAxisMax = getAxisMax(timeline.maxTokensPerSec);
  const memoryAxisMax = getAxisMax(timeline.maxMemoryMB);
  return (
    <View accessible role="img" aria-label={label}>
      <Ends start="tok/s" end="MB" />
      <View style={styles.body}>
        <Axis max={speedAxisMax} align="right" />
        <View style={styles.plot}>
          <TimelinePlot
            timeline={timeline}
            speedAxisMax={speedAxisMax}
            memoryAxisMax={memoryAxisMax}
          />
          <Ends start="0 s" end={formatAxisTime(timeline.durationMs)} />
        </View>
        <Axis max={memoryAxisMax} />
      </View>
    </View>
  );
}

function Ends({ start, end }: { start: string; end: string }) {
  return (
    <View style={styles.ends}>
      <AppText variant="caption" tone="neutral">
        {start}
      </AppText>
      <AppText variant="caption" tone="neutral">
        {end}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: SPACE.sm, marginTop: SPACE.xs },
  axis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1 },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
