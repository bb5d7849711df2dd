import { getRowLabel } from '../../benchmark/metrics/resultLabels';
import type {
  RetryReason,
  RunProgress,
  RunStage,
} from '../../benchmark/runner/runProgress';
import type { Tone } from '../../theme';
import type { RunRow } from '../../types/run';

export const STAGE_BADGES: Record<RunStage, { label: string; tone: Tone }> = {
  preparing: { label: 'Starting', tone: 'neutral' },
  waitingForTransfers: { label: 'Waiting', tone: 'warning' },
  coolingDown: { label: 'Cooling down', tone: 'warning' },
  loading: { label: 'Loading', tone: 'accent' },
  generating: { label: 'Generating', tone: 'accent' },
  paused: { label: 'Paused', tone: 'warning' },
  cancelling: { label: 'Cancelling', tone: 'danger' },
};

export const RETRY_NOTES: Record<RetryReason, string> = {
  background: 'Measuring again, because the app was in the background.',
  stall: 'Measuring again, because a delay in the app disturbed the timing.',
  gpuFailure: 'The GPU failed, so this measurement runs on the CPU.',
};

/** Returns the sentence that a screen reader speaks when the stage changes. */
export function getStageAnnouncement(
  { stage, measurement }: RunProgress,
  rows: RunRow[],
): string {
  const { label } = STAGE_BADGES[stage];
  const row = measurement && rows[measurement.rowIndex];
  return row && (stage === 'loading' || stage === 'generating')
    ? `${label}: ${getRowLabel(row)}, repeat ${measurement.repeatIndex + 1}`
    : label;
}
