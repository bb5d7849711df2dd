import { SLOW_RESPONSE_MS } from '../../../dev/billing.fake';
import { launchApp } from '../../../src/stores/launchApp';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import {
  LIFETIME_PRODUCT,
  reinstallApp,
  seedScenario,
} from '../../support/premiumScenario';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchPremiumStore(services: FakeServices) {
  const { stores } = await launchApp(services);
  await flushPromises();
  return stores.premium;
}

async function isPremiumOffline(services: FakeServices) {
  services.billing.setMode('unreachable');
  return (await launchPremiumStore(services)).getState().isPremium;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a purchase is stored for an offline launch', async () => {
  const services = createFakeServices();
  const premium = await launchPremiumStore(services);
  expect(await premium.getState().purchaseProduct(LIFETIME_PRODUCT)).toBe(
    'unlocked',
  );
  expect(await isPremiumOffline(services)).toBe(true);
});

test('a purchase unlocks premium when the storage write fails', async () => {
  const services = createFakeServices();
  const premium = await launchPremiumStore(services);
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));
  await premium.getState().purchaseProduct(LIFETIME_PRODUCT);
  expect(premium.getState().isPremium).toBe(true);
});

test.each([
  ['unreachable', 'network'],
  ['refuse', 'refused'],
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
] as const)(
  'a purchase in mode %s ends as %s without premium',
  async (mode, expectedOutcome) => {
    const services = createFakeServices();
    const premium = await launchPremiumStore(services);
    services.billing.setMode(mode);
    expect(await premium.getState().purchaseProduct(LIFETIME_PRODUCT)).toBe(
      expectedOutcome,
    );
    expect(premium.getState()).toMatchObject({
      isPremium: false,
      activeOperation: null,
    });
  },
);

test('a double tap buys once', async () => {
  const services = createFakeServices();
  const { purchaseProduct } = (await launchPremiumStore(services)).getState();
  await Promise.all([
    purchaseProduct(LIFETIME_PRODUCT),
    purchaseProduct(LIFETIME_PRODUCT),
  ]);
  expect(services.billing.chargedProductIds).toEqual([LIFETIME_PRODUCT.id]);
});

test('a pending purchase unlocks premium when the store approves it', async () => {
  const services = createFakeServices();
  const premium = await launchPremiumStore(services);
  services.billing.setMode('pending');
  await premium.getState().purchaseProduct(LIFETIME_PRODUCT);
  services.billing.approvePendingPurchase();
  await flushPromises();
  expect(premium.getState().isPremium).toBe(true);
});

test('a refund removes premium, also from storage', async () => {
  const { services } = await seedScenario({ isPremium: true });
  const premium = await launchPremiumStore(services);
  services.billing.refundPurchase();
  await flushPromises();
  expect(premium.getState().isPremium).toBe(false);
  expect(await isPremiumOffline(services)).toBe(false);
});

test('an expiry without a store update is found on the return to the foreground', async () => {
  const { services } = await seedScenario({ isPremium: true });
  const premium = await launchPremiumStore(services);
  services.lifecycle.setForeground(false);
  services.billing.clearReceipt();
  services.lifecycle.setForeground(true);
  await flushPromises();
  expect(premium.getState().isPremium).toBe(false);
});

test('launch does not wait for a slow store', async () => {
  const { services } = await seedScenario({ isPremium: true });
  services.billing.refundPurchase();
  services.billing.setMode('slow');
  const premium = await launchPremiumStore(services);
  expect(premium.getState().isPremium).toBe(true);
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  expect(premium.getState().isPremium).toBe(false);
});

test('a late answer from before a purchase does not remove premium', async () => {
  const services = createFakeServices();
  const staleAnswer = await services.billing.currentEntitlement();
  jest
    .spyOn(services.billing, 'currentEntitlement')
    .mockReturnValueOnce(
      new Promise(resolve =>
        setTimeout(resolve, SLOW_RESPONSE_MS, staleAnswer),
      ),
    );
  const premium = await launchPremiumStore(services);
  await premium.getState().purchaseProduct(LIFETIME_PRODUCT);
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  expect(premium.getState().isPremium).toBe(true);
});

test('restore finds a purchase made before a reinstall', async () => {
  const { services } = await seedScenario({ isPremium: true });
  const premium = await launchPremiumStore(reinstallApp(services));
  expect(await premium.getState().restorePurchase()).toBe('unlocked');
  expect(premium.getState().isPremium).toBe(true);
});

test('restore without a purchase grants nothing', async () => {
  const premium = await launchPremiumStore(createFakeServices());
  expect(await premium.getState().restorePurchase()).toBe('nothingToRestore');
  expect(premium.getState().isPremium).toBe(false);
});

test('a failed restore keeps premium', async () => {
  const { services } = await seedScenario({ isPremium: true });
  const premium = await launchPremiumStore(services);
  services.billing.setMode('unreachable');
  expect(await premium.getState().restorePurchase()).toBe('network');
  expect(premium.getState().isPremium).toBe(true);
});

test('a disposed store stops querying the entitlement', async () => {
  const services = createFakeServices();
  (await launchPremiumStore(services)).getState().dispose();
  const currentEntitlement = jest.spyOn(services.billing, 'currentEntitlement');
  services.billing.refundPurchase();
  services.lifecycle.setForeground(true);
  expect(currentEntitlement).not.toHaveBeenCalled();
});
