import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Visible text under the switch. */
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, caption, isOn, onChange, isDisabled }: Props) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.toggle}
    >
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.primary : colors.switchTrack },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.switchThumb }]} />
      </View>
      {caption ? (
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  track: {
    width: 46,
    padding: 2,
    borderRadius: RADIUS.pill,
    alignItems: 'flex-start',
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
