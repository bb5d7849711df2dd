import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import * as NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  NativeBlockStoreAndroid,
  NativeDeviceMetrics,
  NativeFileAppend,
  NativeStoreBilling,
} from 'inferometer-native';
import * as Llama from 'llama.rn';
import { Appearance, AppState, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import { ANALYTICS_ENDPOINT, PRODUCT_IDS } from '../constants/buildConfig';
import type { AppServices } from '../types/services';
import { createAppLifecycle } from './createAppLifecycle';
import { createFilePicker } from './createFilePicker';
import { createHttpAnalytics } from './createHttpAnalytics';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createSecureFlag } from './createSecureFlag';
import { createShareSheet } from './createShareSheet';
import { createStoreBilling } from './createStoreBilling';
import { createDeviceMonitor } from './device/createDeviceMonitor';
import { createFileSystem } from './fileSystem/createFileSystem';
import { createHubClient } from './hub/createHubClient';
import { createLlamaServices } from './llama/createLlamaServices';

const DATABASE_NAME = 'inferometer';

/** The file library omits the space that iOS frees on demand, which is often most of it. */
async function getIosStorageInfo() {
  return { freeSpace: await DeviceInfo.getFreeDiskStorage('important') };
}

export function createPhoneServices(): AppServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const network = createNetworkMonitor(NetInfo);
  const device = createDeviceMonitor({
    deviceInfo: DeviceInfo,
    metrics: NativeDeviceMetrics,
    platform,
  });

  return {
    ...createLlamaServices(Llama, {
      osName: platform,
      isMetalSupported:
        platform === 'ios' ? NativeDeviceMetrics.isMetalSupported() : undefined,
      sampleResources: device.sampleResources,
    }),
    analytics: createHttpAnalytics(ANALYTICS_ENDPOINT, fetch),
    appearance: {
      setTheme: theme =>
        Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    appInfo: {
      version: DeviceInfo.getVersion(),
      buildNumber: DeviceInfo.getBuildNumber(),
      isDebugBuild: __DEV__,
      storeName: platform === 'ios' ? 'App Store' : 'Google Play',
    },
    billing: createStoreBilling(NativeStoreBilling, PRODUCT_IDS),
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    clock: { getMonotonicTimeMs: () => performance.now() },
    device,
    filePicker: createFilePicker(DocumentPicker),
    files: createFileSystem({
      ...ReactNativeFs,
      ...(platform === 'ios' && { getFSInfo: getIosStorageInfo }),
      appendFromFile: (sourcePath, destinationPath) =>
        NativeFileAppend.appendFile(sourcePath, destinationPath),
    }),
    hub: createHubClient(fetch, network),
    lifecycle: createAppLifecycle(AppState),
    network,
    screenLock: {
      setKeepAwake: isAwake =>
        isAwake ? activateKeepAwake() : deactivateKeepAwake(),
    },
    secureFlag: createSecureFlag(Keychain, NativeBlockStoreAndroid),
    shareSheet: createShareSheet(Share),
    storage: createAsyncStorage(DATABASE_NAME),
  };
}
