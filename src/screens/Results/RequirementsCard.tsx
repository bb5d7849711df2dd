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
import { OUTPUT_DEFECT_LABELS } from '../../benchmark/metrics/resultLabels';
import { AppText, Badge, Card, DetailRow, Divider } from '../../components/ui';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import type { TargetSummary } from '../../types/summary';
import { CardTitle } from '../../components/results/CardTitle';
import { RowHeader } from '../../components/results/RowHeader';

interface Props {
  run: BenchmarkRun;
  reports: RowReport[];
}

function getVerdictBadge({ missedRequirements, output }: TargetSummary) {
  if (missedRequirements.length > 0) {
    const label = `Misses ${missedRequirements.length}`;
    return { label, tone: 'danger', icon: X } as const;
  }
  // A row with unusable output is never recommended, whatever its figures.
  return output?.defect
    ? ({ label: OUTPUT_DEFECT_LABELS[output.defect], tone: 'warning' } as const)
    : ({ label: 'Meets all', tone: 'accent', icon: Check } as const);
}

export function RequirementsCard({ run, reports }: Props) {
  const requirements = listRequirements(run.planSettings.requirements);
  if (requirements.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardTitle title="Requirements" />
      <View style={styles.lines}>
        {requirements.map(requirement => (
          <DetailRow
            key={requirement.key}
            label={METRICS[requirement.metricKey].label}
            value={formatLimit(requirement)}
          />
        ))}
      </View>
      <Divider />
      {reports.map(({ row, summary }) => {
        const missed = requirements.filter(requirement =>
          summary.missedRequirements.includes(requirement.key),
        );
        return (
          <View key={summary.rowIndex} accessible style={styles.lines}>
            <RowHeader row={row}>
              <Badge {...getVerdictBadge(summary)} />
            </RowHeader>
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
});
