import { View } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label?: string;
  value: string;
  unit?: string;
  variant?: 'body' | 'heading' | 'display';
  tone?: Tone;
  /** false inside a row that is read as one sentence. */
  accessible?: boolean;
}

/** A value with its unit, under an optional label. */
export function Figure({
  label,
  value,
  unit,
  variant = 'body',
  tone,
  accessible = true,
}: Props) {
  return (
    <View accessible={accessible}>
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
