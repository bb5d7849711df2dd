import { Mutex } from 'async-mutex';
import { createRepositories } from '../../src/storage/createRepositories';
import { launchApp } from '../../src/stores/launchApp';
import type { AppServices } from '../../src/types/services';
import { addSamples } from './addSamples';
import { createConditionsStore } from './conditions';
import { createPersistentServices } from './persistentServices';
import type { PreviewControls } from './previewControls';
import { startAppProcess, type AppProcess } from './startAppProcess';

interface PreviewScreen {
  showApp(services: AppServices): void;
  showMessage(text: string): void;
}

/** Launches the app on `screen` and returns its controls. */
export async function createPreviewControls(
  screen: PreviewScreen,
): Promise<PreviewControls> {
  const persistent = await createPersistentServices();
  const conditions = createConditionsStore();
  const relaunchMutex = new Mutex();
  conditions.subscribe(state => persistent.billing.setMode(state.billingMode));

  function startProcess(): Promise<AppProcess> {
    return startAppProcess(persistent, conditions, () => {
      appProcess.kill();
      screen.showMessage(
        'The host has stopped, or the preview is open in another tab. Reload to continue.',
      );
    });
  }

  let appProcess = await startProcess();
  screen.showApp(appProcess.services);

  async function replaceProcess(): Promise<AppProcess> {
    appProcess.kill();
    appProcess = await startProcess();
    return appProcess;
  }

  /** `task` runs in a process of its own, while the app is not running. */
  function relaunchApp(task?: (taskProcess: AppProcess) => Promise<void>) {
    return relaunchMutex.runExclusive(async () => {
      screen.showMessage('Relaunching…');
      try {
        await task?.(await replaceProcess());
      } finally {
        screen.showApp((await replaceProcess()).services);
      }
    });
  }

  const openRepositories = () =>
    createRepositories(appProcess.services.storage, () => {});

  const seedData: PreviewControls['seedData'] = seed =>
    relaunchApp(async ({ services }) => {
      const { stores, shutdown } = await launchApp(services);
      try {
        await seed({ services, repositories: openRepositories(), stores });
      } finally {
        shutdown();
      }
    });

  return {
    analytics: persistent.analytics,
    billing: persistent.billing,
    conditions,
    sampleUrls: appProcess.sampleUrls,
    get services() {
      return appProcess.services;
    },
    get repositories() {
      return openRepositories();
    },
    get generations() {
      return appProcess.generations;
    },
    async setConditions(changes) {
      conditions.setState(changes);
      if ('totalRamMB' in changes) {
        await relaunchApp();
      }
    },
    killApp(lastExitReason = 'userRequest') {
      conditions.setState({ lastExitReason });
      return relaunchApp();
    },
    reinstallApp: () =>
      relaunchApp(async ({ host }) => {
        persistent.billing.clearReceipt();
        await persistent.storage.clear();
        await host.deleteInstallation();
      }),
    seedData,
    addSamples(sizes) {
      const fileUrls = appProcess.sampleUrls.fileUrls.filter(
        url => sizes?.some(size => url.includes(`-${size}-`)) ?? true,
      );
      return seedData(({ stores }) => addSamples(stores, fileUrls));
    },
  };
}
