import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_PREFERENCES } from '../../types/preferences';
import type { Repositories } from '../../types/repositories';
import type { PreferencesState } from './preferencesState';

export function createPreferencesStore(
  repository: Repositories['preferences'],
): StoreApi<PreferencesState> {
  const mutex = new Mutex();
  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULT_PREFERENCES,

    loadPreferences: () =>
      mutex.runExclusive(async () => {
        set({
          preferences: (await repository.getValue()) ?? DEFAULT_PREFERENCES,
        });
      }),

    updatePreferences: changes =>
      mutex.runExclusive(async () => {
        const preferences = { ...get().preferences, ...changes };
        await repository.saveValue(preferences);
        set({ preferences });
      }),

    async getInstallId() {
      const { preferences, updatePreferences } = get();
      if (preferences.installId !== null) {
        return preferences.installId;
      }
      const installId = createUuid();
      await updatePreferences({ installId });
      return installId;
    },
  }));
}
