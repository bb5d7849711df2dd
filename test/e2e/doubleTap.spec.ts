import type { Page } from '@playwright/test';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const DIALOG_SETTLE_MS = 1000;

/** Opens the deletion dialog with timers stopped, as they are for the instant between two taps. */
async function openDeletionDialog(page: Page) {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  await pressButton(page, /^sample-tiny/);
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await pressButton(page, 'Delete model');
  await page.getByRole('dialog').waitFor({ state: 'attached' });
}

async function expectDialogToStayOpen(page: Page) {
  await page.clock.runFor(DIALOG_SETTLE_MS);
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('a second tap on the backdrop does not dismiss a dialog', async ({
  page,
}) => {
  await openDeletionDialog(page);
  await page.mouse.click(10, 10);
  await expectDialogToStayOpen(page);
});

test('a second tap on a dialog button does not confirm', async ({ page }) => {
  await openDeletionDialog(page);
  await page
    .getByRole('button', { name: 'Delete', exact: true })
    .click({ force: true });
  await expectDialogToStayOpen(page);
});
