import { getErrorMessage } from '../../utils/errors';
import type { DialogContent, DialogRequest } from './dialogRequest';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  signal?: AbortSignal;
}

/** Each promise resolves after its dialog has closed, so the caller can open another or navigate. */
export interface Dialogs {
  /** A centered dialog with one button for each option. Resolves null when dismissed. */
  choose<Value>(content: DialogContent<Value>): Promise<Value | null>;
  /** A bottom sheet with one row for each option. Resolves null when dismissed. */
  showMenu<Value>(content: DialogContent<Value>): Promise<Value | null>;
  confirm(confirmation: Confirmation): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
  /** Runs `action` and shows its rejection under `errorTitle`. Resolves whether it succeeded. */
  runAction(
    errorTitle: string,
    action: () => Promise<unknown>,
  ): Promise<boolean>;
}

export function createDialogs(
  enqueueRequest: (request: DialogRequest) => void,
): Dialogs {
  const openDialogKeys = new Set<string>();

  async function present<Value>(
    presentation: DialogRequest['presentation'],
    content: DialogContent<Value>,
  ) {
    // A double tap requests the same dialog twice; the second request counts as dismissed.
    const dialogKey = JSON.stringify([content.title, content.message]);
    if (openDialogKeys.has(dialogKey)) {
      return null;
    }
    openDialogKeys.add(dialogKey);
    const optionIndex = await new Promise<number | null>(resolve =>
      enqueueRequest({ ...content, presentation, resolve }),
    );
    openDialogKeys.delete(dialogKey);
    return optionIndex === null
      ? null
      : (content.options[optionIndex]?.value ?? null);
  }

  async function showMessage(title: string, message: string) {
    await present('dialog', { title, message, options: [], cancelLabel: 'OK' });
  }

  return {
    choose: content => present('dialog', content),
    showMenu: content => present('menu', content),
    showMessage,
    async confirm({ confirmLabel, isDestructive, ...content }) {
      const options = [{ value: true, label: confirmLabel, isDestructive }];
      return (await present('dialog', { ...content, options })) ?? false;
    },
    async runAction(errorTitle, action) {
      try {
        await action();
        return true;
      } catch (error) {
        await showMessage(errorTitle, getErrorMessage(error));
        return false;
      }
    },
  };
}
