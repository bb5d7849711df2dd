import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { Badge, Card } from '../../components/ui';
import { THERMAL_LABELS, THERMAL_TONES } from '../../constants/thermalLabels';
import { SPACE, useColors } from '../../theme';
import type { ThermalState } from '../../types/thermal';
import { CardTitle } from './CardTitle';
import { RowCaption } from './RowCaption';

interface Props {
  reports: RowReport[];
}

function renderBadge(state: ThermalState) {
  return <Badge label={THERMAL_LABELS[state]} tone={THERMAL_TONES[state]} />;
}

export function ThermalCard({ reports }: Props) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <CardTitle title="Thermal" />
      {reports.map(
        ({ label, row, summary: { rowIndex, thermalStart, thermalEnd } }) =>
          thermalStart &&
          thermalEnd && (
            <View
              key={rowIndex}
              accessible
              role="img"
              aria-label={`${label}: thermal state ${thermalStart} at the start and ${thermalEnd} at the end.`}
            >
              <RowCaption row={row} />
              <View style={styles.states}>
                {renderBadge(thermalStart)}
                <ArrowRight size={10} color={colors.mutedText} />
                {renderBadge(thermalEnd)}
              </View>
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingRight: SPACE.sm },
  states: {
    // As tall as a figure and its bar in the memory card, so that the rows align.
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 2,
  },
});
