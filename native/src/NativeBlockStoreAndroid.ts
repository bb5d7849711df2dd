import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Both methods reject on a device without Google Play services. */
export interface Spec extends TurboModule {
  hasKey(key: string): Promise<boolean>;
  storeKey(key: string): Promise<void>;
}

/** Null on iOS, whose codegen skips this file because of its name's suffix. */
export const NativeBlockStoreAndroid = TurboModuleRegistry.get<Spec>(
  'NativeBlockStoreAndroid',
);
