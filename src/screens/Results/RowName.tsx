import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, SeriesDot } from '../../components/ui';
import { SPACE } from '../../theme';
import type { RunRow } from '../../types/run';

interface Props {
  row: RunRow;
  /** Badges, which wrap under a long name. */
  children?: ReactNode;
}

export function RowName({ row, children }: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.name}>
        <SeriesDot seriesIndex={row.seriesIndex} />
        <AppText isBold style={styles.text}>
          {row.targetName}
        </AppText>
      </View>
      {row.sweepLabel !== null && <Badge label={row.sweepLabel} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  name: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  text: { flexShrink: 1 },
});
