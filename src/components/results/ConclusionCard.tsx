import { StyleSheet, View } from 'react-native';
import { describeConclusion } from '../../benchmark/analysis/describeConclusion';
import { getToneColors, SPACE, useColors } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { AppText, Card } from '../ui';

interface Props {
  run: BenchmarkRun;
}

export function ConclusionCard({ run }: Props) {
  const colors = useColors();
  const { title, detail, tone, notes } = describeConclusion(run);
  const backgroundColor =
    tone === 'neutral' ? colors.card : getToneColors(colors, tone).background;
  return (
    <Card style={[styles.card, { backgroundColor }]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="footnote">{detail}</AppText>
      {notes.map(note => (
        <View key={note} style={styles.note}>
          <AppText aria-hidden variant="footnote" tone="neutral">
            •
          </AppText>
          <AppText variant="footnote" tone="neutral" style={styles.noteText}>
            {note}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  note: { flexDirection: 'row', gap: SPACE.sm, marginTop: 2 },
  noteText: { flex: 1 },
});
