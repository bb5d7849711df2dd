import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useFocusCheck } from '../../hooks/useFocusCheck';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}: Props) {
  const isScreenFocused = useFocusCheck();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      // The second tap of a double tap can arrive after the first has navigated.
      onPress={event => isScreenFocused() && onPress?.(event)}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
