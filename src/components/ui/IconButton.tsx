import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import {
  getToneColors,
  MIN_TOUCH_SIZE,
  RADIUS,
  useColors,
  type Tone,
} from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws the icon on a circle in the tone's tint. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone,
  isFilled,
  isDisabled,
}: Props) {
  const colors = useColors();
  const { foreground, background } = getToneColors(colors, tone ?? 'neutral');
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: background }]}
    >
      <Icon size={20} color={tone ? foreground : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
