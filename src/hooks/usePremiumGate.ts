import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import type { AppNavigation } from '../navigation/routes';
import type { PaywallReason } from '../types/services/billing';
import { useAppStores } from './useAppStores';

/**
 * Focus returns when the Paywall starts to close, and iOS cannot present a
 * dialog or the share sheet until that transition has ended.
 */
const PAYWALL_TRANSITION_MS = 500;

interface PremiumGate {
  /** Calls `action` now for a premium user, and otherwise after an unlock. */
  requirePremium(reason: PaywallReason, action: () => void): void;
  /** Calls `continuation` if the user is premium when the Paywall closes. */
  openPaywall(reason: PaywallReason, continuation?: () => void): void;
}

export function usePremiumGate(): PremiumGate {
  const navigation = useNavigation<AppNavigation>();
  const { premium } = useAppStores();
  const continuationRef = useRef<(() => void) | undefined>(undefined);

  useFocusEffect(
    useCallback(() => {
      const continuation = continuationRef.current;
      continuationRef.current = undefined;
      if (continuation && premium.getState().isPremium) {
        const timer = setTimeout(continuation, PAYWALL_TRANSITION_MS);
        return () => clearTimeout(timer);
      }
    }, [premium]),
  );

  return useMemo(() => {
    function openPaywall(reason: PaywallReason, continuation?: () => void) {
      continuationRef.current = continuation;
      navigation.navigate('Paywall', { reason });
    }

    function requirePremium(reason: PaywallReason, action: () => void) {
      if (premium.getState().isPremium) {
        action();
      } else {
        openPaywall(reason, action);
      }
    }

    return { openPaywall, requirePremium };
  }, [navigation, premium]);
}
