import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RunProgress } from '../../benchmark/runner/runProgress';
import { RowHeader } from '../../components/results/RowHeader';
import { RowLine } from '../../components/results/RowLine';
import { AppText, Badge, Card } from '../../components/ui';
import type { BenchmarkRun } from '../../types/run';
import { HeadlineFigure } from './HeadlineFigure';
import { LiveFigureRow } from './LiveFigureRow';
import { RETRY_NOTES, STAGE_BADGES } from './stageText';

interface Props {
  run: BenchmarkRun;
  progress: RunProgress;
  /** Follows the figures. */
  children?: ReactNode;
}

/** The measurement in progress. Its layout is the same in every stage, so nothing jumps. */
export function MeasurementCard({ run, progress, children }: Props) {
  const { stage, measurement, retryReason } = progress;
  const row = measurement && run.rows[measurement.rowIndex];
  const badge = <Badge {...STAGE_BADGES[stage]} />;
  return (
    <Card>
      <View accessible>
        {row ? (
          <RowHeader row={row}>{badge}</RowHeader>
        ) : (
          <RowLine>
            <AppText isBold>Getting ready</AppText>
            {badge}
          </RowLine>
        )}
      </View>
      <RowLine>
        <HeadlineFigure stage={stage} />
        {measurement && (
          <AppText variant="footnote" tone="neutral" isFigure>
            {`Repeat ${measurement.repeatIndex + 1} of ${run.planSettings.repeats}`}
          </AppText>
        )}
      </RowLine>
      <LiveFigureRow />
      {children}
      {retryReason && (stage === 'loading' || stage === 'generating') && (
        <AppText variant="footnote" tone="warning">
          {RETRY_NOTES[retryReason]}
        </AppText>
      )}
    </Card>
  );
}
