import type { BlockStoreModule } from 'inferometer-native';
import type { ACCESSIBLE, Result } from 'react-native-keychain';
import {
  createSecureFlag,
  type KeychainLibrary,
} from '../../src/services/createSecureFlag';

const FLAG_NAME = 'freeRunUsed';

const rejectCall = () => Promise.reject(new Error('Unavailable'));
const UNAVAILABLE_BLOCK_STORE = { hasKey: rejectCall, storeKey: rejectCall };

function createKeychain(overrides?: Partial<KeychainLibrary>): KeychainLibrary {
  const services = new Set<string | undefined>();
  return {
    ACCESSIBLE: {} as typeof ACCESSIBLE,
    hasGenericPassword: async options => services.has(options?.service),
    setGenericPassword: jest.fn(async (_username, _password, options) => {
      services.add(options?.service);
      return { service: options?.service } as Result;
    }),
    ...overrides,
  };
}

function createBlockStore(): BlockStoreModule {
  const keys = new Set<string>();
  return {
    hasKey: async key => keys.has(key),
    async storeKey(key) {
      keys.add(key);
    },
  };
}

describe.each([
  ['iOS', () => null],
  ['Android', createBlockStore],
  ['Android without Play services', () => UNAVAILABLE_BLOCK_STORE],
])('on %s', (_, getBlockStore) => {
  it('reads a flag that was set', async () => {
    const flag = createSecureFlag(createKeychain(), getBlockStore());

    await flag.setFlag(FLAG_NAME);

    expect(await flag.getFlag(FLAG_NAME)).toBe(true);
  });

  it('reads any other flag as false', async () => {
    const flag = createSecureFlag(createKeychain(), getBlockStore());

    await flag.setFlag('other');

    expect(await flag.getFlag(FLAG_NAME)).toBe(false);
  });

  it('rejects when the keychain cannot be read', async () => {
    const keychain = createKeychain({ hasGenericPassword: rejectCall });

    await expect(
      createSecureFlag(keychain, getBlockStore()).getFlag(FLAG_NAME),
    ).rejects.toThrow('Unavailable');
  });
});

it('keeps the flag across an Android reinstall, which empties the keychain', async () => {
  const blockStore = createBlockStore();
  await createSecureFlag(createKeychain(), blockStore).setFlag(FLAG_NAME);

  const reinstalledFlag = createSecureFlag(createKeychain(), blockStore);

  expect(await reinstalledFlag.getFlag(FLAG_NAME)).toBe(true);
});

it('does not rewrite an existing keychain entry', async () => {
  const keychain = createKeychain();
  const flag = createSecureFlag(keychain, null);

  await flag.setFlag(FLAG_NAME);
  await flag.setFlag(FLAG_NAME);

  expect(keychain.setGenericPassword).toHaveBeenCalledTimes(1);
});

it('rejects when the keychain refuses the write', async () => {
  const keychain = createKeychain({ setGenericPassword: async () => false });

  await expect(
    createSecureFlag(keychain, null).setFlag(FLAG_NAME),
  ).rejects.toThrow('refused');
});

it('writes to Block Store although the keychain write fails', async () => {
  const keychain = createKeychain({ setGenericPassword: rejectCall });
  const flag = createSecureFlag(keychain, createBlockStore());

  await flag.setFlag(FLAG_NAME).catch(() => undefined);

  expect(await flag.getFlag(FLAG_NAME)).toBe(true);
});
