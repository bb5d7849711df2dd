import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SecureFlag } from '../../src/types/services/platform';
import { createFakeAnalytics } from '../analytics.fake';
import { createFakeBilling, type FakeBilling } from '../billing.fake';

const PURCHASE_KEY = 'purchasedProductId';

function createBrowserSecureFlag(): SecureFlag {
  return {
    getFlag: async name => localStorage.getItem(`flag:${name}`) !== null,
    setFlag: async name => localStorage.setItem(`flag:${name}`, 'true'),
  };
}

/** The billing fake keeps its state in memory; this carries a purchase across a page reload. */
async function createBrowserBilling(): Promise<FakeBilling> {
  const billing = createFakeBilling();
  const productId = localStorage.getItem(PURCHASE_KEY);
  if (productId) {
    await billing.purchase(productId);
  }
  window.addEventListener('pagehide', async () => {
    billing.setMode('succeed');
    const result = await billing.currentEntitlement();
    const ownedProductId = result.ok ? result.value.productId : null;
    localStorage.setItem(PURCHASE_KEY, ownedProductId ?? '');
  });
  return billing;
}

/** The services whose state outlives an app process. */
export async function createPersistentServices() {
  return {
    analytics: createFakeAnalytics(),
    billing: await createBrowserBilling(),
    secureFlag: createBrowserSecureFlag(),
    storage: createAsyncStorage('inferometer'),
  };
}

export type PersistentServices = Awaited<
  ReturnType<typeof createPersistentServices>
>;
