import { View } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label?: string;
  value: string;
  unit?: string;
  variant?: 'body' | 'heading' | 'display';
  tone?: Tone;
}

/** A value with its unit, under an optional label. */
export function Figure({ label, value, unit, variant = 'body', tone }: Props) {
  return (
    <View accessible>
      {label ? (
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
      ) : null}
      <AppText variant={variant} tone={tone} isBold isFigure>
        {value}
        {unit ? (
          <AppText variant="caption" tone="neutral">{` ${unit}`}</AppText>
        ) : null}
      </AppText>
    </View>
  );
}
