import { StyleSheet, View } from 'react-native';
import { getSeriesColor, RADIUS, useColors } from '../../theme';

interface Props {
  seriesIndex: number;
}

export function SeriesDot({ seriesIndex }: Props) {
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: getSeriesColor(useColors(), seriesIndex) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
