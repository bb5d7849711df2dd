import type { Tone } from '../../theme';
import type { BenchmarkRun } from '../../types/run';

export const RUN_STATUS_BADGES: Record<
  BenchmarkRun['status'],
  { label: string; tone: Tone }
> = {
  running: { label: 'Running', tone: 'warning' },
  completed: { label: 'Completed', tone: 'accent' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' },
};
