import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getRunLetter } from '../../../benchmark/compare/compareRuns';
import { SPACE } from '../../../theme';
import { AppText } from '../../ui';

interface Props {
  runIndexes: number[];
  children: ReactNode;
}

/** Content that belongs to some of the compared runs, after their letters. */
export function RunLine({ runIndexes, children }: Props) {
  const minWidth = SPACE.md * useWindowDimensions().fontScale;
  return (
    <View style={styles.line}>
      <AppText variant="footnote" tone="neutral" style={{ minWidth }}>
        {runIndexes.map(getRunLetter).join(', ')}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  content: { flex: 1 },
});
