import type { SecureFlag } from '../types/services/platform';

export const FREE_RUN_FLAG_NAME = 'freeRunUsed';

type FreeRunStatus = 'unused' | 'used' | 'unreadable';

/**
 * Combines the secure flag with `isUsedLocally`, and writes the flag when only
 * the local records show a used run. Never rejects.
 */
export async function syncFreeRunFlag(
  secureFlag: SecureFlag,
  isUsedLocally: boolean,
): Promise<FreeRunStatus> {
  const isFlagSet = await secureFlag
    .getFlag(FREE_RUN_FLAG_NAME)
    .catch(() => null);
  // The keychain deletes an item before it writes one, so a set flag is never rewritten.
  if (isFlagSet) {
    return 'used';
  }
  if (isUsedLocally) {
    // A failed write is repeated by the next call, at the latest at launch.
    await secureFlag.setFlag(FREE_RUN_FLAG_NAME).catch(() => {});
    return 'used';
  }
  return isFlagSet === null ? 'unreadable' : 'unused';
}
