import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getRowLabel } from '../../benchmark/metrics/resultLabels';
import { SPACE } from '../../theme';
import type { RunRow } from '../../types/run';
import { AppText, Badge, SeriesDot } from '../ui';
import { RowLine } from './RowLine';

interface Props {
  row: RunRow;
  /** Follow the name, and wrap under a long one. */
  badges?: ReactNode;
  /** The content at the end of the line. */
  children?: ReactNode;
}

const NAME_LINE_HEIGHT = 20;
const CHARACTER_WIDTH = 9;
/** A longer name wraps beside the content instead of moving it to the next line. */
const MAX_UNWRAPPED_LENGTH = 18;

/** A row's color, name and sweep value. */
export function RowHeader({ row, badges, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const minNameWidth =
    Math.min(getRowLabel(row).length, MAX_UNWRAPPED_LENGTH) * CHARACTER_WIDTH;
  return (
    <RowLine>
      <View style={[styles.labels, { flexBasis: minNameWidth * fontScale }]}>
        <View style={styles.name}>
          <View style={[styles.dot, { height: NAME_LINE_HEIGHT * fontScale }]}>
            <SeriesDot seriesIndex={row.seriesIndex} />
          </View>
          <AppText isBold style={styles.text}>
            {row.targetName}
          </AppText>
        </View>
        {row.sweepLabel !== null && <Badge label={row.sweepLabel} />}
        {badges}
      </View>
      {children}
    </RowLine>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  name: { maxWidth: '100%', flexDirection: 'row', gap: SPACE.sm },
  dot: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
