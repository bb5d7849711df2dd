import type { Preferences } from '../../types/preferences';

export interface PreferencesState {
  preferences: Preferences;
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  /** Creates and stores the random id on first use. */
  getInstallId(): Promise<string>;
}
