import type { Page } from '@playwright/test';
import {
  deleteAllData,
  limitToOneThread,
  pressButton,
  waitForResults,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function runSamplePlan(page: Page) {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  await limitToOneThread(page);
  await pressButton(page, 'Run Sample comparison');
}

test('the free run stays used after a reinstall, and a purchase starts the interrupted run', async ({
  page,
}) => {
  await runSamplePlan(page);
  await waitForResults(page);
  await page.evaluate(() => window.preview.reinstallApp());

  await runSamplePlan(page);
  await expect(
    page.getByRole('heading', { name: 'Keep measuring' }),
  ).toBeVisible();
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Continue');

  await waitForResults(page);
});

test('Restore on Settings activates a purchase made before a reinstall', async ({
  page,
}) => {
  await pressButton(page, 'Unlock Premium');
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Continue');
  await page.evaluate(() => window.preview.reinstallApp());

  await pressButton(page, 'Settings');
  await expect(page.getByText('You have one free run left')).toBeVisible();
  await pressButton(page, /^Restore purchase/);

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test('Delete all data removes the models and plans', async ({ page }) => {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  await deleteAllData(page);

  await expect(page.getByText('Add a model to start')).toBeVisible();
});
