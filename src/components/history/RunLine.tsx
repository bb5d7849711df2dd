import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getRunLetter } from '../../benchmark/compare/compareRuns';
import { SPACE } from '../../theme';
import { AppText } from '../ui';

interface Props {
  runIndex: number;
  children: ReactNode;
}

/** Content that belongs to one compared run, after that run's letter. */
export function RunLine({ runIndex, children }: Props) {
  const letterStyle = { width: SPACE.xl * useWindowDimensions().fontScale };
  return (
    <View style={styles.line}>
      <AppText variant="footnote" tone="neutral" style={letterStyle}>
        {getRunLetter(runIndex)}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  content: { flex: 1 },
});
