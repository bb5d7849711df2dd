import type { Page } from '@playwright/test';
import { expect } from './fixtures';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Imports files from Home, and waits on the Models screen until all are Ready. */
export async function importModels(page: Page, paths: string[]): Promise<void> {
  await pressButton(page, 'Add model');
  await page.getByRole('tab', { name: 'Import' }).click();
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (await chooser).setFiles(paths);
  await expect(
    page.getByText('Ready', { exact: true }).filter({ visible: true }),
  ).toHaveCount(paths.length);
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
