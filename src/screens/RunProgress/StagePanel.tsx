import type { LucideIcon } from 'lucide-react-native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Pause from 'lucide-react-native/icons/pause';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RunStage } from '../../benchmark/runner/runProgress';
import { AppText, TextButton } from '../../components/ui';
import { THERMAL_LABELS } from '../../constants/thermalLabels';
import { useAppState } from '../../hooks/useAppState';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { RADIUS, SPACE, useColors } from '../../theme';
import { LiveOutput } from './LiveOutput';

const OUTPUT_LINE_HEIGHT = 20;
/** The share of the window's height that the output may take. */
const OUTPUT_HEIGHT_RATIO = { narrow: 0.2, wide: 0.33 };
const MIN_OUTPUT_LINE_COUNT = 6;

type WaitingStage = Exclude<RunStage, 'generating'>;

const WAITING_STAGES: Record<
  WaitingStage,
  { icon: LucideIcon; message: string }
> = {
  preparing: {
    icon: Gauge,
    message: 'The first measurement is about to start.',
  },
  waitingForTransfers: {
    icon: Hourglass,
    message:
      'A model is still being imported or checked. The run starts when that is done, so that it has the device to itself.',
  },
  coolingDown: { icon: Snowflake, message: "Waiting out the plan's cooldown." },
  loading: { icon: MemoryStick, message: 'Loading the model into memory.' },
  paused: {
    icon: Pause,
    message: 'The app was in the background, so this measurement starts again.',
  },
  cancelling: {
    icon: CircleStop,
    message:
      "Finished measurements are kept. A load can't be interrupted, so this may take a moment.",
  },
};

interface Props {
  stage: RunStage;
}

function WaitingMessage({ stage }: { stage: WaitingStage }) {
  const colors = useColors();
  const targetState = useAppState(
    'run',
    state => state.live.cooldown?.targetState,
  );
  const skipCooldown = useAppState('run', state => state.skipCooldown);
  const { icon: Icon, message } = WAITING_STAGES[stage];
  const isCoolingDown = stage === 'coolingDown';
  return (
    <View style={styles.message}>
      <Icon size={24} color={colors.mutedText} />
      <AppText variant="footnote" tone="neutral" align="center">
        {isCoolingDown && targetState
          ? `Waiting up to a minute for the device to cool to ${THERMAL_LABELS[targetState]}, so that every model gets an equal start.`
          : message}
      </AppText>
      {isCoolingDown && <TextButton label="Skip" onPress={skipCooldown} />}
    </View>
  );
}

/** The streaming output, or what the run is waiting for. */
export function StagePanel({ stage }: Props) {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const heightRatio =
    OUTPUT_HEIGHT_RATIO[useIsWideLayout() ? 'wide' : 'narrow'];
  const lineHeight = OUTPUT_LINE_HEIGHT * fontScale;
  const lineCount = Math.max(
    MIN_OUTPUT_LINE_COUNT,
    Math.floor((height * heightRatio) / lineHeight),
  );
  const outputHeight = lineCount * lineHeight;
  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: colors.field,
          minHeight: outputHeight + 2 * SPACE.md,
        },
      ]}
    >
      {stage === 'generating' ? (
        <LiveOutput height={outputHeight} />
      ) : (
        <WaitingMessage stage={stage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  message: {
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
