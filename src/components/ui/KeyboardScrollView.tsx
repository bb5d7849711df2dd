import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScreenLayout } from './Screen';

// Leaves room under the focused field for its hint or error.
const FIELD_MESSAGE_HEIGHT = 48;

/** Keeps the focused field above the keyboard and the footer. An edge-to-edge Android window does not resize for the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps) {
  const { keyboardFooterHeight } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardFooterHeight + FIELD_MESSAGE_HEIGHT}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
