import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACE } from '../../theme';

interface Props {
  first: ReactNode;
  second: ReactNode;
}

/** Two columns in a wide window and one otherwise. Children keep their state across the switch. */
export function SplitColumns({ first, second }: Props) {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xl },
  column: { flex: 1 },
});
