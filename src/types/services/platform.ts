import type { Preferences } from '../preferences';

/** The subset of AsyncStorage that the app uses. Each batch is one transaction. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** A write-once boolean that survives reinstalling the app. */
export interface SecureFlag {
  /** Rejects when the secure store cannot be read. */
  getFlag(name: string): Promise<boolean>;
  setFlag(name: string): Promise<void>;
}

export interface Clock {
  getMonotonicTimeMs(): number;
}

export interface NetworkMonitor {
  /** True with any network connection, including one without internet access. */
  isConnected(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface ScreenLock {
  setKeepAwake(isAwake: boolean): void;
}

export interface SystemAppearance {
  /** Makes system surfaces, such as the keyboard and the share sheet, follow the app's theme. */
  setTheme(theme: Preferences['theme']): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface ShareSheet {
  /** `path` must be inside the cache directory. */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'dismissed'>;
}

export interface AppInfo {
  version: string;
  buildNumber: string;
  isDebugBuild: boolean;
  /** The store that sells the premium unlock, such as "App Store". */
  storeName: string;
}
