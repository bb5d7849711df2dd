import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import {
  BILLING_NOTICES,
  type BillingNotice,
} from '../../components/premium/billingNotices';
import {
  Badge,
  Banner,
  IconTile,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../components/ui';
import { PRODUCT_IDS } from '../../constants/buildConfig';
import { useAppState } from '../../hooks/useAppState';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useServices } from '../../hooks/useServices';
import type { PremiumState } from '../../stores/premium/premiumState';
import type { BillingOutcome } from '../../types/services/billing';

const RESTORE_NOTICES: Record<BillingOutcome, BillingNotice | null> = {
  ...BILLING_NOTICES,
  unlocked: {
    tone: 'accent',
    icon: BadgeCheck,
    message: 'Your purchase was restored.',
  },
};

function describeFreeRun({ isFreeRunUsed, isFreeRunUnverified }: PremiumState) {
  if (isFreeRunUnverified) {
    return "Couldn't check your free run";
  }
  return isFreeRunUsed
    ? "You've used your free run"
    : 'You have one free run left';
}

export function PremiumSection() {
  const premium = useAppState('premium', state => state);
  const { storeName } = useServices().appInfo;
  const { openPaywall } = usePremiumGate();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const notice = outcome && RESTORE_NOTICES[outcome];
  const isRestoring = premium.activeOperation === 'restore';

  async function restorePurchase() {
    setOutcome(null);
    setOutcome(await premium.restorePurchase());
  }

  function unlockPremium() {
    setOutcome(null);
    openPaywall('unlock');
  }

  return (
    <>
      <SectionLabel title="Purchase" />
      <RowGroup>
        {premium.isPremium ? (
          <ListRow
            title="Premium"
            subtitle={
              premium.productId === PRODUCT_IDS.yearly
                ? `Yearly. Manage it in your ${storeName} account.`
                : 'Lifetime'
            }
            leading={<IconTile icon={BadgeCheck} />}
            trailing={<Badge label="Active" tone="accent" />}
          />
        ) : (
          <ListRow
            title="Unlock Premium"
            subtitle={describeFreeRun(premium)}
            leading={<IconTile icon={LockOpen} />}
            hasChevron
            onPress={unlockPremium}
          />
        )}
        <ListRow
          title="Restore purchase"
          subtitle={
            isRestoring ? 'Checking…' : `From your ${storeName} account`
          }
          leading={<IconTile icon={RotateCcw} />}
          aria-busy={isRestoring}
          disabled={premium.activeOperation !== null}
          onPress={restorePurchase}
        />
      </RowGroup>
      {notice && <Banner {...notice} />}
    </>
  );
}
