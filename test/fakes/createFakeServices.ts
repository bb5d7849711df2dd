import { createFakeAnalytics } from '../../dev/analytics.fake';
import { createFakeBilling } from '../../dev/billing.fake';
import type { AppServices } from '../../src/types/services';
import { createFakeDevice } from './fakeDevice';
import { createFakeEngine } from './fakeEngine';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeHub } from './fakeHub';
import { createFakeInspector } from './fakeInspector';
import {
  createFakeAppearance,
  createFakeClipboard,
  createFakeLifecycle,
  createFakeNetwork,
  createFakeScreenLock,
  createFakeShareSheet,
} from './fakePlatform';
import { createFakeSecureFlag } from './fakeSecureFlag';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryStorage } from './memoryStorage';

export function createFakeServices() {
  const device = createFakeDevice();
  const files = createMemoryFileSystem();
  return {
    analytics: createFakeAnalytics(),
    appearance: createFakeAppearance(),
    appInfo: {
      version: '1.0.0',
      buildNumber: '1',
      isDebugBuild: false,
      storeName: 'App Store',
    },
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    clock: { getMonotonicTimeMs: () => performance.now() },
    device,
    engine: createFakeEngine({ device }),
    filePicker: createFakeFilePicker(files),
    files,
    hub: createFakeHub(),
    inspector: createFakeInspector(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(),
    screenLock: createFakeScreenLock(),
    secureFlag: createFakeSecureFlag(),
    shareSheet: createFakeShareSheet(),
    storage: createMemoryStorage(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
