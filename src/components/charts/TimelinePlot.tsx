import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Timeline } from '../../benchmark/analysis/buildTimeline';
import { SPACE, useColors } from '../../theme';
import { formatNumber } from '../../utils/formatQuantity';
import { AppText } from '../ui';
import { getBandFill } from './thermalBandFill';
import { getAxisMax, type PlotScale } from './timelineGeometry';

interface Props {
  timeline: Timeline;
  title: string;
  maxValue: number;
  /** Includes the axis labels; 0 before the first layout. */
  width: number;
  /** At normal text size. */
  height: number;
  /** The heights of the grid lines as fractions of the axis, from the top. */
  gridFractions: number[];
  renderSeries(scale: PlotScale): ReactNode;
}

export const AXIS_WIDTH = 42;
/** Keeps the strokes inside the drawing, and the grid level with the axis labels. */
const VERTICAL_INSET = 7;
const HORIZONTAL_INSET = 3;

/** One zero-based value axis over the run's time, with the thermal bands behind it. */
export function TimelinePlot(props: Props) {
  const { timeline, title, gridFractions } = props;
  const { fontScale } = useWindowDimensions();
  const axisWidth = AXIS_WIDTH * fontScale;
  const width = props.width - axisWidth;
  const height = props.height * fontScale;
  const inset = VERTICAL_INSET * fontScale;
  const colors = useColors();
  const axisMax = getAxisMax(props.maxValue);
  const getX = (timeMs: number) =>
    HORIZONTAL_INSET +
    (timeMs / Math.max(timeline.durationMs, 1)) *
      (width - 2 * HORIZONTAL_INSET);
  const getY = (value: number) =>
    inset + (1 - value / axisMax) * (height - 2 * inset);
  const gridValues = gridFractions.map(fraction => fraction * axisMax);
  return (
    <View style={styles.container}>
      <AppText variant="caption" tone="neutral">
        {title}
      </AppText>
      <View style={[styles.body, { height }]}>
        <View style={styles.axis}>
          {gridValues.map(value => (
            <AppText key={value} variant="caption" tone="neutral" isFigure>
              {formatNumber(value)}
            </AppText>
          ))}
        </View>
        {width > 0 && (
          <Svg width={width} height={height} style={styles.drawing}>
            {timeline.thermalBands.map(({ state, startMs, endMs }, index) => (
              <Rect
                key={index}
                x={getX(startMs)}
                y={getY(axisMax)}
                width={Math.max(getX(endMs) - getX(startMs), 2)}
                height={getY(0) - getY(axisMax)}
                fill={getBandFill(colors, state)}
              />
            ))}
            <Path
              d={gridValues.map(value => `M0 ${getY(value)}H${width}`).join('')}
              stroke={colors.divider}
            />
            {props.renderSeries({ getX, getY })}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  body: { flexDirection: 'row' },
  axis: { justifyContent: 'space-between' },
  // Out of the layout, so that the previous width cannot hold the card open after a rotation.
  drawing: { position: 'absolute', right: 0 },
});
