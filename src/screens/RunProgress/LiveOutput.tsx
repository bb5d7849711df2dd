import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';

interface Props {
  height: number;
}

/** The end of the output. It fills from the top, and then older lines leave through the top. */
export function LiveOutput({ height }: Props) {
  const outputTail = useAppState('run', state => state.live.outputTail);
  return (
    <View style={[styles.viewport, { height }]}>
      <AppText
        variant="code"
        tone={outputTail ? undefined : 'neutral'}
        style={[styles.text, { minHeight: height }]}
      >
        {outputTail || 'Reading the prompt…'}
        {outputTail ? (
          <AppText aria-hidden variant="code" tone="accent">
            ▍
          </AppText>
        ) : null}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  text: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
