import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

/** The part of the file library that the app calls, plus the native append. */
export interface FileLibrary extends Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'downloadFile'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'stopDownload'
  | 'unlink'
> {
  appendFile(path: string, text: string, encoding: 'utf8'): Promise<void>;
  /** `NativeFileAppend.appendFile`; the file library can append only strings. */
  appendFromFile(sourcePath: string, destinationPath: string): Promise<void>;
  getFSInfo(): Promise<Pick<ReactNativeFs.FSInfoResultT, 'freeSpace'>>;
  hash(path: string, algorithm: 'sha256'): Promise<string>;
  read(
    path: string,
    length: number,
    position: number,
    encoding: 'base64',
  ): Promise<string>;
  readDir(
    path: string,
  ): Promise<Pick<ReactNativeFs.ReadDirResItemT, 'name' | 'size'>[]>;
  stat(path: string): Promise<Pick<ReactNativeFs.StatResultT, 'size'>>;
}
