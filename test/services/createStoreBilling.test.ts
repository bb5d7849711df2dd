import type { StoreBillingModule, StorePurchase } from 'inferometer-native';
import type { EventSubscription } from 'react-native';
import { createStoreBilling } from '../../src/services/createStoreBilling';

const PRODUCT_IDS = { lifetime: 'lifetime-id', yearly: 'yearly-id' };

const rejectWithCode = (code: string) => () =>
  Promise.reject(Object.assign(new Error('Store error'), { code }));

const resolvePurchases =
  (...entries: [string, StorePurchase['state']][]) =>
  async () =>
    entries.map(([productId, state]) => ({ productId, state }));

function createBilling(overrides: Partial<StoreBillingModule>) {
  const store: StoreBillingModule = {
    getDisplayPrice: async () => null,
    getPurchases: resolvePurchases(),
    onPurchasesChanged: jest.fn(),
    purchaseProduct: resolvePurchases(),
    startObservingPurchases: jest.fn(),
    syncPurchases: async () => {},
    ...overrides,
  };
  return createStoreBilling(store, PRODUCT_IDS);
}

describe('getProducts', () => {
  it("returns each product with the store's price", async () => {
    const billing = createBilling({
      getDisplayPrice: async (_, isSubscription) =>
        isSubscription ? '9,99 €' : '24,99 €',
    });

    expect(await billing.getProducts()).toEqual({
      ok: true,
      value: [
        { id: 'lifetime-id', kind: 'lifetime', displayPrice: '24,99 €' },
        { id: 'yearly-id', kind: 'yearly', displayPrice: '9,99 €' },
      ],
    });
  });

  it('omits a product that the store does not offer', async () => {
    const billing = createBilling({
      getDisplayPrice: async id => (id === 'yearly-id' ? '$9.99' : null),
    });

    expect(await billing.getProducts()).toMatchObject({
      value: [{ kind: 'yearly' }],
    });
  });
});

describe('purchase', () => {
  it.each([
    ['lifetime-id', false],
    ['yearly-id', true],
  ])('buys %s with isSubscription %s', async (productId, isSubscription) => {
    const purchaseProduct = jest.fn(resolvePurchases([productId, 'purchased']));

    const result = await createBilling({ purchaseProduct }).purchase(productId);

    expect(purchaseProduct).toHaveBeenCalledWith(productId, isSubscription);
    expect(result).toEqual({
      ok: true,
      value: { status: 'purchased', productId },
    });
  });

  it('reports a purchase that awaits approval as pending', async () => {
    const billing = createBilling({
      purchaseProduct: resolvePurchases(['yearly-id', 'pending']),
    });

    expect(await billing.purchase('yearly-id')).toEqual({
      ok: true,
      value: { status: 'pending' },
    });
  });

  it('refuses an unverified transaction', async () => {
    const billing = createBilling({
      purchaseProduct: resolvePurchases(['yearly-id', 'unverified']),
    });

    expect(await billing.purchase('yearly-id')).toEqual({
      ok: false,
      error: 'refused',
    });
  });

  it('uses the existing purchase when Play reports ITEM_ALREADY_OWNED', async () => {
    const billing = createBilling({
      purchaseProduct: rejectWithCode('7'),
      getPurchases: resolvePurchases(['lifetime-id', 'purchased']),
    });

    expect(await billing.purchase('lifetime-id')).toMatchObject({
      value: { status: 'purchased' },
    });
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['1', 'cancelled'],
    ['networkError', 'network'],
    ['-1', 'network'],
    ['2', 'network'],
    ['12', 'network'],
    ['3', 'refused'],
    ['unknown', 'refused'],
  ])('maps the native code %s to %s', async (code, error) => {
    const billing = createBilling({ purchaseProduct: rejectWithCode(code) });

    expect(await billing.purchase('lifetime-id')).toEqual({ ok: false, error });
  });
});

describe('currentEntitlement', () => {
  it('prefers the lifetime unlock to the subscription', async () => {
    const billing = createBilling({
      getPurchases: resolvePurchases(
        ['yearly-id', 'purchased'],
        ['lifetime-id', 'purchased'],
      ),
    });

    expect(await billing.currentEntitlement()).toEqual({
      ok: true,
      value: { premium: true, productId: 'lifetime-id' },
    });
  });

  it.each([
    ['no purchase', resolvePurchases()],
    ['a pending purchase', resolvePurchases(['lifetime-id', 'pending'])],
    ['an unknown product', resolvePurchases(['other-id', 'purchased'])],
  ])('is not premium with %s', async (_, getPurchases) => {
    expect(await createBilling({ getPurchases }).currentEntitlement()).toEqual({
      ok: true,
      value: { premium: false, productId: null },
    });
  });

  it.each([
    ['the store is unreachable', rejectWithCode('2')],
    ['verification fails', resolvePurchases(['lifetime-id', 'unverified'])],
  ])('gives no definite answer when %s', async (_, getPurchases) => {
    expect(
      await createBilling({ getPurchases }).currentEntitlement(),
    ).toMatchObject({ ok: false });
  });

  it('does not sync, which would prompt for sign-in', async () => {
    const syncPurchases = jest.fn();

    await createBilling({ syncPurchases }).currentEntitlement();

    expect(syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('finds a purchase that the sync delivers', async () => {
    const purchases: StorePurchase[] = [];
    const billing = createBilling({
      getPurchases: async () => [...purchases],
      async syncPurchases() {
        purchases.push({ productId: 'yearly-id', state: 'purchased' });
      },
    });

    expect(await billing.restore()).toMatchObject({ value: { premium: true } });
  });

  it('reports a dismissed sign-in as cancelled', async () => {
    const billing = createBilling({
      syncPurchases: rejectWithCode('userCancelled'),
    });

    expect(await billing.restore()).toEqual({ ok: false, error: 'cancelled' });
  });
});

describe('subscribeToUpdates', () => {
  function createObservedBilling() {
    const handlers = new Set<() => unknown>();
    const emitChange = () => handlers.forEach(handler => handler());
    const billing = createBilling({
      onPurchasesChanged(handler) {
        handlers.add(handler);
        const remove = () => {
          handlers.delete(handler);
        };
        return { remove } as EventSubscription;
      },
      startObservingPurchases: emitChange,
    });
    return { billing, emitChange };
  }

  it('delivers a change that is queued when observation starts', () => {
    const listener = jest.fn();

    createObservedBilling().billing.subscribeToUpdates(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers nothing after unsubscribing', () => {
    const { billing, emitChange } = createObservedBilling();
    const listener = jest.fn();
    billing.subscribeToUpdates(listener)();
    listener.mockClear();

    emitChange();

    expect(listener).not.toHaveBeenCalled();
  });
});
