import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type AccessibilityProps,
} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE, useColors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  /** Such as "Delete Aster 1B". */
  label: string;
  onDelete: () => void;
  isDisabled?: boolean;
  /** Must be opaque, and spread `createDeleteActionProps` on its main control. */
  children: ReactNode;
}

export function SwipeToDelete({
  label,
  onDelete,
  isDisabled,
  children,
}: Props) {
  const colors = useColors();
  return (
    <Swipeable
      enabled={!isDisabled}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        // Screen readers get the accessibility action instead of this covered button.
        <View aria-hidden style={styles.actionArea}>
          <Touchable
            aria-label={label}
            tabIndex={-1}
            onPress={() => {
              swipeable.close();
              onDelete();
            }}
            style={[styles.action, { backgroundColor: colors.dangerTint }]}
          >
            <Trash size={18} color={colors.danger} />
            <AppText variant="footnote" tone="danger" isBold>
              Delete
            </AppText>
          </Touchable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

/** Offers deletion as an accessibility action named "delete". */
export function createDeleteActionProps(
  onDelete: () => void,
): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'delete', label: 'Delete' }],
    onAccessibilityAction: (event: AccessibilityActionEvent) => {
      if (event.nativeEvent.actionName === 'delete') {
        onDelete();
      }
    },
  };
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.md },
  actionArea: { paddingLeft: SPACE.sm },
  action: {
    flex: 1,
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.md,
  },
});
