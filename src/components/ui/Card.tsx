import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme';

/** A padded card whose children stack 12 pt apart. */
export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.md },
});
