import type { Device, PowerState } from '../device';
import type { ThermalState } from '../thermal';

/** One reading of this process's memory and the device's thermal state. */
export interface ResourceSample {
  residentBytes: number;
  /** iOS only. */
  footprintBytes: number | null;
  /** iOS only. */
  metalBytes: number | null;
  thermalState: ThermalState;
}

export interface DeviceStatus {
  freeRamBytes: number;
  thermalState: ThermalState;
}

export type ExitReason = 'lowMemory' | 'crash' | 'userRequest' | 'unknown';

export interface DeviceMonitor {
  getDevice(): Promise<Device>;
  getStatus(): Promise<DeviceStatus>;
  getPowerState(): Promise<PowerState>;
  sampleResources(): Promise<ResourceSample>;
  /** Why the previous process of this app ended. */
  getLastExitReason(): Promise<ExitReason>;
}
