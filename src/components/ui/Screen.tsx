import { createContext, useContext, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, SPACE, useColors } from '../../theme';
import { Divider } from './Divider';
import { TitleBar, type TitleBarProps } from './TitleBar';

// With less height above the footer, as on a phone in landscape, a raised footer would cover the focused field.
const MIN_HEIGHT_ABOVE_STICKY_FOOTER = 440;

interface ScreenLayout {
  /** Padding, maximum width and bottom inset for a scroll view's content container. */
  contentStyle: StyleProp<ViewStyle>;
  /** The height that the footer occupies above an open keyboard. */
  keyboardFooterHeight: number;
}

const ScreenLayoutContext = createContext<ScreenLayout>({
  contentStyle: null,
  keyboardFooterHeight: 0,
});

interface Props extends TitleBarProps {
  /** `form` caps the content at one readable column; `wide` allows two. */
  width?: keyof typeof CONTENT_MAX_WIDTH;
  /** Stays above the safe area and, given room, the keyboard. Put two buttons in `EqualColumns`. */
  footer?: ReactNode;
  /** Typically a `ScreenScroll` or a `ScreenList`. */
  children: ReactNode;
}

export function Screen({
  width = 'form',
  footer,
  children,
  ...titleBarProps
}: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky =
    useWindowDimensions().height - footerHeight >=
    MIN_HEIGHT_ABOVE_STICKY_FOOTER;
  const layout: ScreenLayout = {
    contentStyle: [
      styles.content,
      {
        maxWidth: CONTENT_MAX_WIDTH[width],
        paddingBottom: SPACE.lg + (footer ? 0 : insets.bottom),
      },
    ],
    keyboardFooterHeight:
      footer && isFooterSticky ? Math.max(0, footerHeight - insets.bottom) : 0,
  };
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <TitleBar {...titleBarProps} />
      <Divider />
      <View style={styles.fill}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
      </View>
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={{
              backgroundColor: colors.page,
              paddingBottom: insets.bottom,
            }}
          >
            <Divider />
            <View style={styles.footer}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function useScreenLayout(): ScreenLayout {
  return useContext(ScreenLayoutContext);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
  },
  footer: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH.form,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
