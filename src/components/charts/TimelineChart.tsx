import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Timeline } from '../../benchmark/analysis/buildTimeline';
import { getSeriesColor, SPACE, useColors } from '../../theme';
import { formatDuration, formatNumber } from '../../utils/formatQuantity';
import { AppText } from '../ui';
import {
  buildLinePath,
  buildStepPath,
  type PlotScale,
} from './timelineGeometry';
import { AXIS_WIDTH, TimelinePlot } from './TimelinePlot';

interface Props {
  timeline: Timeline;
  /** The sentence that replaces the drawing for a screen reader. */
  label: string;
}

const TIME_LABEL_ALIGNMENTS = [undefined, 'center', 'right'] as const;

/** Returns the start, middle and end of the axis. Whole minutes are too coarse under ten of them. */
function listTimeLabels(durationMs: number): string[] {
  const fractionDigits = durationMs < 10_000 ? 1 : 0;
  const formatTime = (timeMs: number) =>
    durationMs < 600_000
      ? `${formatNumber(timeMs / 1000, fractionDigits)} s`
      : formatDuration(timeMs);
  return ['0', formatTime(durationMs / 2), formatTime(durationMs)];
}

/** Speed above memory, on one time axis. */
export function TimelineChart({ timeline, label }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { speedLines, memoryLine, durationMs } = timeline;
  const marginLeft = AXIS_WIDTH * useWindowDimensions().fontScale;

  // One path for each color, because every path is a native view.
  function renderSpeed(scale: PlotScale) {
    const seriesIndexes = new Set(speedLines.map(line => line.seriesIndex));
    const hasOnlyDots = speedLines.every(line => line.points.length === 1);
    return [...seriesIndexes].map(seriesIndex => (
      <Path
        key={seriesIndex}
        d={speedLines
          .filter(line => line.seriesIndex === seriesIndex)
          .map(line => buildLinePath(line.points, scale))
          .join('')}
        fill="none"
        stroke={getSeriesColor(colors, seriesIndex)}
        strokeWidth={hasOnlyDots ? 5 : 2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <TimelinePlot
        timeline={timeline}
        title="Speed, tok/s"
        maxValue={timeline.maxTokensPerSec}
        width={width}
        height={124}
        gridFractions={[1, 0.5, 0]}
        renderSeries={renderSpeed}
      />
      <TimelinePlot
        timeline={timeline}
        title="Memory, MB"
        maxValue={timeline.maxMemoryMB}
        width={width}
        height={52}
        gridFractions={[1, 0]}
        renderSeries={scale => (
          <Path
            d={buildStepPath(memoryLine, scale)}
            fill={colors.mutedText}
            fillOpacity={0.2}
            stroke={colors.mutedText}
          />
        )}
      />
      <View style={[styles.timeAxis, { marginLeft }]}>
        {listTimeLabels(durationMs).map((timeLabel, index) => (
          <AppText
            key={index}
            variant="caption"
            tone="neutral"
            align={TIME_LABEL_ALIGNMENTS[index]}
            style={styles.timeLabel}
          >
            {timeLabel}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  timeAxis: {
    flexDirection: 'row',
    marginTop: -SPACE.sm,
  },
  timeLabel: { flex: 1 },
});
