import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DialogProvider,
  useDialogs,
  type Dialogs,
} from '../../src/components/dialogs';

const QUESTION = {
  title: 'Cancel this run?',
  message: 'Finished results stay.',
  confirmLabel: 'Cancel run',
};

function renderDialogs(): Dialogs {
  const onRender = jest.fn<void, [Dialogs]>();
  function Consumer() {
    onRender(useDialogs());
    return null;
  }
  render(
    <DialogProvider>
      <Consumer />
    </DialogProvider>,
  );
  return onRender.mock.calls[0]![0];
}

test('aborting the signal dismisses a confirmation', async () => {
  const controller = new AbortController();
  const answer = renderDialogs().confirm({
    ...QUESTION,
    signal: controller.signal,
  });
  await screen.findByText(QUESTION.title);

  act(() => controller.abort());

  expect(await answer).toBe(false);
});

test('a signal that is already aborted dismisses a confirmation', async () => {
  const controller = new AbortController();
  controller.abort();

  expect(
    await renderDialogs().confirm({ ...QUESTION, signal: controller.signal }),
  ).toBe(false);
});

test('a second dialog opens only after the first has closed', async () => {
  const dialogs = renderDialogs();
  dialogs.showMessage('First', 'One');
  dialogs.showMessage('Second', 'Two');
  const okButton = await screen.findByRole('button', { name: 'OK' });
  expect(screen.queryByText('Second')).toBeNull();

  fireEvent.press(okButton);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});
