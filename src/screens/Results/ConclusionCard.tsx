import { StyleSheet, View } from 'react-native';
import { describeConclusion } from '../../benchmark/analysis/describeConclusion';
import { AppText, Card, Divider } from '../../components/ui';
import { getToneColors, SPACE, useColors } from '../../theme';
import type { BenchmarkRun } from '../../types/run';

interface Props {
  run: BenchmarkRun;
}

export function ConclusionCard({ run }: Props) {
  const colors = useColors();
  const { title, detail, tone, notes } = describeConclusion(run);
  const backgroundColor =
    tone === 'neutral' ? colors.card : getToneColors(colors, tone).background;
  return (
    <Card style={{ backgroundColor }}>
      <View style={styles.lines}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="footnote" tone="neutral">
          {detail}
        </AppText>
      </View>
      {notes.length > 0 && (
        <>
          <Divider />
          <View style={styles.lines}>
            {notes.map(note => (
              <View key={note} style={styles.note}>
                <AppText aria-hidden variant="footnote" tone="neutral">
                  •
                </AppText>
                <AppText
                  variant="footnote"
                  tone="neutral"
                  style={styles.noteText}
                >
                  {note}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  note: { flexDirection: 'row', gap: SPACE.sm },
  noteText: { flex: 1 },
});
