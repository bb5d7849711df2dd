import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import {
  getToneColors,
  RADIUS,
  SPACE,
  useColors,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: Props) {
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={12} color={foreground} />}
      <AppText
        variant="caption"
        tone={tone}
        isBold
        isFigure
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
