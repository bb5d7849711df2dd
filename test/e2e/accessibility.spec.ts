import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { SCENARIOS } from '../screenshots/scenarios';
import { expect, test } from './support/fixtures';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

function listSeriousViolations(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    // A color scheme change reaches the app with the next frame.
    await new Promise(requestAnimationFrame);
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

function listSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(control => control.ariaLabel ?? control.innerText),
      MIN_TOUCH_SIZE,
    );
}

/** Lists the text that extends past the window, unless it is inside a horizontal scroll view. */
function listOverflowingText(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]').evaluateAll((texts: HTMLElement[]) => {
    function isInHorizontalScrollView(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScrollView(element.parentElement))
      );
    }
    return texts
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        return (
          (left < 0 || right > window.innerWidth) &&
          !isInHorizontalScrollView(text)
        );
      })
      .map(text => text.innerText);
  });
}

test.use({ viewport: SMALLEST_VIEWPORT });

// Each check is polled, because a screen can still be loading or fading in.
for (const { name, open } of SCENARIOS.filter(({ isAudited }) => isAudited)) {
  test(`${name} is accessible on the smallest phone`, async ({ page }) => {
    await page.addScriptTag({ content: axe.source });
    await open(page);

    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect
        .poll(() => listSeriousViolations(page), {
          message: `axe, ${colorScheme}`,
        })
        .toEqual([]);
    }
    await expect.poll(() => listSmallControls(page)).toEqual([]);
    await expect.poll(() => listOverflowingText(page)).toEqual([]);
  });
}
