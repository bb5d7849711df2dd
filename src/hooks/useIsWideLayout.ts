import { useWindowDimensions } from 'react-native';
import { TWO_COLUMN_MIN_WIDTH } from '../theme';

/** Follows the window, not the device, so that rotation and split view apply. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
}
