import { createEventTracker } from '../analytics/createEventTracker';
import { createRepositories } from '../storage/createRepositories';
import type { BenchmarkRun } from '../types/run';
import type { AppServices } from '../types/services';
import { createWakeLock } from '../utils/wakeLock';
import type { AppStores } from './appStores';
import { createDataStore } from './data/createDataStore';
import { createDeviceStore } from './device/createDeviceStore';
import { createHistoryStore } from './history/createHistoryStore';
import { createModelsStore } from './models/createModelsStore';
import { createPlansStore } from './plans/createPlansStore';
import { createPreferencesStore } from './preferences/createPreferencesStore';
import { createPremiumStore } from './premium/createPremiumStore';
import { createRunStore } from './run/createRunStore';
import { createStorageHealthStore } from './storageHealth/createStorageHealthStore';
import type { StoreContext } from './storeContext';

export interface LaunchedApp {
  stores: AppStores;
  /** Removes the subscriptions to the services. */
  shutdown(): void;
}

/** Saving `unsavedRun` would otherwise bring a deleted run back. */
function discardDeletedRuns(
  store: AppStores['run'],
  isDeleted: (run: BenchmarkRun) => boolean,
): void {
  store.setState(({ interruptedRun, unsavedRun }) => ({
    interruptedRun:
      interruptedRun && isDeleted(interruptedRun) ? null : interruptedRun,
    unsavedRun: unsavedRun && isDeleted(unsavedRun.run) ? null : unsavedRun,
  }));
}

/** Opens storage, creates and loads the stores, and recovers the work that the previous process left unfinished. */
export async function launchApp(services: AppServices): Promise<LaunchedApp> {
  const storageHealth = createStorageHealthStore();
  const repositories = createRepositories(
    services.storage,
    storageHealth.getState().reportCorruptRecord,
  );
  const [device] = await Promise.all([
    createDeviceStore(services),
    repositories.openStorage(),
  ]);

  const preferences = createPreferencesStore(repositories.preferences);
  preferences.subscribe(state =>
    services.appearance.setTheme(state.preferences.theme),
  );
  await preferences.getState().loadPreferences();

  const tracker = createEventTracker({
    analytics: services.analytics,
    network: services.network,
    getPreferences: () => preferences.getState().preferences,
    getInstallId: preferences.getState().getInstallId,
    isMeasuring: (): boolean => run.getState().activeRun !== null,
  });
  const context: StoreContext = {
    services,
    repositories,
    tracker,
    wakeLock: createWakeLock(services.screenLock),
  };
  const history: AppStores['history'] = createHistoryStore(context, isDeleted =>
    discardDeletedRuns(run, isDeleted),
  );
  const models = createModelsStore(context);
  const plans = createPlansStore(repositories);
  const premium = createPremiumStore(context);
  const run = createRunStore(context, { device, history, models, premium });
  const data = createDataStore(context, {
    history,
    models,
    plans,
    preferences,
    run,
  });

  run.subscribe((state, previousState) => {
    if (previousState.activeRun && !state.activeRun) {
      tracker.flushEvents();
    }
  });
  models.subscribe((state, previousState) => {
    if (state.models.length < previousState.models.length) {
      // Runs and the editor ignore a deleted target, so a failed reload changes nothing for the user.
      plans
        .getState()
        .loadPlans()
        .catch(() => {});
    }
  });

  const shutdown = premium.getState().dispose;
  try {
    await Promise.all([
      history.getState().refreshOverview(),
      models.getState().loadModels(),
      plans.getState().loadPlans(),
      premium.getState().loadEntitlement(),
    ]);
    await run.getState().recoverInterruptedRun();
  } catch (error) {
    shutdown();
    throw error;
  }
  return {
    stores: {
      data,
      device,
      history,
      models,
      plans,
      preferences,
      premium,
      run,
      storageHealth,
    },
    shutdown,
  };
}
