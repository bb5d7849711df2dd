import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useScreenLayout } from './Screen';

interface Props {
  /** Lets a hardware keyboard scroll content that has no control to focus. */
  isTextOnly?: boolean;
  children: ReactNode;
}

/** A `Screen`'s scrolling content. Children stack 12 pt apart. */
export function ScreenScroll({ isTextOnly, children }: Props) {
  const { contentStyle } = useScreenLayout();
  return (
    <KeyboardScrollView
      tabIndex={isTextOnly ? 0 : undefined}
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
});
