import type { Page } from '@playwright/test';
import type { FakeBillingMode } from '../../../dev/billing.fake';
import type { Scenario } from '../scenario';
import { openSeeded, pressButtons } from './setupActions';
import { CROWDED_SEED, TYPICAL_SEED } from './setupRecords';

function setBillingMode(page: Page, billingMode: FakeBillingMode) {
  return page.evaluate(changes => window.preview.setConditions(changes), {
    billingMode,
  });
}

async function openPaywall(page: Page, billingMode: FakeBillingMode) {
  await setBillingMode(page, billingMode);
  await openSeeded(page, {}, 'History');
}

async function purchasePremium(page: Page, billingMode: FakeBillingMode) {
  await openPaywall(page, billingMode);
  await pressButtons(page, 'Unlock');
}

function openSettings(page: Page, ...buttonNames: string[]) {
  return openSeeded(page, TYPICAL_SEED, 'Settings', ...buttonNames);
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'paywall-full',
    isAudited: true,
    open: page => openSeeded(page, {}, 'Unlock Premium'),
  },
  {
    name: 'paywall-loading',
    async open(page) {
      await page.evaluate(() => {
        window.preview.billing.getProducts = () => new Promise(() => {});
      });
      await pressButtons(page, 'Unlock Premium');
    },
  },
  { name: 'paywall-offline', open: page => openPaywall(page, 'unreachable') },
  { name: 'paywall-pending', open: page => purchasePremium(page, 'pending') },
  { name: 'paywall-unlocked', open: page => purchasePremium(page, 'succeed') },
  {
    name: 'settings-free',
    isAudited: true,
    open: page => openSettings(page, 'Restore purchase'),
  },
  {
    name: 'settings-premium',
    open: page => openSeeded(page, CROWDED_SEED, 'Settings'),
  },
  {
    name: 'settings-delete-dialog',
    open: page => openSettings(page, 'Delete all data'),
  },
  {
    name: 'methodology',
    isAudited: true,
    open: page => openSettings(page, 'How we measure'),
  },
  {
    name: 'licenses',
    isAudited: true,
    open: page => openSettings(page, 'Open-source licenses', '@babel/runtime'),
  },
  {
    name: 'legal',
    isAudited: true,
    open: page => openSettings(page, 'Privacy'),
  },
];
