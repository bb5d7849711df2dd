import type { BlockStoreModule } from 'inferometer-native';
import type * as Keychain from 'react-native-keychain';
import type { SecureFlag } from '../types/services/platform';

export type KeychainLibrary = Pick<
  typeof Keychain,
  'ACCESSIBLE' | 'hasGenericPassword' | 'setGenericPassword'
>;

const getKey = (name: string) => `app.inferometer.${name}`;

/**
 * A flag is set when an entry exists in the keychain or in Block Store. Android
 * deletes the keychain entry on uninstall, and iOS has no `blockStore`.
 */
export function createSecureFlag(
  keychain: KeychainLibrary,
  blockStore: BlockStoreModule | null,
): SecureFlag {
  // Block Store rejects on a device without Google Play services.
  async function hasBlockStoreKey(key: string): Promise<boolean> {
    return blockStore?.hasKey(key).catch(() => false) ?? false;
  }

  async function storeKeychainEntry(key: string): Promise<void> {
    // A write deletes the existing entry first, so a kill could clear the flag.
    if (await keychain.hasGenericPassword({ service: key })) {
      return;
    }
    const result = await keychain.setGenericPassword(key, 'true', {
      service: key,
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (result === false) {
      throw new Error(`The keychain refused the entry for service ${key}`);
    }
  }

  return {
    async getFlag(name) {
      const key = getKey(name);
      return (
        (await hasBlockStoreKey(key)) ||
        keychain.hasGenericPassword({ service: key })
      );
    },
    async setFlag(name) {
      const key = getKey(name);
      await Promise.all([
        storeKeychainEntry(key),
        blockStore?.storeKey(key).catch(() => undefined),
      ]);
    },
  };
}
