import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme';

interface Props {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: Props) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.mutedText };
  return (
    <View style={[styles.mark, colorStyle]}>
      {isSelected && (
        <Check size={14} strokeWidth={3} color={colors.onPrimary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
