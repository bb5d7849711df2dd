import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { SPACE } from '../../theme';
import type { PaywallReason } from '../../types/services/billing';

const INTROS: Record<PaywallReason, { title: string; message: string }> = {
  run: {
    title: 'Keep measuring',
    message: "You've used your free run.",
  },
  history: {
    title: 'See what changed',
    message: 'History and Compare are part of Premium.',
  },
  export: {
    title: 'Take the evidence along',
    message: 'Export is part of Premium.',
  },
  unlock: {
    title: 'Measure without limits',
    message: 'Find the model and settings that suit this device.',
  },
};

const UNVERIFIED_INTRO = {
  title: 'Free run not verified',
  message:
    "This device's secure storage didn't answer. Close this screen and try Run again, or unlock Premium.",
};

interface Props {
  reason: PaywallReason;
  isCompact: boolean;
}

export function PaywallIntro({ reason, isCompact }: Props) {
  const isUnverified = useAppState(
    'premium',
    state => state.isFreeRunUnverified,
  );
  const hasFreeRunResult = useAppState(
    'history',
    state => state.overview.freeRunId !== null,
  );
  const { title, message } =
    reason === 'run' && isUnverified ? UNVERIFIED_INTRO : INTROS[reason];
  return (
    <View style={[styles.intro, !isCompact && styles.padded]}>
      {!isCompact && <IconTile icon={Gauge} isLarge />}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'display'}
        align="center"
      >
        {title}
      </AppText>
      <AppText tone="neutral" align="center">
        {message}
        {reason === 'run' && hasFreeRunResult && '\nIts result stays yours.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACE.sm },
  padded: { paddingVertical: SPACE.sm },
});
