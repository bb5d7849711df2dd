import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {
  FONT_SIZE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
  useColors,
} from '../../theme';
import { FieldFrame, type FieldLabels } from './FieldFrame';

// Android paints the selection behind the text at the given opacity; iOS fades the color itself.
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '55' : '';

interface Props
  extends FieldLabels, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  /** A control inside the field's right edge, such as a paste button. */
  accessory?: ReactNode;
}

/** Text arrives exactly as typed: correction, capitalization and smart punctuation are off by default. */
export function TextField({
  label,
  hint,
  error,
  counter,
  accessory,
  ...inputProps
}: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.field;
  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.field,
            borderColor: error ? colors.danger : focusColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          enterKeyHint={inputProps.multiline ? 'enter' : 'done'}
          keyboardAppearance={colors.scheme}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          selectionColor={colors.accent + SELECTION_ALPHA_HEX}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontSize: FONT_SIZE.md,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    textAlignVertical: 'top',
  },
});
