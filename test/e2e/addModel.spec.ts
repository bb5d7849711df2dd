import type { Locator, Page } from '@playwright/test';
import { pressButton, waitForResults } from './support/actions';
import { expect, test } from './support/fixtures';

function getReadyRow(page: Page) {
  return page.getByRole('button', { name: /^sample-tiny.*, Ready, / });
}

/** Drags a finger across `row`. Playwright's own touch API only taps. */
async function swipeLeft(page: Page, row: Locator) {
  const bounds = (await row.boundingBox())!;
  const y = bounds.y + bounds.height / 2;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    x?: number,
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x === undefined ? [] : [{ x, y }],
    });
  await dispatchTouch('touchStart', 260);
  for (let x = 245; x >= 80; x -= 15) {
    await dispatchTouch('touchMove', x);
  }
  await dispatchTouch('touchEnd');
}

async function listRepository(page: Page, repositoryName: string) {
  const { repositoryUrl } = await page.evaluate(
    () => window.preview.sampleUrls,
  );
  await pressButton(page, 'Add model');
  await page
    .getByLabel('Repository URL')
    .fill(new URL(repositoryName, repositoryUrl).href);
  await pressButton(page, 'List files');
}

test('a model downloaded from a hub runs in a benchmark', async ({ page }) => {
  await listRepository(page, 'generated');
  await page.getByRole('radio', { name: /sample-tiny/ }).click();
  await pressButton(page, 'Download 2.0 MB');
  await getReadyRow(page).click();
  // One thread keeps the run quick on a loaded machine.
  await page.getByLabel('Threads').fill('1');
  await pressButton(page, 'Save');
  await expect(getReadyRow(page)).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'New plan');
  await page.getByLabel('Name', { exact: true }).fill('Hub model');
  await page.getByLabel('Prompt', { exact: true }).fill('Say hello.');
  await page.getByLabel('Max output tokens').fill('16');
  await page.getByRole('checkbox', { name: /^sample-tiny/ }).check();
  await pressButton(page, 'Run');

  await waitForResults(page);
  await expect(
    page.getByLabel(/^sample-tiny.*\d tokens per second/).first(),
  ).toBeVisible();
});

test('a direct URL typed without a scheme becomes Ready', async ({ page }) => {
  const { repositoryUrl } = await page.evaluate(
    () => window.preview.sampleUrls,
  );
  await pressButton(page, 'Add model');
  await page.getByRole('tab', { name: 'Direct URL' }).click();
  await page
    .getByLabel('File URL')
    .fill(`${new URL(repositoryUrl).host}/files/sample-tiny-Q8_0.gguf`);
  await pressButton(page, 'Download');

  await expect(getReadyRow(page)).toBeVisible();
});

test('the filter finds the last of 5,000 files', async ({ page }) => {
  await listRepository(page, 'large');
  await expect(page.getByText('5,000 supported files')).toBeVisible();

  await page.getByLabel('Filter files').fill('step-4999');

  await expect(page.getByRole('radio')).toHaveAccessibleName(/step-4999/);
});

test('a swipe reveals Delete, which removes the model', async ({ page }) => {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  await pressButton(page, 'Manage models');

  await swipeLeft(page, getReadyRow(page));
  await page.getByLabel(/^Delete sample-tiny/).click();
  await expect(page.getByText(/“Sample comparison”/)).toBeVisible();
  await pressButton(page, 'Delete');

  await expect(page.getByText('No models yet')).toBeVisible();
});
