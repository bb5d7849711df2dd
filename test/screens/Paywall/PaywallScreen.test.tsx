import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  SLOW_RESPONSE_MS,
  type FakeBillingMode,
} from '../../../dev/billing.fake';
import { PRODUCT_IDS } from '../../../src/constants/buildConfig';
import { reinstallApp, seedScenario } from '../../support/premiumScenario';
import { pressButton, renderApp } from '../../support/renderApp';

const findHeading = (name: string) => screen.findByRole('heading', { name });
const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses Run after the free run was used. */
async function openPaywall(mode: FakeBillingMode = 'succeed') {
  const { services } = await seedScenario({ hasFreeRun: true });
  services.billing.setMode(mode);
  await renderApp(services);
  await pressButton('Run Support reply');
  await findHeading('Keep measuring');
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows the store prices, the coverage and the renewal terms', async () => {
  await openPaywall();
  expect(
    await screen.findByRole('radio', { name: /Lifetime, \$19\.99/ }),
  ).toBeChecked();
  expect(
    screen.getByText(/App Store account\. Yearly renews at \$9\.99 a year/),
  ).toBeOnTheScreen();
});

test('disables Unlock while the prices load', async () => {
  await openPaywall('slow');
  expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
});

test('buys the selected product', async () => {
  const { billing } = await openPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: /Yearly/ }));
  await pressButton('Unlock');
  await findHeading('Premium is active');
  expect(billing.chargedProductIds).toEqual([PRODUCT_IDS.yearly]);
});

test('is busy during a purchase, and a second tap buys nothing', async () => {
  const { billing } = await openPaywall('slow');
  await pressButton('Unlock');
  fireEvent.press(screen.getByRole('button', { name: 'Unlock', busy: true }));
  await advanceTime(2 * SLOW_RESPONSE_MS);
  expect(billing.chargedProductIds).toHaveLength(1);
});

test.each([
  ['unreachable', /Couldn't reach the store/],
  ['refuse', /The store declined the request/],
] as const)(
  'stays open with a banner when a purchase meets mode %s',
  async (mode, expectedMessage) => {
    const { billing } = await openPaywall();
    await screen.findByRole('radio', { name: /Lifetime/ });
    billing.setMode(mode);
    await pressButton('Unlock');
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  },
);

test('shows no banner after a cancelled purchase', async () => {
  await openPaywall('cancel');
  await pressButton('Unlock');
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['unreachable', /Couldn't reach the store/],
  ['noProducts', /isn't offering Premium right now/],
] as const)(
  'offers to load the prices again in mode %s',
  async (mode, expectedMessage) => {
    const { billing } = await openPaywall(mode);
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    billing.setMode('succeed');
    await pressButton('Try again');
    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  },
);

test('explains a pending purchase and unlocks when it is approved', async () => {
  const { billing } = await openPaywall('pending');
  await pressButton('Unlock');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /waiting for approval/,
  );
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  billing.approvePendingPurchase();
  expect(await findHeading('Premium is active')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /No purchase to restore/,
  );
});

test('opens after a failed flag read, and names the cause', async () => {
  const { services } = await seedScenario();
  services.secureFlag.isReadable = false;
  await renderApp(services);
  await pressButton('Run Support reply');
  expect(await findHeading('Free run not verified')).toBeOnTheScreen();
});

test('starts the interrupted run after a purchase, once the Paywall has closed', async () => {
  const { engine } = await openPaywall();
  await pressButton('Unlock');
  await advanceTime(5000);
  expect(engine.loadCalls).toEqual([]);
  await pressButton('Continue');
  expect(
    await screen.findByRole('button', { name: 'Run again' }),
  ).toBeOnTheScreen();
});

test('opens History after a restore', async () => {
  const { services } = await seedScenario({ isPremium: true });
  await renderApp(reinstallApp(services));
  await pressButton('History');
  await findHeading('See what changed');
  await pressButton('Restore');
  await pressButton('Continue');
  expect(await findHeading('History')).toBeOnTheScreen();
});

test('closing discards the interrupted run, even if Premium is bought later', async () => {
  const { engine } = await openPaywall();
  await pressButton('Close');
  await pressButton('Settings');
  await pressButton(/^Unlock Premium/);
  await pressButton('Unlock');
  await pressButton('Continue');
  await pressButton('Back');
  await advanceTime(5000);
  expect(engine.loadCalls).toEqual([]);
});

test.each([
  ['Terms of use', 'Purchases'],
  ['Privacy policy', 'Usage statistics'],
])(
  'opens %s in the app when no URL is configured',
  async (linkLabel, expectedHeading) => {
    await openPaywall();
    await pressButton(linkLabel);
    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  },
);
