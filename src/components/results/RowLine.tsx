import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';

interface Props {
  /** A name, then what belongs at the end of the line. */
  children: ReactNode;
}

/** Two ends of a line. The second moves below the first when both do not fit. */
export function RowLine({ children }: Props) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});
