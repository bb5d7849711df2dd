import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useEffect } from 'react';
import { Button, StatusMessage } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { PaywallFrame } from './PaywallFrame';
import { PremiumOffer } from './PremiumOffer';

const SUCCESS_TITLE = 'Premium is active';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason } = route.params;
  const { isPremium, trackPaywallOpened } = useAppState(
    'premium',
    state => state,
  );

  useEffect(() => trackPaywallOpened(reason), [trackPaywallOpened, reason]);
  useAnnouncement(isPremium ? SUCCESS_TITLE : null);

  if (!isPremium) {
    return <PremiumOffer reason={reason} />;
  }
  return (
    <PaywallFrame
      footer={<Button label="Continue" onPress={navigation.goBack} />}
    >
      <StatusMessage
        icon={BadgeCheck}
        title={SUCCESS_TITLE}
        message="Unlimited runs, History, Compare and export are unlocked. Thank you."
      />
    </PaywallFrame>
  );
}
