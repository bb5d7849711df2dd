import { render, screen } from '@testing-library/react-native';
import Box from 'lucide-react-native/icons/box';
import { Dimensions } from 'react-native';
import { IconTile, StatusMessage } from '../../src/components/ui';

test.each([
  [568, 1],
  [390, 0],
])('a window %i pt high shows %i icons', (height, iconCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), height } });
  render(<StatusMessage icon={Box} title="Empty" message="Add a model." />);
  expect(screen.UNSAFE_queryAllByType(IconTile)).toHaveLength(iconCount);
});
