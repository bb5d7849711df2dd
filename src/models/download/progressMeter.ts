import type { Clock } from '../../types/services/platform';

const RATE_WINDOW_MS = 10_000;

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number | null;
  bytesPerSec: number | null;
  remainingMs: number | null;
}

export interface ProgressMeter {
  /** Begins a new series of requests at `offset`. Only offset 0 lowers the progress. */
  startAt(offset: number, totalBytes: number | null): void;
  recordBytes(receivedBytes: number, totalBytes: number | null): void;
}

/** `initialBytes` is the progress already shown, which can include a lost chunk. */
export function createProgressMeter(
  clock: Clock,
  initialBytes: number,
  onProgress: (progress: DownloadProgress) => void,
): ProgressMeter {
  let highestBytes = initialBytes;
  let samples: { timeMs: number; receivedBytes: number }[] = [];

  function recordBytes(receivedBytes: number, totalBytes: number | null): void {
    const timeMs = clock.getMonotonicTimeMs();
    while (samples[1] && timeMs - samples[1].timeMs >= RATE_WINDOW_MS) {
      samples.shift();
    }
    const oldest = samples[0];
    samples.push({ timeMs, receivedBytes });
    const bytesPerSec =
      oldest && timeMs > oldest.timeMs && receivedBytes > oldest.receivedBytes
        ? ((receivedBytes - oldest.receivedBytes) * 1000) /
          (timeMs - oldest.timeMs)
        : null;
    const remainingMs =
      bytesPerSec === null || totalBytes === null
        ? null
        : (Math.max(totalBytes - receivedBytes, 0) * 1000) / bytesPerSec;
    highestBytes = Math.min(
      Math.max(highestBytes, receivedBytes),
      totalBytes ?? Infinity,
    );
    onProgress({
      receivedBytes: highestBytes,
      totalBytes,
      bytesPerSec,
      remainingMs,
    });
  }

  return {
    startAt(offset, totalBytes) {
      samples = [];
      highestBytes = offset === 0 ? 0 : highestBytes;
      recordBytes(offset, totalBytes);
    },
    recordBytes,
  };
}

export function getProgressRatio(
  receivedBytes: number,
  totalBytes: number | null,
): number {
  return totalBytes ? Math.min(receivedBytes / totalBytes, 1) : 0;
}
