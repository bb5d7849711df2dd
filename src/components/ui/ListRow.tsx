import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { LabeledContent } from './LabeledContent';
import { Touchable } from './Touchable';

interface Props extends Omit<
  ComponentProps<typeof Touchable>,
  'children' | 'style'
> {
  title: string;
  titleTone?: Tone;
  subtitle?: string | null;
  /** Muted text at the end of the row. */
  value?: string | null;
  leading?: ReactNode;
  /** Static content at the end of the row, such as a badge. */
  trailing?: ReactNode;
  /** A control of its own, placed outside the row's touch area. */
  control?: ReactNode;
  /** Points right, or with `aria-expanded` up or down. */
  hasChevron?: boolean;
}

function getChevron(isExpanded: boolean | undefined) {
  if (isExpanded === undefined) {
    return ChevronRight;
  }
  return isExpanded ? ChevronUp : ChevronDown;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  value,
  leading,
  trailing,
  control,
  hasChevron,
  ...touchableProps
}: Props) {
  const colors = useColors();
  const Chevron = getChevron(touchableProps['aria-expanded']);
  const label = (
    <>
      <AppText isBold tone={titleTone}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="footnote" tone="neutral" style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  const content = (
    <>
      {leading}
      <LabeledContent label={label}>
        {value ? (
          <AppText
            variant="footnote"
            tone="neutral"
            align="right"
            style={styles.value}
          >
            {value}
          </AppText>
        ) : null}
        {trailing}
      </LabeledContent>
      {hasChevron && <Chevron size={18} color={colors.mutedText} />}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          {...touchableProps}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  subtitle: { marginTop: 2 },
  value: { maxWidth: '55%' },
  control: { paddingRight: SPACE.lg },
});
