import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { PRODUCT_IDS } from '../../src/constants/buildConfig';
import { buildModel, buildPlan, buildRunDetail } from '../support/records';
import { downloadExport, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const MODEL = buildModel();
const PLAN = buildPlan({
  name: '=Reply, "短い" 🙂',
  repeats: 3,
  targetIds: [MODEL.id],
});

/** Opens History as a premium user with one run for each load time, oldest first. */
async function openHistory(page: Page, loadsMs: number[]) {
  const runs = loadsMs.map((loadMs, minute) =>
    buildRunDetail({
      plan: PLAN,
      models: [MODEL],
      run: {
        startedAt: new Date(Date.UTC(2026, 0, 4, 12, minute)).toISOString(),
      },
      getResultOverrides: (_, repeatIndex) => ({
        loadMs: loadMs + repeatIndex,
      }),
    }),
  );
  await page.evaluate(
    ({ details, productId }) =>
      window.preview.seedData(async ({ repositories, services }) => {
        await services.billing.purchase(productId);
        for (const { run, results } of details) {
          await repositories.runs.saveRun(run, results);
        }
      }),
    { details: runs, productId: PRODUCT_IDS.lifetime },
  );
  await expect(page.getByText('Premium', { exact: true })).toBeVisible();
  await pressButton(page, 'History');
  return runs;
}

async function compareAllRuns(page: Page, runCount: number) {
  for (let index = 0; index < runCount; index += 1) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await pressButton(page, 'Compare');
}

test('two runs are compared against a selectable baseline', async ({
  page,
}) => {
  await openHistory(page, [999, 499]);
  await compareAllRuns(page, 2);
  const loadRow = page.getByRole('group', { name: /^Load, ms/ });
  await expect(loadRow).toHaveText('Load, ms1,000500−50%');
  await page.getByRole('radio', { name: /^B · / }).click();
  await expect(loadRow).toHaveText('Load, ms1,000500+100%');
});

test('four runs with six-digit figures fit a 320 pt window', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openHistory(page, [100_000, 200_000, 400_000, 800_000]);
  await compareAllRuns(page, 4);
  const figures = page
    .getByRole('group', { name: /^Load, ms/ })
    .getByText(/,001$/);
  await expect(figures).toHaveCount(4);
  let previousRight = 0;
  for (const figure of await figures.all()) {
    const { x, width } = (await figure.boundingBox())!;
    expect(x).toBeGreaterThan(previousRight);
    previousRight = x + width;
  }
  expect(previousRight).toBeLessThan(320);
});

test('History exports a CSV that reads back', async ({ page }) => {
  await openHistory(page, [1000, 500]);
  await pressButton(page, 'Export listed runs');
  const text = await downloadExport(page, 'CSV');
  expect(parse(text, { bom: true, columns: true })).toMatchObject(
    ['500', '501', '502', '1000', '1001', '1002'].map(loadMs => ({
      plan: `'${PLAN.name}`,
      load_ms: loadMs,
    })),
  );
});

test('Compare exports its runs as lossless JSON', async ({ page }) => {
  const runs = await openHistory(page, [1000, 500]);
  await compareAllRuns(page, 2);
  await pressButton(page, 'Export compared runs');
  const text = await downloadExport(page, 'JSON');
  expect(JSON.parse(text).runs).toEqual(runs.reverse());
});

test('a swipe deletes a run, which stays deleted after a relaunch', async ({
  page,
}) => {
  await openHistory(page, [1000, 500]);
  const row = page.getByRole('button', { name: /, Completed, / }).first();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await page
    .getByLabel(/^Delete =Reply/)
    .first()
    .click();
  await pressButton(page, 'Delete');
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await page.evaluate(() => window.preview.killApp());
  await pressButton(page, 'History');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});
