import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { SPACE } from '../../theme';
import type { PaywallReason } from '../../types/services/billing';

const INTROS: Record<PaywallReason, { title: string; message: string }> = {
  run: {
    title: 'Keep measuring',
    message: "You've used your free run.\nIts result stays yours.",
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
  title: "Couldn't check your free run",
  message:
    "This device's secure storage didn't answer. Close this screen and try Run again, or unlock Premium.",
};

interface Props {
  reason: PaywallReason;
}

export function PaywallIntro({ reason }: Props) {
  const isUnverified = useAppState(
    'premium',
    state => state.isFreeRunUnverified,
  );
  const { title, message } =
    reason === 'run' && isUnverified ? UNVERIFIED_INTRO : INTROS[reason];
  return (
    <View style={styles.intro}>
      <IconTile icon={Gauge} isLarge />
      <AppText role="heading" variant="display" align="center">
        {title}
      </AppText>
      <AppText tone="neutral" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
});
