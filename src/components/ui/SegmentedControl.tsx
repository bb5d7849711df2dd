import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useColors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// More segments than this take the widths of their labels, and wrap.
const MAX_EQUAL_SEGMENT_COUNT = 3;

interface Props<Value> {
  label: string;
  /** `tab` switches the content below; `radio` chooses a setting. */
  role: 'tab' | 'radio';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  role,
  options,
  value,
  onChange,
}: Props<Value>) {
  const colors = useColors();
  const hasEqualWidths =
    !useIsLargeText() && options.length <= MAX_EQUAL_SEGMENT_COUNT;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.field }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-label={option.label}
            {...(role === 'tab'
              ? { 'aria-selected': isSelected }
              : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.touchArea, hasEqualWidths && styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <AppText
                variant="footnote"
                isBold
                align="center"
                style={{
                  color: isSelected ? colors.onPrimary : colors.mutedText,
                }}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  touchArea: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.xs,
  },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
});
