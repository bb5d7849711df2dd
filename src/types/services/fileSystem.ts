interface DirectoryEntry {
  name: string;
  sizeBytes: number;
}

export interface HttpResponseHead {
  status: number;
  /** Names are lower-case. */
  headers: Record<string, string | undefined>;
}

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** Must be unique to the request. */
  destinationPath: string;
  /** The request fails after this long without a response or progress event. */
  stallTimeoutMs: number;
  signal: AbortSignal;
  /** Not called on iOS for an empty body. */
  onResponse(head: HttpResponseHead): void;
  /** Called on iOS only for status 200. */
  onProgress(receivedBytes: number): void;
}

/** Every path is absolute and not percent-encoded. */
export interface FileSystem {
  /** Persistent storage. */
  readonly documentDirectory: string;
  /** Purgeable storage; the only directory that the share sheet can read. */
  readonly cacheDirectory: string;
  /** Where the OS puts its own files for downloads and the picker. */
  readonly temporaryDirectory: string;
  /** Creates missing parents and excludes the directory from device backups. */
  createDirectory(path: string): Promise<void>;
  /** Resolves an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Appends UTF-8 text, creating the file when it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** Appends the bytes of `sourcePath`, creating the destination when it does not exist. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  /**
   * Reads up to `length` bytes. `position` must be before the end of the file
   * and below 2 GiB, and `length` must be positive.
   */
  readBytes(
    path: string,
    position: number,
    length: number,
  ): Promise<Uint8Array>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves the SHA-256 in lower-case hexadecimal. Blocks other file calls meanwhile. */
  hashFile(path: string): Promise<string>;
  /**
   * Sends one GET request, follows redirects and writes a 2xx body to a file.
   * Rejects on abort, stall or connection loss, and then leaves no file.
   */
  downloadToFile(request: FileRequest): Promise<HttpResponseHead>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
