import type { Page } from '@playwright/test';

/** Presses the first visible button whose name starts with `name`. */
export function pressButtonStartingWith(page: Page, name: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Makes later storage reads stay pending, reject or find nothing. */
export function breakStorageReads(
  page: Page,
  outcome: 'pending' | 'rejected' | 'empty',
) {
  return page.evaluate(readOutcome => {
    window.preview.services.storage.getMany = async () => {
      if (readOutcome === 'rejected') {
        throw new Error('The database is locked.');
      }
      return readOutcome === 'empty' ? {} : new Promise(() => {});
    };
  }, outcome);
}
