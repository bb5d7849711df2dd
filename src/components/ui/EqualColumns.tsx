import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../theme';

interface Props {
  /** Below this width at normal text size, the columns wrap. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Places its children side by side, and wraps them when large text needs the room. */
export function EqualColumns({ minColumnWidth = 120, children }: Props) {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.column, { flexBasis }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
