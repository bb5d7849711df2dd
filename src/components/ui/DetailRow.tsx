import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
}

/** A read-only label and value inside a `Card`. */
export function DetailRow({ label, value }: Props) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="footnote" tone="neutral" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="footnote"
        align="right"
        isFigure
        selectable
        style={styles.value}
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
