import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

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
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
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
    paddingVertical: SPACE.xxl,
  },
  action: { minWidth: 180, gap: SPACE.sm },
  text: { maxWidth: 360, gap: SPACE.sm },
});
