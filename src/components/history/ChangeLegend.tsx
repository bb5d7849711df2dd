import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from '../ui';

const LEGEND_LINES = [
  'Changes are against the baseline. Tap another run to make it the baseline.',
  'Green is better and red is worse, beyond the noise between repeats.',
  '“?” could be noise: run more repeats to confirm it. “n/a” means that the token counts or the backends differ.',
];

export function ChangeLegend() {
  return (
    <View style={styles.legend}>
      {LEGEND_LINES.map(line => (
        <AppText key={line} variant="footnote" tone="neutral">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
