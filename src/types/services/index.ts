import type { Analytics } from './analytics';
import type { Billing } from './billing';
import type { DeviceMonitor } from './deviceMonitor';
import type { Engine, ModelInspector } from './engine';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { HubClient } from './hub';
import type {
  AppInfo,
  AppLifecycle,
  Clipboard,
  Clock,
  KeyValueStorage,
  NetworkMonitor,
  ScreenLock,
  SecureFlag,
  ShareSheet,
  SystemAppearance,
} from './platform';

/** Everything outside the JavaScript heap. An entry point passes one to `App`. */
export interface AppServices {
  analytics: Analytics;
  appearance: SystemAppearance;
  appInfo: AppInfo;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  device: DeviceMonitor;
  engine: Engine;
  filePicker: FilePicker;
  files: FileSystem;
  hub: HubClient;
  inspector: ModelInspector;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  screenLock: ScreenLock;
  secureFlag: SecureFlag;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
}
