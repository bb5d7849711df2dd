import type { Page } from '@playwright/test';

declare global {
  interface Window {
    emulatedFontScale?: number;
  }
}

/** react-native-web reports a constant `fontScale`. Call this before the page loads. */
export async function installFontScaleEmulation(page: Page): Promise<void> {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1',
      'fontScale:window.emulatedFontScale??1',
    );
    await route.fulfill({ response, body });
  });
}

/** Scales text as a phone's text size setting does, except that `maxFontSizeMultiplier` has no effect. */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    const styles = [...document.styleSheets]
      .flatMap(sheet => [...sheet.cssRules])
      .filter(rule => rule instanceof CSSStyleRule)
      .map(rule => rule.style);
    for (const style of styles) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (style[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * scale}px`;
        }
      }
    }
    window.emulatedFontScale = scale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}
