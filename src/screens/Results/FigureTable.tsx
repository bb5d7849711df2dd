import { StyleSheet, View } from 'react-native';
import { AppText, Divider } from '../../components/ui';
import { SPACE } from '../../theme';

export interface FigureTableRow {
  heading: string;
  cells: string[];
  /** A line under the cells. */
  remark?: string;
  /** The whole row as a screen reader says it. */
  sentence: string;
}

interface Props {
  title: string;
  columnTitles: string[];
  /** The heading column's width, relative to one figure column. */
  headingFlex: number;
  rows: FigureTableRow[];
}

// Five columns of figures cannot wrap, so they grow less than other text does.
const MAX_FONT_SCALE = 1.3;

export function FigureTable({ title, columnTitles, headingFlex, rows }: Props) {
  const renderCells = (heading: string, cells: string[], isHeader = false) => (
    <View style={styles.cells}>
      {[heading, ...cells].map((text, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'caption' : 'footnote'}
          tone={isHeader || index === 0 ? 'neutral' : undefined}
          align={index === 0 ? undefined : 'right'}
          isFigure
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={index === 0 ? { flex: headingFlex } : styles.cell}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
  return (
    <View style={styles.table}>
      <View aria-hidden>{renderCells(title, columnTitles, true)}</View>
      <Divider />
      {rows.map(({ heading, cells, remark, sentence }) => (
        <View key={heading} accessible role="img" aria-label={sentence}>
          {renderCells(heading, cells)}
          {remark ? (
            <AppText variant="caption" tone="neutral">
              {remark}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm },
  cells: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  cell: { flex: 1 },
});
