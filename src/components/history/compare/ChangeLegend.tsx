import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../../theme';
import { AppText } from '../../ui';

const ENTRIES = [
  { sample: 'Green', tone: 'accent', meaning: 'Better than the baseline' },
  { sample: 'Red', tone: 'danger', meaning: 'Worse than the baseline' },
  { sample: '?', tone: 'neutral', meaning: 'Could be noise: run more repeats' },
  {
    sample: 'n/a',
    tone: 'neutral',
    meaning: 'Token counts or backends differ',
  },
] as const;

const SAMPLE_WIDTH = 44;

export function ChangeLegend() {
  const sampleStyle = { width: SAMPLE_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={styles.legend}>
      {ENTRIES.map(({ sample, tone, meaning }) => (
        <View key={sample} accessible style={styles.entry}>
          <AppText variant="caption" tone={tone} isBold style={sampleStyle}>
            {sample}
          </AppText>
          <AppText variant="caption" tone="neutral" style={styles.meaning}>
            {meaning}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  entry: { flexDirection: 'row' },
  meaning: { flex: 1 },
});
