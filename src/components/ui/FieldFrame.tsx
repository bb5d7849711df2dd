import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme';
import { AppText } from './AppText';

export interface FieldLabels {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string | null;
  /** Right-aligned under the control, such as "69 / 8,000". */
  counter?: string;
}

interface Props extends FieldLabels {
  children: ReactNode;
}

/** A form control's label above it, and its hint, error and counter below it. */
export function FieldFrame({ label, hint, error, counter, children }: Props) {
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="footnote" tone="neutral" isBold>
        {label}
      </AppText>
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          <AppText
            variant="footnote"
            role={error ? 'alert' : undefined}
            tone={error ? 'danger' : 'neutral'}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter ? (
            <AppText
              variant="caption"
              tone={error ? 'danger' : 'neutral'}
              isFigure
            >
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: SPACE.sm },
  message: { flex: 1 },
});
