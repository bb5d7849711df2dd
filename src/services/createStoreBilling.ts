import type { StoreBillingModule, StorePurchase } from 'inferometer-native';
import { getErrorCode } from '../utils/errors';
import type {
  Billing,
  BillingErrorCode,
  BillingProduct,
  BillingResult,
  PurchaseOutcome,
  StoreEntitlement,
} from '../types/services/billing';

type ProductIds = Record<BillingProduct['kind'], string>;

/** In order of precedence when the user owns both. */
const PRODUCT_KINDS = ['lifetime', 'yearly'] as const;

/** Play Billing's `BillingResponseCode` values. */
const PLAY_SERVICE_DISCONNECTED = '-1';
const PLAY_USER_CANCELED = '1';
const PLAY_SERVICE_UNAVAILABLE = '2';
const PLAY_ITEM_ALREADY_OWNED = '7';
const PLAY_NETWORK_ERROR = '12';

function toBillingErrorCode(error: unknown): BillingErrorCode {
  switch (getErrorCode(error)) {
    case 'userCancelled':
    case PLAY_USER_CANCELED:
      return 'cancelled';
    case 'networkError':
    case PLAY_NETWORK_ERROR:
    case PLAY_SERVICE_DISCONNECTED:
    case PLAY_SERVICE_UNAVAILABLE:
      return 'network';
    default:
      return 'refused';
  }
}

async function captureResult<Value>(
  operation: () => Promise<Value>,
): Promise<BillingResult<Value>> {
  try {
    return { ok: true, value: await operation() };
  } catch (error) {
    return { ok: false, error: toBillingErrorCode(error) };
  }
}

export function createStoreBilling(
  store: StoreBillingModule,
  productIds: ProductIds,
): Billing {
  function findProductId(
    purchases: StorePurchase[],
    state: StorePurchase['state'],
  ): string | undefined {
    return PRODUCT_KINDS.map(kind => productIds[kind]).find(productId =>
      purchases.some(
        purchase =>
          purchase.productId === productId && purchase.state === state,
      ),
    );
  }

  async function getProducts(): Promise<BillingProduct[]> {
    const offers = await Promise.all(
      PRODUCT_KINDS.map(async kind => {
        const id = productIds[kind];
        const displayPrice = await store.getDisplayPrice(id, kind === 'yearly');
        return displayPrice === null ? [] : [{ id, kind, displayPrice }];
      }),
    );
    return offers.flat();
  }

  async function requestPurchase(productId: string): Promise<StorePurchase[]> {
    try {
      const isSubscription = productId === productIds.yearly;
      return await store.purchaseProduct(productId, isSubscription);
    } catch (error) {
      if (getErrorCode(error) === PLAY_ITEM_ALREADY_OWNED) {
        return store.getPurchases();
      }
      throw error;
    }
  }

  async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    const purchases = await requestPurchase(productId);
    const purchasedId = findProductId(purchases, 'purchased');
    if (purchasedId) {
      return { status: 'purchased', productId: purchasedId };
    }
    if (findProductId(purchases, 'pending')) {
      return { status: 'pending' };
    }
    throw new Error(`No verified purchase exists for productId ${productId}`);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const purchases = await store.getPurchases();
    const productId = findProductId(purchases, 'purchased');
    if (productId) {
      return { premium: true, productId };
    }
    // Verification can fail for a real purchase, for example with a wrong
    // device clock, so it neither grants premium nor removes it.
    const unverifiedId = findProductId(purchases, 'unverified');
    if (unverifiedId) {
      throw new Error(`Verification failed for productId ${unverifiedId}`);
    }
    return { premium: false, productId: null };
  }

  async function restorePurchases(): Promise<StoreEntitlement> {
    await store.syncPurchases();
    return getEntitlement();
  }

  return {
    getProducts: () => captureResult(getProducts),
    purchase: productId => captureResult(() => purchaseProduct(productId)),
    restore: () => captureResult(restorePurchases),
    currentEntitlement: () => captureResult(getEntitlement),
    subscribeToUpdates(listener) {
      const subscription = store.onPurchasesChanged(() => listener());
      store.startObservingPurchases();
      return () => subscription.remove();
    },
  };
}
