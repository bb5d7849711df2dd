import { useCallback, useEffect, useState } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme';
import { DialogBody } from './DialogBody';
import type { DialogRequest } from './dialogRequest';
import { MenuBody } from './MenuBody';

const ANIMATION_MS = 180;
/** The second tap of a double tap on the opening control must not answer the dialog. */
const DOUBLE_TAP_INTERVAL_MS = 300;

interface Props {
  request: DialogRequest;
  /** Called after the closing animation. */
  onClosed: (optionIndex: number | null) => void;
}

export function DialogModal({ request, onClosed }: Props) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [choice, setChoice] = useState<{ optionIndex: number | null } | null>(
    null,
  );
  const [isTouchBlocked, setIsTouchBlocked] = useState(true);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsTouchBlocked(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  // The first choice wins, so that a double tap acts once.
  const choose = useCallback(
    (optionIndex: number | null) =>
      setChoice(previous => previous ?? { optionIndex }),
    [],
  );
  const { signal } = request;
  useEffect(() => {
    const dismiss = () => choose(null);
    if (signal?.aborted) {
      dismiss();
    }
    signal?.addEventListener('abort', dismiss);
    return () => signal?.removeEventListener('abort', dismiss);
  }, [choose, signal]);

  const isMenu = request.presentation === 'menu';
  const isSliding = isMenu && !isMotionReduced;
  const Body = isMenu ? MenuBody : DialogBody;
  return (
    <Modal
      isVisible={choice === null}
      aria-label={request.title}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={0.6}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onAccessibilityEscape={() => choose(null)}
      onBackButtonPress={() => choose(null)}
      // The default backdrop is an unlabeled stop for screen readers.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          disabled={isTouchBlocked}
          onPress={() => choose(null)}
          style={styles.backdrop}
        />
      }
      onModalHide={() => onClosed(choice?.optionIndex ?? null)}
      style={
        isMenu
          ? styles.menu
          : [
              styles.dialog,
              {
                marginVertical: Math.max(insets.top, insets.bottom) + SPACE.lg,
              },
            ]
      }
    >
      <Body request={request} onChoose={choose} />
      {isTouchBlocked && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  menu: { margin: 0, justifyContent: 'flex-end' },
  dialog: { marginHorizontal: SPACE.xxl },
});
