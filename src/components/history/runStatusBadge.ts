import type { Tone } from '../../theme';
import type { BenchmarkRun } from '../../types/run';

export const RUN_STATUS_BADGES: Record<
  BenchmarkRun['status'],
  { label: string; tone: Tone }
> = {
  running: { label: 'Running', tone: 'accent' },
  // Neutral, because a run in which every target failed is completed too.
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
};
