import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACE } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
}

/** A read-only label and value inside a `Card`. */
export function DetailRow({ label, value }: Props) {
  const isRow = !useIsLargeText();
  return (
    <View accessible style={isRow && styles.row}>
      <AppText variant="footnote" tone="neutral" style={isRow && styles.label}>
        {label}
      </AppText>
      <AppText
        variant="footnote"
        align={isRow ? 'right' : undefined}
        isFigure
        selectable
        style={isRow && styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0 },
});
