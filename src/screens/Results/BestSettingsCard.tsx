import { StyleSheet, View } from 'react-native';
import { describeSweepRanking } from '../../benchmark/analysis/describeRanking';
import {
  getRowReport,
  type RowReport,
} from '../../benchmark/analysis/rowReports';
import { AppText, Card } from '../../components/ui';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { ApplySettingsButton } from './ApplySettingsButton';
import { CardTitle } from './CardTitle';
import { RowName } from './RowName';

interface Props {
  run: BenchmarkRun;
  reports: RowReport[];
}

/** Each target's best row in a sweep. */
export function BestSettingsCard({ run, reports }: Props) {
  const { sweepRankings } = run.comparison;
  if (sweepRankings.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardTitle title="Best settings" />
      {sweepRankings.map(ranking => {
        const report = getRowReport(reports, ranking.leaderRowIndex);
        const { title, detail } = describeSweepRanking(ranking, reports);
        const isDecided = ranking.verdict === 'significant' || !ranking.rival;
        return (
          <View key={ranking.leaderRowIndex} style={styles.target}>
            <RowName row={report.row} />
            <AppText variant="footnote" tone="neutral">
              {isDecided ? detail : `${title}. ${detail}`}
            </AppText>
            <ApplySettingsButton report={report} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACE.sm },
});
