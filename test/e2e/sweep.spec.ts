import type { Page } from '@playwright/test';
import { PRODUCT_IDS } from '../../src/constants/buildConfig';
import { pressButton, waitForResults } from './support/actions';
import { expect, test } from './support/fixtures';

/** Saves the plans "Sweep", over 1 and 2 threads, and "Plain" for a premium user. */
async function seedPlans(page: Page): Promise<void> {
  await page.evaluate(async productId => {
    await window.preview.addSamples(['tiny']);
    await window.preview.seedData(async ({ stores, services }) => {
      await services.billing.purchase(productId);
      const { plans, savePlan } = stores.plans.getState();
      const content = { ...plans[0]!, maxTokens: 32, repeats: 1 };
      await savePlan(content.id, { ...content, name: 'Plain' });
      await savePlan(null, {
        ...content,
        name: 'Sweep',
        sweep: { parameter: 'threadCount', values: [1, 2] },
      });
    });
  }, PRODUCT_IDS.lifetime);
  await expect(page.getByText('Premium', { exact: true })).toBeVisible();
}

async function runPlan(page: Page, planName: string): Promise<void> {
  await pressButton(page, `Run ${planName}`);
  await waitForResults(page);
  await expect(page.getByTestId('timing-card')).toContainText(planName);
}

/** Returns the `n_threads` load parameter of each generation so far. */
function readThreadCounts(page: Page) {
  return page.evaluate(() =>
    window.preview.generations.map(record => record.contextParams.n_threads),
  );
}

test("the best row of a thread-count sweep sets the next run's load parameters", async ({
  page,
}) => {
  await seedPlans(page);
  await runPlan(page, 'Sweep');
  // A stalled measurement is repeated, so a thread count can occur more than once.
  expect(new Set(await readThreadCounts(page))).toEqual(new Set([1, 2]));
  const bestRowLabel = await page
    .getByRole('img', { name: /best settings|ahead but not confirmed/ })
    .getAttribute('aria-label');
  const bestThreadCount = Number(bestRowLabel?.match(/\((\d) thread/)?.[1]);

  await pressButton(page, 'Use these settings');
  await expect(page.getByText('These settings are in use')).toBeVisible();
  await pressButton(page, 'Back');
  await runPlan(page, 'Plain');

  expect((await readThreadCounts(page)).at(-1)).toBe(bestThreadCount);
});
