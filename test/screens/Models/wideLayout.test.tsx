import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  findModelRow,
  openModels,
  PHONE_WIDTH,
  setWindowWidth,
} from '../../support/modelScreens';
import { buildModel } from '../../support/records';
import { pressButton } from '../../support/renderApp';

const TABLET_WIDTH = 1180;

beforeEach(async () => {
  await openModels({
    models: [buildModel(), buildModel({ displayName: 'Birch 3B' })],
  });
  act(() => setWindowWidth(TABLET_WIDTH));
  fireEvent.press(await findModelRow('Aster 1B'));
  fireEvent.changeText(
    await screen.findByDisplayValue('Aster 1B'),
    'Aster small',
  );
});

test('Save updates the list beside the detail', async () => {
  await pressButton('Save');
  expect(await findModelRow('Aster small')).toBeOnTheScreen();
});

test('selecting another model asks before it discards an edit', async () => {
  fireEvent.press(await findModelRow('Birch 3B'));
  await pressButton('Discard');
  expect(await screen.findByDisplayValue('Birch 3B')).toBeOnTheScreen();
});

test('an edit stays visible when the window narrows', () => {
  act(() => setWindowWidth(PHONE_WIDTH));
  expect(screen.getByDisplayValue('Aster small')).toBeOnTheScreen();
});
