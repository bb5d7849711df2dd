import { StyleSheet, View } from 'react-native';
import { describeSweepRanking } from '../../benchmark/analysis/describeRanking';
import {
  getRowReport,
  type RowReport,
} from '../../benchmark/analysis/rowReports';
import { CardTitle } from '../../components/results/CardTitle';
import { RowHeader } from '../../components/results/RowHeader';
import { AppText, Card, EqualColumns } from '../../components/ui';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import type { SweepRanking } from '../../types/summary';
import { ApplySettingsButton } from './ApplySettingsButton';

interface Props {
  run: BenchmarkRun;
  reports: RowReport[];
}

function describeLead(ranking: SweepRanking, reports: RowReport[]): string {
  const { title, detail } = describeSweepRanking(ranking, reports);
  const isDecided = ranking.verdict === 'significant' || !ranking.rival;
  return isDecided ? detail : `${title}. ${detail}`;
}

/** The conclusion of a sweep: each target's leading row. */
export function BestSettingsCard({ run, reports }: Props) {
  const { sweepRankings } = run.comparison;
  if (sweepRankings.length === 0) {
    return null;
  }
  // The conclusion above already describes the sweep of a single target.
  const isDescribedAbove =
    run.status === 'completed' &&
    sweepRankings.length === 1 &&
    sweepRankings[0]?.rival;
  return (
    <Card>
      <CardTitle title="Best settings" />
      <EqualColumns minColumnWidth={300}>
        {sweepRankings.map(ranking => {
          const report = getRowReport(reports, ranking.leaderRowIndex);
          return (
            <View key={ranking.leaderRowIndex} style={styles.target}>
              <View accessible style={styles.target}>
                <RowHeader row={report.row} />
                {!isDescribedAbove && (
                  <AppText variant="footnote" tone="neutral">
                    {describeLead(ranking, reports)}
                  </AppText>
                )}
              </View>
              <ApplySettingsButton report={report} />
            </View>
          );
        })}
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACE.sm },
});
