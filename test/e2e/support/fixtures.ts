import { test as base, expect, type Page } from '@playwright/test';
import type {} from '../../../dev/preview/previewControls';

export { expect };

/** Opens the preview and waits until `window.preview` is defined. */
export async function openPreview(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await page.waitForFunction(() => window.preview !== undefined);
}

/** `page` shows a fresh install with files of its own. An uncaught page error fails the test. */
export const test = base.extend({
  async page({ page }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await openPreview(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
