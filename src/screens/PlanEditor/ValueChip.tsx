import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../components/ui';
import {
  getToneColors,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
  useColors,
} from '../../theme';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ValueChip({ label, isSelected, onPress }: Props) {
  const tone = isSelected ? 'accent' : 'neutral';
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: background }]}
    >
      {isSelected && <Check size={14} color={foreground} />}
      <AppText variant="footnote" tone={tone} isBold isFigure>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
});
