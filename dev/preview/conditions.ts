import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ExitReason } from '../../src/types/services/deviceMonitor';
import type { ThermalState } from '../../src/types/thermal';
import type { FakeBillingMode } from '../billing.fake';

/** The simulated state of the device. It outlives a kill and a reinstall. */
export interface Conditions {
  thermalState: ThermalState;
  /** null uses the computer's own memory. */
  totalRamMB: number | null;
  isOffline: boolean;
  isLowPowerMode: boolean;
  isBackground: boolean;
  billingMode: FakeBillingMode;
  lastExitReason: ExitReason;
}

export type ConditionsStore = StoreApi<Conditions>;

export function createConditionsStore(): ConditionsStore {
  return createStore<Conditions>(() => ({
    thermalState: 'nominal',
    totalRamMB: null,
    isOffline: false,
    isLowPowerMode: false,
    isBackground: false,
    billingMode: 'succeed',
    lastExitReason: 'unknown',
  }));
}
