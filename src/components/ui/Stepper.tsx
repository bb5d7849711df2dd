import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { NumberRange } from '../../constants/limits';
import { RADIUS, useColors } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range, onChange }: Props) {
  const colors = useColors();
  function changeValue(newValue: number) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${newValue}`);
  }
  return (
    <FieldFrame label={label}>
      <View style={[styles.box, { backgroundColor: colors.field }]}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
        />
        <AppText isFigure>{value}</AppText>
        <IconButton
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 1,
    borderRadius: RADIUS.sm,
  },
});
