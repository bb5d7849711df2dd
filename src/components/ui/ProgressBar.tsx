import { StyleSheet, View } from 'react-native';
import { getSeriesColor, RADIUS, useColors } from '../../theme';

interface Props {
  /** 0 to 1. */
  fraction: number;
  /** Omit it when adjacent text states the same value. */
  label?: string;
  color?: string;
}

export function ProgressBar({ fraction, label, color }: Props) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      } as const)
    : {};
  return (
    <View
      {...accessibilityProps}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: color ?? getSeriesColor(colors, 0),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: 8, borderRadius: RADIUS.pill },
});
