import { version } from '../../package.json';
import { createFileSystem } from '../../src/services/fileSystem/createFileSystem';
import { createHubClient } from '../../src/services/hub/createHubClient';
import { createLlamaServices } from '../../src/services/llama/createLlamaServices';
import type { AppServices } from '../../src/types/services';
import type { SampleUrls } from '../hostProtocol';
import {
  createLlamaClient,
  type GenerationRecord,
} from '../inference/createLlamaClient';
import {
  createBrowserFilePicker,
  createBrowserShareSheet,
} from './browserFiles';
import type { ConditionsStore } from './conditions';
import { connectToHost, type HostClient } from './connectToHost';
import { createRemoteFileLibrary } from './createRemoteFileLibrary';
import { disableOnKill } from './disableOnKill';
import type { PersistentServices } from './persistentServices';
import { createSimulatedDevice } from './simulatedDevice';

/** What one launch of the app runs on. */
export interface AppProcess {
  services: AppServices;
  host: HostClient;
  generations: GenerationRecord[];
  sampleUrls: SampleUrls;
  /** Cuts `services` off from storage, files and the engine, without warning the app. */
  kill(): void;
}

export async function startAppProcess(
  persistent: PersistentServices,
  conditions: ConditionsStore,
  onConnectionLost: () => void,
): Promise<AppProcess> {
  const controller = new AbortController();
  const { signal } = controller;
  const host = connectToHost(
    {
      emitToken: (contextId, token) => llama.events.emitToken(contextId, token),
      emitLog: text => llama.events.emitLog(text),
      emitDownloadBegin: event => files.events.emitDownloadBegin(event),
      emitDownloadProgress: event => files.events.emitDownloadProgress(event),
    },
    signal,
    onConnectionLost,
  );
  const llama = createLlamaClient(host);
  const { directoryPaths, device, sampleUrls } = await host.getHostInfo();
  const files = createRemoteFileLibrary(host, directoryPaths, conditions);
  const simulated = createSimulatedDevice(host, device, conditions, signal);

  const services: AppServices = {
    ...simulated,
    ...createLlamaServices(llama.library, {
      osName: device.osName,
      sampleResources: simulated.device.sampleResources,
    }),
    analytics: disableOnKill(persistent.analytics, signal),
    appearance: {
      setTheme(theme) {
        document.documentElement.style.colorScheme =
          theme === 'system' ? 'light dark' : theme;
      },
    },
    appInfo: {
      version,
      buildNumber: '1',
      isDebugBuild: __DEV__,
      storeName: 'App Store',
    },
    billing: disableOnKill(persistent.billing, signal),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    clock: { getMonotonicTimeMs: () => performance.now() },
    filePicker: createBrowserFilePicker(
      directoryPaths.CachesDirectoryPath,
      signal,
    ),
    files: createFileSystem(files.library),
    hub: createHubClient(fetch, simulated.network),
    // A computer's screen timeout does not suspend the page.
    screenLock: { setKeepAwake() {} },
    secureFlag: disableOnKill(persistent.secureFlag, signal),
    shareSheet: createBrowserShareSheet(),
    storage: disableOnKill(persistent.storage, signal),
  };

  return {
    services,
    host,
    generations: llama.generations,
    sampleUrls,
    kill: () => controller.abort(),
  };
}
