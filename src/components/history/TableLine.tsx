import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { SPACE } from '../../theme';

const LABEL_WIDTH = 96;
const CELL_WIDTH = 53;

interface Props extends Omit<ViewProps, 'style' | 'children'> {
  label: ReactNode;
  cells: ReactNode[];
}

/** A label and equal cells. The cells move below the label when both do not fit. */
export function TableLine({ label, cells, ...viewProps }: Props) {
  const { fontScale } = useWindowDimensions();
  const labelStyle = { flexBasis: LABEL_WIDTH * fontScale };
  const cellsStyle = { flexBasis: CELL_WIDTH * cells.length * fontScale };
  return (
    <View {...viewProps} style={styles.line}>
      <View style={[styles.label, labelStyle]}>{label}</View>
      <View style={[styles.cells, cellsStyle]}>
        {cells.map((cell, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.sm },
  label: { flexGrow: 1 },
  cells: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  cell: { flex: 1, alignItems: 'flex-end' },
});
