import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, useColors } from '../../theme';
import { AppText } from '../ui';
import { FigureTableCell, type FigureCell } from './FigureTableCell';

export interface FigureTableRow {
  heading: string;
  cells: FigureCell[];
  /** A line under the cells. */
  remark?: string;
  /** The whole row as a screen reader says it. */
  sentence: string;
}

interface Props {
  /** The heading column's title. */
  title?: string;
  columnTitles: string[];
  /** The heading's minimum width. The cells move below it when both do not fit. */
  headingWidth: number;
  rows: FigureTableRow[];
}

/** Holds six digits and a gap. */
const CELL_WIDTH = 60;
/** A heading of this width takes as much of the spare room as all the cells. */
const HEADING_GROWTH_UNIT = 32;
/** Above this, four columns no longer fit a phone, so each cell gets a line of its own. */
const MAX_COLUMN_FONT_SCALE = 1.2;

export function useIsTableStacked(): boolean {
  return useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
}

export function FigureTable({
  title,
  columnTitles,
  headingWidth,
  rows,
}: Props) {
  const { divider } = useColors();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsTableStacked();
  const headingStyle = {
    flexBasis: headingWidth * fontScale,
    flexGrow: headingWidth / HEADING_GROWTH_UNIT,
  };
  const cellsStyle = isStacked
    ? styles.fullWidth
    : [
        styles.cells,
        { flexBasis: CELL_WIDTH * columnTitles.length * fontScale },
      ];
  const renderTitle = (text: string, align?: 'right') => (
    <AppText
      key={text}
      variant="caption"
      tone="neutral"
      isBold
      align={align}
      style={align ? styles.columnTitle : headingStyle}
    >
      {text}
    </AppText>
  );
  return (
    <View>
      <View aria-hidden style={styles.header}>
        {title !== undefined && renderTitle(title)}
        {!isStacked && (
          <View style={cellsStyle}>
            {columnTitles.map(text => renderTitle(text, 'right'))}
          </View>
        )}
      </View>
      {rows.map(({ heading, cells, remark, sentence }) => (
        <View
          key={heading}
          accessible
          role="group"
          aria-label={sentence}
          style={[styles.row, { borderColor: divider }]}
        >
          <AppText
            variant="footnote"
            tone={isStacked ? undefined : 'neutral'}
            isBold={isStacked}
            style={headingStyle}
          >
            {heading}
          </AppText>
          <View style={cellsStyle}>
            {cells.map((cell, columnIndex) => (
              <FigureTableCell
                key={columnIndex}
                cell={cell}
                inlineTitle={isStacked ? columnTitles[columnIndex] : undefined}
              />
            ))}
          </View>
          {remark ? (
            <AppText variant="caption" tone="neutral" style={styles.fullWidth}>
              {remark}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    paddingBottom: SPACE.sm,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
    paddingVertical: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  cells: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  columnTitle: { flex: 1 },
  fullWidth: { width: '100%' },
});
