import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

// In a shorter window, as on a phone in landscape, the icon and padding would push the text out of view.
const FULL_LAYOUT_MIN_HEIGHT = 480;

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Typically one `Button`. */
  children?: ReactNode;
}

/** A centered empty, error or locked state. */
export function StatusMessage({ icon, tone, title, message, children }: Props) {
  const isFullLayout = useWindowDimensions().height >= FULL_LAYOUT_MIN_HEIGHT;
  return (
    <View style={[styles.container, isFullLayout && styles.padded]}>
      {isFullLayout && <IconTile icon={icon} tone={tone} isLarge />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText tone="neutral" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
  },
  padded: { paddingVertical: SPACE.xxl },
  action: { minWidth: 180, gap: SPACE.sm },
  text: { maxWidth: 360, gap: SPACE.sm },
});
