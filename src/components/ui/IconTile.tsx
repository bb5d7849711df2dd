import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { getToneColors, RADIUS, useColors, type Tone } from '../../theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  /** An 80 pt circle instead of the 36 pt tile. */
  isLarge?: boolean;
}

export function IconTile({ icon: Icon, tone = 'accent', isLarge }: Props) {
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isLarge && styles.largeTile,
        { backgroundColor: background },
      ]}
    >
      <Icon size={isLarge ? 38 : 18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: 80, height: 80, borderRadius: RADIUS.pill },
});
