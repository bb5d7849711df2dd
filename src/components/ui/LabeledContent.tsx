import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACE } from '../../theme';

interface Props {
  label: ReactNode;
  children: ReactNode;
}

/** Fills the rest of a row with a label and a badge or value beside it, or under it when text is large. */
export function LabeledContent({ label, children }: Props) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.container, isStacked ? styles.stack : styles.row]}>
      <View style={isStacked ? styles.stackedLabel : styles.container}>
        {label}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stack: { alignItems: 'flex-start', gap: SPACE.xs },
  stackedLabel: { alignSelf: 'stretch' },
});
