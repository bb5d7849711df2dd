import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import type { SampleStatistics } from '../../types/summary';

interface Props {
  /** The median is the bar, and the range is a whisker. */
  statistics: SampleStatistics | undefined;
  /** The value at the right end. Bars that are compared share it; the left end is 0. */
  scaleMax: number;
  color: string;
}

const BAR_HEIGHT = 8;
const WHISKER_WIDTH = 1.5;
/** The two ends of a narrower whisker would merge into one mark. */
const MIN_WHISKER_PERCENT = 1;

/** Has no accessible content: the enclosing row states the figure. */
export function MetricBar({ statistics, scaleMax, color }: Props) {
  const colors = useColors();
  const getPercent = (value = 0) =>
    scaleMax > 0 ? (value / scaleMax) * 100 : 0;
  const minPercent = getPercent(statistics?.min);
  const rangePercent = getPercent(statistics?.max) - minPercent;
  return (
    <View style={[styles.track, { backgroundColor: colors.field }]}>
      <View
        style={[
          styles.bar,
          {
            width: `${getPercent(statistics?.median)}%`,
            backgroundColor: color,
          },
        ]}
      />
      {rangePercent >= MIN_WHISKER_PERCENT && (
        <View
          style={[
            styles.whisker,
            {
              left: `${minPercent}%`,
              width: `${rangePercent}%`,
              borderColor: colors.text,
            },
          ]}
        >
          <View style={[styles.line, { backgroundColor: colors.text }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, marginVertical: 2, borderRadius: RADIUS.pill },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  whisker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    justifyContent: 'center',
    borderLeftWidth: WHISKER_WIDTH,
    borderRightWidth: WHISKER_WIDTH,
  },
  line: { height: WHISKER_WIDTH },
});
