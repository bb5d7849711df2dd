import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import {
  formatLimit,
  listRequirements,
} from '../../benchmark/analysis/requirements';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { formatMetricWithUnit } from '../../benchmark/metrics/formatMetric';
import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import { AppText, Badge, Card } from '../../components/ui';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { CardTitle } from './CardTitle';
import { RowName } from './RowName';

interface Props {
  run: BenchmarkRun;
  reports: RowReport[];
}

export function RequirementsCard({ run, reports }: Props) {
  const requirements = listRequirements(run.planSettings.requirements);
  if (requirements.length === 0) {
    return null;
  }
  const limits = requirements.map(
    requirement =>
      `${METRICS[requirement.metricKey].label} ${formatLimit(requirement)}`,
  );
  return (
    <Card>
      <View style={styles.lines}>
        <CardTitle title="Requirements" />
        <AppText variant="footnote" tone="neutral">
          {limits.join('\n')}
        </AppText>
      </View>
      {reports.map(({ row, summary }) => {
        const missed = requirements.filter(requirement =>
          summary.missedRequirements.includes(requirement.key),
        );
        return (
          <View key={summary.rowIndex} accessible style={styles.lines}>
            <View style={styles.header}>
              <RowName row={row} />
              {missed.length === 0 ? (
                <Badge label="Meets all" tone="accent" icon={Check} />
              ) : (
                <Badge
                  label={`Misses ${missed.length}`}
                  tone="danger"
                  icon={X}
                />
              )}
            </View>
            {missed.map(requirement => {
              const { key, metricKey } = requirement;
              const median = summary.metrics[metricKey]?.median;
              return (
                <AppText key={key} variant="footnote" tone="danger">
                  {`${METRICS[metricKey].label} ${formatMetricWithUnit(metricKey, median)}, needs ${formatLimit(requirement)}`}
                </AppText>
              );
            })}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
