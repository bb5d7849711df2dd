import { formatMetricWithUnit } from '../../benchmark/metrics/formatMetric';
import type { BenchmarkRun } from '../../types/run';

/** Returns the speed of a completed run's leading row, or null without one. */
export function formatLeaderSpeed(run: BenchmarkRun): string | null {
  const ranking =
    run.status === 'completed' ? run.comparison.speedRanking : null;
  const speed =
    ranking && run.summaries[ranking.leaderRowIndex]?.metrics.tokensPerSec;
  return speed ? formatMetricWithUnit('tokensPerSec', speed.median) : null;
}
