import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CodeBox, TextButton } from '../../components/ui';
import { SPACE, useColors } from '../../theme';
import { formatCount } from '../../utils/formatQuantity';

interface Props {
  text: string;
  /** The word at this index is highlighted. */
  differenceIndex?: number | null;
}

/** Laying out a 4,096-token output is slow, so the rest waits for a tap. */
const PREVIEW_LENGTH = 600;
const FIRST_WORD_PATTERN = /^\s*\S{0,24}/u;

/** Moves `index` past the second half of a surrogate pair. */
function alignToCharacter(text: string, index: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index + 1 : index;
}

export function OutputText({ text, differenceIndex = null }: Props) {
  const colors = useColors();
  const [isComplete, setIsComplete] = useState(false);
  const markStart = differenceIndex ?? 0;
  const markEnd =
    differenceIndex === null
      ? 0
      : markStart +
        (text.slice(markStart).match(FIRST_WORD_PATTERN)?.[0].length ?? 0);
  const previewEnd = alignToCharacter(text, markEnd + PREVIEW_LENGTH);
  const isLong = text.length > previewEnd;
  return (
    <View>
      <CodeBox>
        {text.trim() === '' ? (
          <AppText variant="footnote" tone="neutral">
            The model wrote no text.
          </AppText>
        ) : (
          <>
            {text.slice(0, markStart)}
            {markEnd > 0 && (
              <AppText
                variant="code"
                tone="warning"
                style={[styles.mark, { backgroundColor: colors.warningTint }]}
              >
                {text.slice(markStart, markEnd)}
              </AppText>
            )}
            {isLong && !isComplete
              ? `${text.slice(markEnd, previewEnd)}…`
              : text.slice(markEnd)}
          </>
        )}
      </CodeBox>
      {isLong && (
        <View style={styles.action}>
          <TextButton
            label={
              isComplete
                ? 'Show less'
                : `Show all ${formatCount(text.length, 'character')}`
            }
            onPress={() => setIsComplete(!isComplete)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { textDecorationLine: 'underline' },
  action: { alignItems: 'flex-start', marginBottom: -SPACE.md },
});
