import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from './AppText';
import { Toggle } from './Toggle';

interface Props extends ComponentProps<typeof Toggle> {
  description: string;
}

/** A switch with its label and description, inside a `Card`. */
export function ToggleField({ description, ...toggleProps }: Props) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.labels}>
        <AppText isBold>{toggleProps.label}</AppText>
        <AppText variant="footnote" tone="neutral">
          {description}
        </AppText>
      </View>
      <Toggle {...toggleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  labels: { flex: 1 },
});
