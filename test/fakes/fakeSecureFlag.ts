import type { SecureFlag } from '../../src/types/services/platform';

interface FakeSecureFlag extends SecureFlag {
  readonly flags: Map<string, boolean>;
  /** While false, `getFlag` rejects. */
  isReadable: boolean;
  /** While false, `setFlag` rejects. */
  isWritable: boolean;
}

export function createFakeSecureFlag(): FakeSecureFlag {
  const secureFlag: FakeSecureFlag = {
    flags: new Map(),
    isReadable: true,
    isWritable: true,
    async getFlag(name) {
      if (!secureFlag.isReadable) {
        throw new Error(`Reading secure flag "${name}" failed.`);
      }
      return secureFlag.flags.get(name) ?? false;
    },
    async setFlag(name) {
      if (!secureFlag.isWritable) {
        throw new Error(`Writing secure flag "${name}" failed.`);
      }
      secureFlag.flags.set(name, true);
    },
  };
  return secureFlag;
}
