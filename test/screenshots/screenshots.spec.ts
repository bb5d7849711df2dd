import { test } from '@playwright/test';
import { openPreview } from '../e2e/support/fixtures';
import { captureVariants } from './captureVariants';
import { installFontScaleEmulation } from './fontScaleEmulation';
import { SCENARIOS } from './scenarios';

for (const scenario of SCENARIOS) {
  test(scenario.name, async ({ page }) => {
    await installFontScaleEmulation(page);
    await openPreview(page);
    await scenario.open(page);
    await captureVariants(page, scenario.name);
  });
}
