import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/** Returns a function that tells whether the enclosing screen, if there is one, is on top of the stack. */
export function useFocusCheck(): () => boolean {
  const navigation = useContext(NavigationContext);
  return useCallback(() => navigation?.isFocused() ?? true, [navigation]);
}
