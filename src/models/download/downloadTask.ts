import type { DownloadRecord } from '../../types/model';
import type { AppServices } from '../../types/services';
import type { ProgressMeter } from './progressMeter';

export type DownloadServices = Pick<
  AppServices,
  'clock' | 'files' | 'inspector'
>;

export interface DownloadTiming {
  stallTimeoutMs: number;
  /** One automatic retry for each entry, counted since the last stored chunk. */
  retryDelaysMs: number[];
}

export const DEFAULT_DOWNLOAD_TIMING: DownloadTiming = {
  stallTimeoutMs: 30_000,
  retryDelaysMs: [1000, 3000, 8000],
};

/** Identifies one version of the file on the server. */
export interface FileVersion {
  totalBytes: number | null;
  validator: string | null;
}

export interface DownloadTask extends Omit<DownloadRecord, 'validator'> {
  url: string;
  /** The size of this file is the resume offset. */
  partialPath: string;
  /** Returns the version that the partial file holds. */
  getVersion(): FileVersion;
  /** Called, and awaited, before the first byte enters the partial file. `getVersion` must change at once. */
  saveVersion(version: FileVersion): Promise<void>;
  progress: ProgressMeter;
  timing: DownloadTiming;
  signal: AbortSignal;
}
