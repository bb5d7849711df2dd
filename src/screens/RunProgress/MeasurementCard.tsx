import { StyleSheet, View } from 'react-native';
import { getRowLabel } from '../../benchmark/metrics/resultLabels';
import type { RunProgress } from '../../benchmark/runner/runProgress';
import { AppText, Badge, Card, SeriesDot } from '../../components/ui';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { HeadlineFigure } from './HeadlineFigure';
import { LiveFigureRow } from './LiveFigureRow';
import { StagePanel } from './StagePanel';
import { RETRY_NOTES, STAGE_BADGES } from './stageText';

interface Props {
  run: BenchmarkRun;
  progress: RunProgress;
}

/** The measurement in progress. Its layout is the same in every stage, so nothing jumps. */
export function MeasurementCard({ run, progress }: Props) {
  const { stage, measurement, retryReason } = progress;
  const row = measurement && run.rows[measurement.rowIndex];
  return (
    <Card>
      <View accessible style={styles.header}>
        {row && <SeriesDot seriesIndex={row.seriesIndex} />}
        <View style={styles.titles}>
          <AppText isBold numberOfLines={2} style={styles.name}>
            {row ? getRowLabel(row) : 'Getting ready'}
          </AppText>
          {measurement && (
            <AppText variant="caption" tone="neutral" isBold>
              {`Repeat ${measurement.repeatIndex + 1} of ${run.planSettings.repeats}`}
            </AppText>
          )}
        </View>
        <Badge {...STAGE_BADGES[stage]} />
      </View>
      <HeadlineFigure stage={stage} />
      <LiveFigureRow />
      <StagePanel stage={stage} />
      {retryReason && stage !== 'cancelling' && (
        <AppText variant="footnote" tone="warning">
          {RETRY_NOTES[retryReason]}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  name: { flexShrink: 1 },
});
