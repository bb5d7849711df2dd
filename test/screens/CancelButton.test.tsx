import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CancelButton } from '../../src/screens/RunProgress/CancelButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [250, 0],
  [500, 1],
])('a tap %i ms after Run cancels %i times', (delayMs, expectedCount) => {
  const cancelRun = jest.fn();
  render(<CancelButton onPress={cancelRun} />);
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(cancelRun).toHaveBeenCalledTimes(expectedCount);
});
