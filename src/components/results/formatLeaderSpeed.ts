import { formatMetricWithUnit } from '../../benchmark/metrics/formatMetric';
import type { BenchmarkRun } from '../../types/run';

/** Returns the speed of a completed run's leading row, or null when there is none or `conclusionTitle` states it. */
export function formatLeaderSpeed(
  run: BenchmarkRun,
  conclusionTitle: string,
): string | null {
  const ranking =
    run.status === 'completed' ? run.comparison.speedRanking : null;
  const speed =
    ranking && run.summaries[ranking.leaderRowIndex]?.metrics.tokensPerSec;
  const text = speed && formatMetricWithUnit('tokensPerSec', speed.median);
  return text && !conclusionTitle.includes(text) ? text : null;
}
