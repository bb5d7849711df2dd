import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import type {
  Timeline,
  TimelinePoint,
} from '../../benchmark/analysis/buildTimeline';
import { THERMAL_TONES } from '../../constants/thermalLabels';
import { getSeriesColor, getToneColors, useColors } from '../../theme';

interface Props {
  timeline: Timeline;
  speedAxisMax: number;
  memoryAxisMax: number;
}

export const PLOT_HEIGHT = 132;
/** Keeps the strokes inside the drawing, and the grid level with the axis labels. */
const VERTICAL_INSET = 7;
const HORIZONTAL_INSET = 3;
export const GRID_FRACTIONS = [1, 0.5, 0];

function getY(fraction: number): number {
  return VERTICAL_INSET + (1 - fraction) * (PLOT_HEIGHT - 2 * VERTICAL_INSET);
}

export function TimelinePlot({ timeline, speedAxisMax, memoryAxisMax }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const getX = (timeMs: number) =>
    HORIZONTAL_INSET +
    (timeMs / Math.max(timeline.durationMs, 1)) *
      (width - 2 * HORIZONTAL_INSET);
  const buildPath = (points: TimelinePoint[], axisMax: number) => {
    const coordinates = points.map(
      ({ timeMs, value }) =>
        `${getX(timeMs).toFixed(1)} ${getY(value / axisMax).toFixed(1)}`,
    );
    // The closing stub makes a single point visible.
    return `M${coordinates.join('L')}h0.1`;
  };
  return (
    <View
      style={styles.plot}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          {timeline.thermalBands.map(({ state, startMs, endMs }, index) => (
            <Rect
              key={index}
              x={getX(startMs)}
              y={getY(1)}
              width={Math.max(getX(endMs) - getX(startMs), 2)}
              height={getY(0) - getY(1)}
              fill={getToneColors(colors, THERMAL_TONES[state]).background}
            />
          ))}
          {GRID_FRACTIONS.map(fraction => (
            <Line
              key={fraction}
              x1={0}
              x2={width}
              y1={getY(fraction)}
              y2={getY(fraction)}
              stroke={colors.divider}
            />
          ))}
          <Path
            d={`${buildPath(timeline.memoryLine, memoryAxisMax)}V${getY(0)}H${getX(timeline.memoryLine[0]?.timeMs ?? 0)}Z`}
            fill={colors.mutedText}
            fillOpacity={0.12}
            stroke={colors.mutedText}
            strokeOpacity={0.25}
          />
          {timeline.speedLines.map(({ seriesIndex, points }, index) => (
            <Path
              key={index}
              d={buildPath(points, speedAxisMax)}
              fill="none"
              stroke={getSeriesColor(colors, seriesIndex)}
              strokeWidth={points.length === 1 ? 5 : 2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
});
