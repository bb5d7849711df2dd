import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const RUN_TIMEOUT_MS = 90_000;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function runSamplePlan(page: Page) {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  // llama.cpp's threads busy-wait, so several of them are slow on a loaded machine.
  await page.evaluate(() =>
    window.preview.seedData(async ({ stores }) => {
      const { models, updateModel } = stores.models.getState();
      await Promise.all(
        models.map(({ id }) => updateModel(id, { threadCount: 1 })),
      );
    }),
  );
  await pressButton(page, 'Run Sample comparison');
}

function waitForResults(page: Page) {
  return expect(page.getByRole('button', { name: 'Run again' })).toBeVisible({
    timeout: RUN_TIMEOUT_MS,
  });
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
  await pressButton(page, 'Settings');
  await pressButton(page, /^Delete all data/);
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'OK');
  await pressButton(page, 'Back');

  await expect(page.getByText('Add a model to start')).toBeVisible();
});
