import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  getToneColors,
  RADIUS,
  SPACE,
  useColors,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  /** `TextButton`s in the banner's tone. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon: Icon = CircleAlert,
  children,
}: Props) {
  const { foreground, background } = getToneColors(useColors(), tone);
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon size={18} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert">
          {title ? (
            <AppText tone={tone} isBold style={styles.title}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="footnote" tone={title ? undefined : tone}>
            {message}
          </AppText>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
  },
  content: { flex: 1 },
  title: { marginBottom: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xl,
    marginBottom: -SPACE.sm,
  },
});
