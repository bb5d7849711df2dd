import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import type { AppServices } from '../../src/types/services';

/** Launches the app as a new process would, and waits for Home. */
export async function renderApp(services: AppServices) {
  const rendered = render(<App services={{ ...services }} />);
  await screen.findByRole('button', { name: 'Settings' });
  return rendered;
}

/** Waits for an enabled button and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
