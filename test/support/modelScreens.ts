import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { pressButton, renderApp } from './renderApp';
import { seedRecords } from './seedRecords';

export const PHONE_WIDTH = 390;

export function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
}

export async function openAddModel(tabName: string, services: FakeServices) {
  setWindowWidth(PHONE_WIDTH);
  await renderApp(services);
  await pressButton('Add model');
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
}

/** Puts `text` on the clipboard and presses the field's paste button. */
export async function pasteLink(services: FakeServices, text: string) {
  services.clipboard.setText(text);
  await pressButton('Paste link');
}

export async function openModels(
  records: Parameters<typeof seedRecords>[1],
  services = createFakeServices(),
) {
  setWindowWidth(PHONE_WIDTH);
  await seedRecords(services, records);
  await renderApp(services);
  await pressButton('Manage models');
  await screen.findByRole('heading', { name: 'Models' });
}

export function findModelRow(displayName: string) {
  return screen.findByRole('button', { name: new RegExp(`^${displayName}, `) });
}

export async function requestDeletion(displayName: string) {
  fireEvent(await findModelRow(displayName), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}
