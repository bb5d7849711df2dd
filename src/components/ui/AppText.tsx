import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONT_SIZE,
  getToneColors,
  MONOSPACE_FONT,
  useColors,
  type Tone,
} from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof variantStyles;
  /** `neutral` is the muted color; without a tone the text has the full text color. */
  tone?: Tone;
  isBold?: boolean;
  /** Gives every digit the same width. */
  isFigure?: boolean;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone,
  isBold,
  isFigure,
  align,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  const color = tone ? getToneColors(colors, tone).foreground : colors.text;
  return (
    <Text
      {...textProps}
      style={[
        variantStyles[variant],
        { color, textAlign: align },
        isBold && styles.bold,
        isFigure && styles.figure,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  caption: { fontSize: FONT_SIZE.xs, fontWeight: '400' },
  overline: {
    fontSize: FONT_SIZE.xs,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  footnote: { fontSize: FONT_SIZE.sm, lineHeight: 18 },
  body: { fontSize: FONT_SIZE.md, lineHeight: 20 },
  title: { fontSize: FONT_SIZE.lg, lineHeight: 22, fontWeight: '700' },
  heading: { fontSize: FONT_SIZE.xl, lineHeight: 26, fontWeight: '700' },
  display: { fontSize: FONT_SIZE.xxl, lineHeight: 34, fontWeight: '700' },
  code: { fontSize: FONT_SIZE.sm, lineHeight: 20, fontFamily: MONOSPACE_FONT },
});

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  figure: { fontVariant: ['tabular-nums'] },
});
