import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { generateModel } from '../../dev/models/generateModel';
import {
  deleteAllData,
  downloadExport,
  importFiles,
  limitToOneThread,
  pressButton,
  waitForReadyModels,
  waitForResults,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function returnHomeWhenReady(page: Page, modelCount: number) {
  await waitForReadyModels(page, modelCount);
  await pressButton(page, 'Back');
}

test('a new user adds models, runs, unlocks, compares, exports and deletes everything', async ({
  page,
}) => {
  const { repositoryUrl, fileUrls } = await page.evaluate(
    () => window.preview.sampleUrls,
  );

  await test.step('add a model from a hub', async () => {
    await pressButton(page, 'Add model');
    await page.getByLabel('Repository URL').fill(repositoryUrl);
    await pressButton(page, 'List files');
    await page.getByRole('radio', { name: /sample-tiny/ }).click();
    await pressButton(page, /^Download/);
    await returnHomeWhenReady(page, 1);
  });

  await test.step('add a model by direct URL', async () => {
    await pressButton(page, 'Add model');
    await page.getByRole('tab', { name: 'Direct URL' }).click();
    await page
      .getByLabel('File URL')
      .fill(fileUrls.find(url => url.includes('small')) ?? '');
    await pressButton(page, 'Download');
    await returnHomeWhenReady(page, 2);
  });

  await test.step('import a model', async () => {
    await importFiles(page, [await generateModel({ text: 'multiByte' })]);
    await returnHomeWhenReady(page, 3);
    await limitToOneThread(page);
  });

  await test.step('write a plan and use the free run', async () => {
    await pressButton(page, 'New plan');
    await page.getByLabel('Name', { exact: true }).fill('Three ways');
    await page.getByLabel('Prompt', { exact: true }).fill('Say hello.');
    for (const target of await page.getByRole('checkbox').all()) {
      await target.check();
    }
    await page.getByLabel('Max output tokens').fill('32');
    await pressButton(page, 'Decrease repeats');
    await pressButton(page, 'Run');
    await waitForResults(page);
  });

  await test.step('unlock at the Paywall, which starts the second run', async () => {
    await pressButton(page, 'Run again');
    await pressButton(page, 'Unlock');
    await pressButton(page, 'Continue');
    await expect(page.getByText(/^Measurement \d of 6/)).toBeVisible();
    await waitForResults(page);
    await pressButton(page, 'Back');
  });

  await test.step('compare both runs and export them', async () => {
    await pressButton(page, 'History');
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(1).click();
    await pressButton(page, 'Compare');
    await pressButton(page, 'Export compared runs');
    const csvText = await downloadExport(page, 'CSV');
    expect(parse(csvText, { bom: true, columns: true })).toMatchObject(
      Array(12).fill({ plan: 'Three ways', status: 'ok', output_tokens: '32' }),
    );
  });

  await test.step('delete all data', async () => {
    await page.evaluate(() => window.preview.killApp());
    await deleteAllData(page);
    await expect(page.getByText('Add a model to start')).toBeVisible();
  });
});
