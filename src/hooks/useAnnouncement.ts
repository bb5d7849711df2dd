import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useFocusCheck } from './useFocusCheck';

/** Has the screen reader speak `message` when it appears or changes. `aria-live` does that only on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  const isScreenFocused = useFocusCheck();
  useEffect(() => {
    if (message && isScreenFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isScreenFocused, message]);
}
