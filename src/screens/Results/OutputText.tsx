import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, TextButton } from '../../components/ui';
import { RADIUS, SPACE, useColors } from '../../theme';
import { findExcerpt, splitIntoBlocks, type TextRange } from './textBlocks';

interface Props {
  text: string;
  /** The word at this index is highlighted, and the excerpt contains it. */
  differenceIndex?: number | null;
}

const FIRST_WORD_PATTERN = /^\s*\S{0,24}/u;

/** A prompt or an output: an excerpt, and the whole text on request. */
export function OutputText({ text, differenceIndex }: Props) {
  const colors = useColors();
  const [isComplete, setIsComplete] = useState(false);
  const excerpt = findExcerpt(text, differenceIndex ?? 0);
  const hasTextBefore = excerpt.start > 0;
  const hasTextAfter = excerpt.end < text.length;

  function renderRange({ start, end }: TextRange) {
    // The end of a block already breaks the line, and an ellipsis stays on the last one.
    const content = text
      .slice(start, end)
      .replace(isComplete ? /\n$/ : /\n+$/, '');
    // Texts with no common start have nothing worth highlighting.
    if (!differenceIndex || differenceIndex < start || differenceIndex >= end) {
      return content;
    }
    const rest = content.slice(differenceIndex - start);
    const word = rest.match(FIRST_WORD_PATTERN)?.[0] ?? '';
    return (
      <>
        {content.slice(0, differenceIndex - start)}
        <AppText
          variant="code"
          tone="warning"
          style={[styles.mark, { backgroundColor: colors.warningTint }]}
        >
          {word}
        </AppText>
        {rest.slice(word.length)}
      </>
    );
  }

  return (
    <View>
      <View style={[styles.box, { backgroundColor: colors.field }]}>
        {text.trim() === '' ? (
          <AppText variant="footnote" tone="neutral">
            The model wrote no text.
          </AppText>
        ) : (
          (isComplete ? splitIntoBlocks(text) : [excerpt]).map(range => (
            <AppText key={range.start} variant="code" selectable>
              {!isComplete && hasTextBefore && '…'}
              {renderRange(range)}
              {!isComplete && hasTextAfter && '…'}
            </AppText>
          ))
        )}
      </View>
      {(hasTextBefore || hasTextAfter) && (
        <View style={styles.action}>
          <TextButton
            label={isComplete ? 'Show less' : 'Show all'}
            onPress={() => setIsComplete(!isComplete)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACE.md, borderRadius: RADIUS.sm },
  mark: { textDecorationLine: 'underline' },
  action: { alignItems: 'flex-start', marginBottom: -SPACE.md },
});
