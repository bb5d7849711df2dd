import { StyleSheet, View } from 'react-native';
import { formatMetric } from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import type { LiveFigures, RunStage } from '../../benchmark/runner/runProgress';
import { AppText } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { SPACE } from '../../theme';
import { formatNumber, MISSING_VALUE } from '../../utils/formatQuantity';

const MAX_FONT_SCALE = 1.4;

interface Props {
  stage: RunStage;
}

const STAGE_UNITS: Partial<Record<RunStage, string>> = {
  loading: 's elapsed',
  coolingDown: 's left',
};

function formatHeadline(stage: RunStage, live: LiveFigures): string {
  switch (stage) {
    case 'loading':
      return formatNumber(Math.floor((live.loadElapsedMs ?? 0) / 1000));
    case 'coolingDown':
      return formatNumber(Math.round((live.cooldown?.remainingMs ?? 0) / 1000));
    case 'generating':
      return formatMetric('tokensPerSec', live.tokensPerSec);
    default:
      return MISSING_VALUE;
  }
}

/** The speed while generating, and the relevant time in the other stages. */
export function HeadlineFigure({ stage }: Props) {
  const value = useAppState('run', state => formatHeadline(stage, state.live));
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="display"
        tone={value === MISSING_VALUE ? 'neutral' : undefined}
        isFigure
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </AppText>
      <AppText tone="neutral">
        {STAGE_UNITS[stage] ?? METRICS.tokensPerSec.unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  value: { fontSize: 44, lineHeight: 50 },
});
