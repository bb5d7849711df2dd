import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button, Screen, ScreenList } from '../../src/components/ui';

function renderListScreen(height: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), height } });
  render(
    <Screen title="List" footer={<Button label="Save" onPress={() => {}} />}>
      <ScreenList data={[]} renderItem={() => null} />
    </Screen>,
  );
}

function isFooterSticky(): boolean {
  return screen.root.find(node => 'offset' in node.props).props.enabled;
}

test('a list scrolls its focused field above the keyboard', () => {
  renderListScreen(844);
  expect(
    screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset,
  ).toBeGreaterThan(0);
});

test('the footer rises with the keyboard in portrait', () => {
  renderListScreen(568);
  expect(isFooterSticky()).toBe(true);
});

test('the footer leaves the room above the keyboard to the field in landscape', () => {
  renderListScreen(390);
  expect(isFooterSticky()).toBe(false);
});
