import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { formatDuration } from '../../utils/formatQuantity';

/** The estimate is no more precise than this. */
const TIME_LEFT_STEP_MS = 5000;

interface Props {
  run: BenchmarkRun;
  isCancelling: boolean;
}

function formatTimeLeft(remainingMs: number | null): string {
  if (remainingMs === null) {
    return '';
  }
  const stepCount = Math.floor(remainingMs / TIME_LEFT_STEP_MS) + 1;
  return `about ${formatDuration(stepCount * TIME_LEFT_STEP_MS)} left`;
}

export function OverallProgress({ run, isCancelling }: Props) {
  const timeLeft = useAppState('run', state =>
    formatTimeLeft(state.live.remainingMs),
  );
  const totalCount = run.rows.length * run.planSettings.repeats;
  const finishedCount = run.summaries.reduce(
    (count, { okCount, failedCount }) => count + okCount + failedCount,
    0,
  );
  return (
    <View style={styles.container}>
      <View accessible style={styles.labels}>
        <AppText variant="footnote" tone="neutral" isFigure>
          {`Measurement ${Math.min(finishedCount + 1, totalCount)} of ${totalCount}`}
        </AppText>
        <AppText variant="footnote" tone="neutral" isFigure>
          {isCancelling ? '' : timeLeft}
        </AppText>
      </View>
      <ProgressBar fraction={finishedCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
