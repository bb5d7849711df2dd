export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
}

/** Every path is absolute and not percent-encoded. */
export interface FileSystem {
  /** Persistent storage. */
  readonly documentDirectory: string;
  /** Purgeable storage; the only directory that the share sheet can read. */
  readonly cacheDirectory: string;
  /** Creates missing parents and excludes the directory from device backups. */
  createDirectory(path: string): Promise<void>;
  /** Resolves an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Appends UTF-8 text, creating the file when it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
