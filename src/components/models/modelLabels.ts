import type { ModelActivity } from '../../stores/models/modelsState';
import type { MemoryEstimate, ModelTarget } from '../../types/model';
import {
  formatDuration,
  formatFileSize,
  formatMemorySize,
} from '../../utils/formatQuantity';
import { joinDetails } from '../ui';
import { FIT_LABELS } from './fitLabels';

const STATE_LABELS = {
  ready: 'Ready',
  failed: 'Failed',
  unsupported: 'Unsupported',
  pending: 'Queued',
  queued: 'Queued',
  copying: 'Copying',
  verifying: 'Checking',
  downloading: 'Downloading',
  paused: 'Paused',
};

export type DisplayState = keyof typeof STATE_LABELS;

export function isTransferring({ state }: ModelTarget): boolean {
  return state === 'pending' || state === 'downloading';
}

export function getDisplayState(
  model: ModelTarget,
  activity: ModelActivity | undefined,
): DisplayState {
  return isTransferring(model) && activity ? activity.phase : model.state;
}

/** Returns 0 to 1, or null while the total size is unknown. */
export function getTransferFraction(
  model: ModelTarget,
  activity: ModelActivity | undefined,
): number | null {
  if (!activity || !('receivedBytes' in activity)) {
    return model.progress;
  }
  const { receivedBytes, totalBytes } = activity;
  return totalBytes ? receivedBytes / totalBytes : null;
}

/** Such as "Ready" or "Downloading 42%". */
export function formatModelState(
  model: ModelTarget,
  activity: ModelActivity | undefined,
): string {
  const state = getDisplayState(model, activity);
  const fraction = getTransferFraction(model, activity);
  return (state === 'downloading' || state === 'paused') && fraction !== null
    ? `${STATE_LABELS[state]} ${Math.floor(fraction * 100)}%`
    : STATE_LABELS[state];
}

/** The size and quantization, or during a download its bytes, rate and time left. */
export function formatModelSummary(
  model: ModelTarget,
  activity: ModelActivity | undefined,
): string {
  if (!isTransferring(model) || !activity || !('receivedBytes' in activity)) {
    const size = model.sizeBytes > 0 && formatFileSize(model.sizeBytes);
    return joinDetails([size, model.quantization]);
  }
  const total = activity.totalBytes
    ? ` of ${formatFileSize(activity.totalBytes)}`
    : '';
  const parts = [formatFileSize(activity.receivedBytes) + total];
  if (activity.phase === 'downloading' && activity.bytesPerSec !== null) {
    parts.push(`${formatFileSize(activity.bytesPerSec)}/s`);
  }
  if (activity.phase === 'downloading' && activity.remainingMs !== null) {
    parts.push(`${formatDuration(activity.remainingMs)} left`);
  }
  return joinDetails(parts);
}

/** Such as "Fits · about 1.1 GB". */
export function formatFit({
  fitLevel,
  estimatedBytes,
}: MemoryEstimate): string {
  return `${FIT_LABELS[fitLevel]} · about ${formatMemorySize(estimatedBytes)}`;
}
