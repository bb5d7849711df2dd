import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { THERMAL_LABELS, THERMAL_TONES } from '../../constants/thermalLabels';
import { SPACE, useColors } from '../../theme';
import type { ThermalState } from '../../types/thermal';
import { AppText, Badge, Card } from '../ui';
import { CardTitle } from './CardTitle';
import { RowLine } from './RowLine';

interface Props {
  reports: RowReport[];
}

/** Up to this many rows are listed one by one even when their states are equal. */
const MAX_UNMERGED_COUNT = 3;

function listEntries(reports: RowReport[]) {
  const entries = reports.flatMap(
    ({ label, summary: { thermalStart: start, thermalEnd: end } }) =>
      start && end ? { label, start, end } : [],
  );
  const [first] = entries;
  const isUniform = entries.every(
    ({ start, end }) => start === first?.start && end === first.end,
  );
  return first && isUniform && entries.length > MAX_UNMERGED_COUNT
    ? [{ ...first, label: 'All targets' }]
    : entries;
}

function renderBadge(state: ThermalState) {
  return <Badge label={THERMAL_LABELS[state]} tone={THERMAL_TONES[state]} />;
}

export function ThermalCard({ reports }: Props) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <CardTitle title="Thermal" />
      {listEntries(reports).map(({ label, start, end }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${label}: thermal state ${start} at the start and ${end} at the end.`}
        >
          <RowLine>
            <AppText variant="caption" tone="neutral" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.states}>
              {renderBadge(start)}
              <ArrowRight size={10} color={colors.mutedText} />
              {renderBadge(end)}
            </View>
          </RowLine>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingRight: SPACE.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  states: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
