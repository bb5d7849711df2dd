export interface PickedFile {
  uri: string;
  /** Display text only. */
  name: string;
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Resolves an empty list when the user dismisses the picker. */
  pickFiles(): Promise<PickedFile[]>;
  /**
   * Copies `file` to `<cacheDirectory>/<new UUID>/<fileName>` and resolves that
   * path. The original is untouched. A failure can leave a partial copy there.
   */
  copyToCache(file: PickedFile, fileName: string): Promise<string>;
}
