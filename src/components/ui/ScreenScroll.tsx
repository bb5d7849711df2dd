import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACE } from '../../theme';
import { useScreenLayout } from './Screen';

// Leaves room under the focused field for its hint or error.
const FIELD_MESSAGE_HEIGHT = 48;

interface Props {
  /** Lets a hardware keyboard scroll content that has no control to focus. */
  isTextOnly?: boolean;
  children: ReactNode;
}

/** A `Screen`'s scrolling content. Children stack 12 pt apart, and a focused field stays visible. */
export function ScreenScroll({ isTextOnly, children }: Props) {
  const { contentStyle, keyboardFooterHeight } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardFooterHeight + FIELD_MESSAGE_HEIGHT}
      tabIndex={isTextOnly ? 0 : undefined}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
});
