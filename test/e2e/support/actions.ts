import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect } from './fixtures';

const RUN_TIMEOUT_MS = 120_000;

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function waitForResults(page: Page): Promise<void> {
  return expect(page.getByRole('button', { name: 'Run again' })).toBeVisible({
    timeout: RUN_TIMEOUT_MS,
  });
}

/** Imports files from a screen that has an Add model button. */
export async function importFiles(page: Page, paths: string[]): Promise<void> {
  await pressButton(page, 'Add model');
  await page.getByRole('tab', { name: 'Import' }).click();
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (await chooser).setFiles(paths);
}

/** Waits on the Models screen until `modelCount` models are Ready. */
export async function waitForReadyModels(
  page: Page,
  modelCount: number,
): Promise<void> {
  await expect(
    page.getByRole('heading', { name: 'Models', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /, Ready, / })).toHaveCount(
    modelCount,
  );
}

/** Chooses `format` in the open export menu, and returns the exported text. */
export async function downloadExport(
  page: Page,
  format: 'CSV' | 'JSON',
): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, new RegExp(`^${format}`));
  return readFile(await (await download).path(), 'utf8');
}

/** Deletes all data from Home, and returns there. */
export async function deleteAllData(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Delete all data/);
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'OK');
  await pressButton(page, 'Back');
}

/** Sets every model to one thread and relaunches on Home. llama.cpp's threads busy-wait, which is very slow on a loaded machine. */
export function limitToOneThread(page: Page): Promise<void> {
  return page.evaluate(() =>
    window.preview.seedData(async ({ stores }) => {
      const { models, updateModel } = stores.models.getState();
      for (const { id } of models) {
        await updateModel(id, { threadCount: 1 });
      }
    }),
  );
}
