import { StyleSheet, View } from 'react-native';
import { AppText, Card, Figure, SeriesDot } from '../../components/ui';
import type { StorageUsage } from '../../stores/data/dataState';
import { getSeriesColor, RADIUS, SPACE, useColors } from '../../theme';
import { formatFileSize, MISSING_VALUE } from '../../utils/formatQuantity';

const CATEGORIES = [
  { key: 'modelBytes', label: 'Models' },
  { key: 'recordBytes', label: 'Plans and runs' },
  { key: 'exportBytes', label: 'Exports' },
] as const;

interface Props {
  /** null while the sizes load. */
  usage: StorageUsage | null;
}

export function StorageUsageCard({ usage }: Props) {
  const colors = useColors();
  const formatUsage = (key: keyof StorageUsage) =>
    usage ? formatFileSize(usage[key]) : MISSING_VALUE;
  return (
    <Card aria-busy={usage === null}>
      <View style={styles.totals}>
        <Figure
          variant="heading"
          value={formatUsage('totalBytes')}
          unit="used"
        />
        <AppText variant="footnote" tone="neutral" isFigure>
          {`${formatUsage('freeBytes')} free`}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        {CATEGORIES.map(
          ({ key }, index) =>
            usage &&
            usage[key] > 0 && (
              <View
                key={key}
                style={[
                  styles.segment,
                  {
                    width: `${(100 * usage[key]) / (usage.totalBytes + usage.freeBytes)}%`,
                    backgroundColor: getSeriesColor(colors, index),
                  },
                ]}
              />
            ),
        )}
      </View>
      {CATEGORIES.map(({ key, label }, index) => (
        <View key={key} accessible style={styles.category}>
          <SeriesDot seriesIndex={index} />
          <AppText variant="footnote" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="footnote" tone="neutral" isFigure>
            {formatUsage(key)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: {
    height: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: SPACE.xs, flexShrink: 1 },
  category: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
