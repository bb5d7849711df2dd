import type { Page } from '@playwright/test';
import { seedPreview, type PreviewSeed } from '../seedPreview';

/** Seeds the app, then presses the buttons whose names start with `buttonNames`, in order. */
export async function openSeeded(
  page: Page,
  seed: PreviewSeed,
  ...buttonNames: string[]
): Promise<void> {
  await seedPreview(page, seed);
  await page.getByRole('button', { name: 'Settings' }).waitFor();
  await pressButtons(page, ...buttonNames);
}

export async function pressButtons(
  page: Page,
  ...namePrefixes: string[]
): Promise<void> {
  for (const prefix of namePrefixes) {
    await page
      .getByRole('button', { name: new RegExp(`^${prefix}`) })
      .last()
      .click();
  }
}
