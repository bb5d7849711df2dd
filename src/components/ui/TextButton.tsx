import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibleLabel?: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
  /** `right` aligns a short label with the end of a row. */
  align?: 'right';
}

export function TextButton({
  label,
  accessibleLabel = label,
  onPress,
  tone = 'accent',
  isDisabled,
  align,
}: Props) {
  return (
    <Touchable
      aria-label={accessibleLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="footnote" tone={tone} align={align} isBold>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
