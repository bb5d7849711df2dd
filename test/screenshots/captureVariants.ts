import type { Page } from '@playwright/test';
import { scaleText } from './fontScaleEmulation';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
  PHONE_VIEWPORT,
];
const MAX_IMAGE_HEIGHT = 6000;
// Covers a resize event, the render after it and the `onLayout` render after that.
const LAYOUT_DELAY_MS = 150;

async function captureImage(page: Page, variant: string, name: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/** Lengthens the phone's viewport by the height of the content that is scrolled out of view. */
async function expandViewport(page: Page) {
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const overflowHeights = await page.$$eval('div', elements =>
    elements
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight),
  );
  const height = PHONE_VIEWPORT.height + Math.max(0, ...overflowHeights);
  await page.setViewportSize({
    width: PHONE_VIEWPORT.width,
    height: Math.min(height, MAX_IMAGE_HEIGHT),
  });
}

/** Writes the page's current state to `screenshots/<variant>/<name>.png` for each variant. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
      await captureImage(page, variant, name);
    }
  }
  await expandViewport(page);
  await captureImage(page, 'full-length', name);
  await scaleText(page, 2);
  await expandViewport(page);
  await captureImage(page, 'large-text', name);
}
