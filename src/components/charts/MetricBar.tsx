import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

interface Props {
  value: number;
  /** The value at the right end. Bars that are compared share it; the left end is 0. */
  scaleMax: number;
  color: string;
  /** Drawn as a whisker. */
  range?: { min: number; max: number };
}

const HEIGHT = 12;
const BAR_SHAPE = { y: 2, height: 8, rx: 4 };
/** Keeps a whisker at the scale's maximum inside the drawing. */
const SCALE_WIDTH_PERCENT = 98;

/** Hidden from screen readers: the enclosing row states the figure. */
export function MetricBar({ value, scaleMax, color, range }: Props) {
  const colors = useColors();
  const getOffset = (figure: number) =>
    `${scaleMax > 0 ? (figure / scaleMax) * SCALE_WIDTH_PERCENT : 0}%`;
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...BAR_SHAPE} width="100%" fill={colors.field} />
        <Rect {...BAR_SHAPE} width={getOffset(value)} fill={color} />
        {range && range.max > range.min && (
          <G stroke={colors.text} strokeWidth={1.5}>
            <Line
              x1={getOffset(range.min)}
              x2={getOffset(range.max)}
              y1={HEIGHT / 2}
              y2={HEIGHT / 2}
            />
            {[range.min, range.max].map(end => (
              <Line
                key={end}
                x1={getOffset(end)}
                x2={getOffset(end)}
                y1={0}
                y2={HEIGHT}
              />
            ))}
          </G>
        )}
      </Svg>
    </View>
  );
}
