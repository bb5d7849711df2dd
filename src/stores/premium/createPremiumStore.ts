import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEntitlementCache } from '../../premium/createEntitlementCache';
import { syncFreeRunFlag } from '../../premium/freeRunFlag';
import type { BillingOutcome } from '../../types/services/billing';
import type { StoreContext } from '../storeContext';
import type { BillingOperation, PremiumState } from './premiumState';

export function createPremiumStore({
  services: { billing, lifecycle, secureFlag },
  repositories,
  tracker,
}: StoreContext): StoreApi<PremiumState> {
  return createStore<PremiumState>((set, get) => {
    const cache = createEntitlementCache(
      repositories.entitlement,
      ({ premium, productId }) => set({ isPremium: premium, productId }),
    );
    let unsubscribeFunctions: (() => void)[] = [];
    let isDisposed = false;

    function refreshEntitlement() {
      cache.refreshEntitlement(() => billing.currentEntitlement());
    }

    function watchEntitlement() {
      unsubscribeFunctions = [
        billing.subscribeToUpdates(refreshEntitlement),
        // The stores send no update for an expiry, and Google Play none for a refund.
        lifecycle.subscribe(isForeground => {
          if (isForeground) {
            refreshEntitlement();
          }
        }),
      ];
      refreshEntitlement();
    }

    async function syncFreeRun() {
      const status = await syncFreeRunFlag(
        secureFlag,
        cache.getEntitlement().freeRunUsed,
      );
      set({
        isFreeRunUsed: status !== 'unused',
        isFreeRunUnverified: status === 'unreadable',
      });
      if (status === 'used') {
        await cache.markFreeRunUsed();
      }
    }

    async function runExclusively(
      operation: BillingOperation,
      task: () => Promise<BillingOutcome>,
    ) {
      if (get().activeOperation !== null) {
        return null;
      }
      set({ activeOperation: operation });
      try {
        return await task();
      } finally {
        set({ activeOperation: null });
      }
    }

    async function requestPurchase(productId: string): Promise<BillingOutcome> {
      const result = await billing.purchase(productId);
      if (!result.ok) {
        return result.error;
      }
      if (result.value.status === 'pending') {
        return 'pending';
      }
      await cache.saveStoreEntitlement({
        premium: true,
        productId: result.value.productId,
      });
      return 'unlocked';
    }

    async function requestRestore(): Promise<BillingOutcome> {
      const result = await billing.restore();
      if (!result.ok) {
        return result.error;
      }
      await cache.saveStoreEntitlement(result.value);
      return result.value.premium ? 'unlocked' : 'nothingToRestore';
    }

    return {
      isPremium: false,
      productId: null,
      isFreeRunUsed: false,
      isFreeRunUnverified: false,
      activeOperation: null,

      async loadEntitlement() {
        await cache.loadEntitlement();
        // The process can end between storing the free run and writing the flag.
        if ((await repositories.runs.getOverview()).freeRunId !== null) {
          await cache.markFreeRunUsed();
        }
        await syncFreeRun();
        if (!isDisposed) {
          watchEntitlement();
        }
      },

      async checkRunAllowance() {
        if (get().isPremium) {
          return 'premium';
        }
        await syncFreeRun();
        return get().isFreeRunUsed ? 'denied' : 'free';
      },

      async consumeFreeRun() {
        await cache.markFreeRunUsed();
        await syncFreeRun();
      },

      purchaseProduct: ({ id, kind }) =>
        runExclusively('purchase', async () => {
          const outcome = await requestPurchase(id);
          tracker.track('purchase_finished', { kind, outcome });
          return outcome;
        }),

      restorePurchase: () =>
        runExclusively('restore', async () => {
          const outcome = await requestRestore();
          tracker.track('restore_finished', { outcome });
          return outcome;
        }),

      trackPaywallOpened: reason => tracker.track('paywall_opened', { reason }),

      dispose() {
        isDisposed = true;
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      },
    };
  });
}
