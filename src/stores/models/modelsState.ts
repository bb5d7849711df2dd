import type { LoadSettings } from '../../types/loadSettings';
import type { ModelTarget } from '../../types/model';
import type { PickedFile } from '../../types/services/filePicker';

/** What is happening to a model that is pending or downloading. */
export type ModelActivity =
  | { phase: 'queued' | 'copying' | 'verifying' }
  | {
      phase: 'downloading';
      receivedBytes: number;
      totalBytes: number | null;
      bytesPerSec: number | null;
      remainingMs: number | null;
    }
  | {
      phase: 'paused';
      receivedBytes: number;
      totalBytes: number | null;
      message: string;
      resumesAutomatically: boolean;
    };

export interface DownloadSource {
  source: 'hub' | 'url';
  url: string;
  fileName: string;
  repoId: string | null;
  sizeBytes: number | null;
  sha256: string | null;
}

/** A refusal stores no record; `message` is user-facing. */
export type AddModelOutcome =
  { status: 'added'; modelId: string } | { status: 'refused'; message: string };

export type ModelChanges = Partial<
  LoadSettings &
    Pick<
      ModelTarget,
      | 'displayName'
      | 'ignoreMemoryLimit'
      | 'memoryKillSettings'
      | 'measuredPeak'
    >
>;

export interface ModelsState {
  /** In the order added. */
  models: ModelTarget[];
  activityByModelId: Record<string, ModelActivity | undefined>;
  freeStorageBytes: number | null;
  /** Loads the records, recovers interrupted work and removes leftover files. */
  loadModels(): Promise<void>;
  refreshFreeStorage(): Promise<void>;
  /** Resolves once the rows exist; copying and validation continue afterwards. */
  importFiles(files: PickedFile[]): Promise<AddModelOutcome[]>;
  /** Resolves once the row exists; the download continues afterwards. */
  addDownload(source: DownloadSource): Promise<AddModelOutcome>;
  /** Continues a paused download, or downloads or validates a failed model again. */
  retryModel(modelId: string): Promise<void>;
  updateModel(modelId: string, changes: ModelChanges): Promise<void>;
  setGpuEnabled(modelId: string, isEnabled: boolean): Promise<void>;
  /** Marks a Ready model Failed. */
  markFileMissing(modelId: string): Promise<void>;
  /** Marks a Ready model Failed after the engine refused its file, which is kept but cannot become Ready again. `detail` is user-facing. */
  markFileInvalid(modelId: string, detail: string): Promise<void>;
  /** Removes the record, stops any work on the model and deletes its files. */
  deleteModel(modelId: string): Promise<void>;
  deleteAllModels(): Promise<void>;
  /** Pauses downloads and waits for the import, hash or validation in progress. */
  suspendTransfers(): Promise<void>;
  resumeTransfers(): void;
}
