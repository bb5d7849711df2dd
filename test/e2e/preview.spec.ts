import {
  limitToOneThread,
  pressButton,
  waitForResults,
} from './support/actions';
import { expect, openPreview, test } from './support/fixtures';

test('a killed app can write neither records nor files', async ({ page }) => {
  const written = await page.evaluate(async () => {
    const killed = window.preview.services;
    const path = `${killed.files.documentDirectory}/late.txt`;
    await window.preview.killApp();
    killed.storage.setMany({ late: 'true' });
    killed.files.appendText(path, 'late');

    const { storage, files } = window.preview.services;
    return [await files.getFileSize(path), await storage.getMany(['late'])];
  });
  expect(written).toEqual([null, { late: null }]);
});

test('a reload keeps the models and plans', async ({ page }) => {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  await openPreview(page);
  await expect(page.getByText('Sample comparison')).toBeVisible();
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
});

test('a reinstall deletes the models and keeps the secure flag', async ({
  page,
}) => {
  const isFlagSet = await page.evaluate(async () => {
    await window.preview.addSamples(['tiny']);
    await window.preview.services.secureFlag.setFlag('example');
    await window.preview.reinstallApp();
    return window.preview.services.secureFlag.getFlag('example');
  });
  await expect(page.getByText('Add a model to start')).toBeVisible();
  expect(isFlagSet).toBe(true);
});

test('the host refuses a model path outside the installation', async ({
  page,
}) => {
  const reading = page.evaluate(() => {
    const { files, inspector } = window.preview.services;
    return inspector.readMetadata(`${files.documentDirectory}/../../a.gguf`);
  });
  await expect(reading).rejects.toThrow('is outside');
});

test('a wide window shows a panel that controls the app in the phone frame', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page);
  await page.getByLabel('Thermal state').selectOption({ label: 'serious' });
  await expect(page.frameLocator('iframe').getByText('Serious')).toBeVisible();
});

test('a mouse drag opens a swipe row without pressing it', async ({ page }) => {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  await pressButton(page, 'Manage models');
  const row = page.getByText('sample-tiny-Q8_0').filter({ visible: true });
  await row.hover();
  const { x = 0, y = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.move(x + 200, y);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 15 });
  await page.mouse.up();

  await page.getByLabel('Delete sample-tiny-Q8_0').click();
  await expect(page.getByRole('dialog')).toContainText('Delete');
});

test('the offline condition refuses a hub listing', async ({ page }) => {
  await page.evaluate(() => window.preview.setConditions({ isOffline: true }));
  const { repositoryUrl } = await page.evaluate(
    () => window.preview.sampleUrls,
  );
  await pressButton(page, 'Add model');
  await page.getByLabel('Repository URL').fill(repositoryUrl);
  await pressButton(page, 'List files');
  await expect(page.getByText('You are offline')).toBeVisible();
});

test('the background condition pauses a run until it is lifted', async ({
  page,
}) => {
  await page.evaluate(() => window.preview.addSamples(['tiny']));
  await limitToOneThread(page);
  await page.evaluate(() =>
    window.preview.setConditions({ isBackground: true }),
  );
  await pressButton(page, 'Run Sample comparison');
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();

  await page.evaluate(() =>
    window.preview.setConditions({ isBackground: false }),
  );
  await waitForResults(page);
});

test('a small RAM size makes a model too large', async ({ page }) => {
  await page.evaluate(async () => {
    await window.preview.addSamples(['small']);
    await window.preview.setConditions({ totalRamMB: 32 });
  });
  await pressButton(page, 'Manage models');
  await expect(page.getByRole('button', { name: /Too large/ })).toBeVisible();
});
