import { PRODUCT_IDS } from '../src/constants/buildConfig';
import type {
  Billing,
  BillingProduct,
  BillingResult,
  PurchaseOutcome,
  StoreEntitlement,
} from '../src/types/services/billing';

export const FAKE_BILLING_MODES = [
  'succeed',
  'slow',
  'unreachable',
  'refuse',
  'cancel',
  'pending',
  'noProducts',
] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export const SLOW_RESPONSE_MS = 3000;

const PRODUCTS: BillingProduct[] = [
  { id: PRODUCT_IDS.lifetime, kind: 'lifetime', displayPrice: '$19.99' },
  { id: PRODUCT_IDS.yearly, kind: 'yearly', displayPrice: '$9.99' },
];

export interface FakeBilling extends Billing {
  /** The product id of every charge, in order. */
  readonly chargedProductIds: string[];
  setMode(mode: FakeBillingMode): void;
  /** Completes the purchase that was made in `pending` mode. */
  approvePendingPurchase(): void;
  refundPurchase(): void;
  /** Simulates a reinstall: the account keeps its purchase, but only `restore` finds it. */
  clearReceipt(): void;
}

export function createFakeBilling(
  initialMode: FakeBillingMode = 'succeed',
): FakeBilling {
  const chargedProductIds: string[] = [];
  const listeners = new Set<() => void>();
  let mode = initialMode;
  let ownedProductId: string | null = null;
  let pendingProductId: string | null = null;
  let hasReceipt = false;

  async function sendRequest<Value>(
    getResult: () => BillingResult<Value>,
  ): Promise<BillingResult<Value>> {
    if (mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return mode === 'unreachable'
      ? { ok: false, error: 'network' }
      : getResult();
  }

  /** A request that the store can refuse and the user can cancel. */
  function sendInteractiveRequest<Value>(getValue: () => Value) {
    return sendRequest<Value>(() => {
      if (mode === 'refuse') {
        return { ok: false, error: 'refused' };
      }
      return mode === 'cancel'
        ? { ok: false, error: 'cancelled' }
        : { ok: true, value: getValue() };
    });
  }

  function getEntitlement(): StoreEntitlement {
    const productId = hasReceipt ? ownedProductId : null;
    return { premium: productId !== null, productId };
  }

  function chargeProduct(productId: string) {
    chargedProductIds.push(productId);
    ownedProductId = productId;
    pendingProductId = null;
    hasReceipt = true;
  }

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  return {
    chargedProductIds,
    getProducts: () =>
      sendRequest(() => ({
        ok: true,
        value: mode === 'noProducts' ? [] : PRODUCTS,
      })),
    purchase: productId =>
      sendInteractiveRequest<PurchaseOutcome>(() => {
        if (mode === 'pending') {
          pendingProductId = productId;
          return { status: 'pending' };
        }
        chargeProduct(productId);
        return { status: 'purchased', productId };
      }),
    restore: () =>
      sendInteractiveRequest(() => {
        hasReceipt = true;
        return getEntitlement();
      }),
    currentEntitlement: () =>
      sendRequest(() => ({ ok: true, value: getEntitlement() })),
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    approvePendingPurchase() {
      if (pendingProductId !== null) {
        chargeProduct(pendingProductId);
        notifyListeners();
      }
    },
    refundPurchase() {
      ownedProductId = null;
      notifyListeners();
    },
    clearReceipt() {
      hasReceipt = false;
    },
  };
}
