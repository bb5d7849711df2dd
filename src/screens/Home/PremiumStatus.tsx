import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet } from 'react-native';
import { Badge, Touchable } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { MIN_TOUCH_SIZE } from '../../theme';

export function PremiumStatus() {
  const isPremium = useAppState('premium', state => state.isPremium);
  const { openPaywall } = usePremiumGate();
  return isPremium ? (
    <Badge label="Premium" tone="accent" icon={BadgeCheck} />
  ) : (
    <Touchable
      aria-label="Unlock Premium"
      onPress={() => openPaywall('unlock')}
      style={styles.button}
    >
      <Badge label="Unlock" tone="accent" icon={LockOpen} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
