import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../../theme';
import { AppText } from '../ui';

export interface FigureCell {
  text: string | null;
  /** Text that accompanies the figure, such as a change. */
  annotation?: { text: string; tone: Tone } | null;
}

interface Props {
  cell: FigureCell;
  /** Lays the cell out as a line of its own, which starts with this column title. */
  inlineTitle?: string;
}

export function FigureTableCell({ cell, inlineTitle }: Props) {
  const figure = cell.text !== null && (
    <AppText variant="footnote" isFigure>
      {cell.text}
    </AppText>
  );
  const annotation = cell.annotation && (
    <AppText
      variant="footnote"
      tone={cell.annotation.tone}
      isBold={cell.annotation.tone !== 'neutral'}
      isFigure
    >
      {cell.annotation.text}
    </AppText>
  );
  if (inlineTitle === undefined) {
    return (
      <View style={styles.column}>
        {figure}
        {annotation}
      </View>
    );
  }
  return figure || annotation ? (
    <View style={styles.line}>
      <AppText variant="footnote" tone="neutral" style={styles.title}>
        {inlineTitle.replace('\n', ', ')}
      </AppText>
      {annotation}
      {figure}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'flex-end' },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  title: { flexGrow: 1 },
});
