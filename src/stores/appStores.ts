import type { StoreApi } from 'zustand/vanilla';
import type { DataState } from './data/dataState';
import type { DeviceState } from './device/deviceState';
import type { HistoryState } from './history/historyState';
import type { ModelsState } from './models/modelsState';
import type { PlansState } from './plans/plansState';
import type { PreferencesState } from './preferences/preferencesState';
import type { PremiumState } from './premium/premiumState';
import type { RunState } from './run/runState';
import type { StorageHealthState } from './storageHealth/createStorageHealthStore';

export interface AppStores {
  data: StoreApi<DataState>;
  device: StoreApi<DeviceState>;
  history: StoreApi<HistoryState>;
  models: StoreApi<ModelsState>;
  plans: StoreApi<PlansState>;
  preferences: StoreApi<PreferencesState>;
  premium: StoreApi<PremiumState>;
  run: StoreApi<RunState>;
  storageHealth: StoreApi<StorageHealthState>;
}
