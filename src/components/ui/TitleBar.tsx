import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shows the back chevron. */
  onBack?: () => void;
  /** Replaces the back chevron. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
}

// The bar is fixed on screen, so its text grows less than scrolling content does.
const MAX_FONT_SCALE = 1.4;

export function TitleBar({
  title,
  subtitle,
  onBack,
  leadingAction,
  trailingAction,
}: TitleBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.action}>
        {leadingAction ??
          (onBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          ))}
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="neutral"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{trailingAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
  action: { minWidth: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
});
