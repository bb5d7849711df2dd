import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Appends the bytes of `sourcePath` to `destinationPath`, which is created
   * when it does not exist. A failure can leave a prefix of them appended. The
   * rejection's `code` is `ENOSPC` when storage is full and `EIO` otherwise.
   */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
}

export const NativeFileAppend =
  TurboModuleRegistry.getEnforcing<Spec>('NativeFileAppend');
