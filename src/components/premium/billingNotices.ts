import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../theme';
import type { BillingOutcome } from '../../types/services/billing';

export interface BillingNotice {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
}

/** null for an outcome that the user already sees or chose. */
export const BILLING_NOTICES: Record<BillingOutcome, BillingNotice | null> = {
  unlocked: null,
  cancelled: null,
  network: {
    tone: 'danger',
    icon: WifiOff,
    message: "Couldn't reach the store. Check your connection and try again.",
  },
  refused: {
    tone: 'danger',
    message:
      'The store declined the request. Check your store account and payment method, then try again.',
  },
  pending: {
    tone: 'warning',
    icon: Clock,
    message:
      'Your purchase is waiting for approval or payment. Premium unlocks as soon as the store confirms it.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    message:
      'No purchase to restore. Check which store account this device uses.',
  },
};
