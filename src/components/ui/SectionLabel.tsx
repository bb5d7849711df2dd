import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Typically a `TextButton`. */
  action?: ReactNode;
}

export function SectionLabel({ title, action }: Props) {
  return (
    <View
      style={[styles.row, action ? styles.withAction : styles.withoutAction]}
    >
      <AppText
        role="heading"
        variant="overline"
        tone="neutral"
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  withoutAction: { marginTop: SPACE.sm },
  // The action's 44 pt touch area overlaps the surrounding gaps.
  withAction: { marginTop: -SPACE.xs, marginBottom: -SPACE.md },
  title: { flex: 1 },
});
