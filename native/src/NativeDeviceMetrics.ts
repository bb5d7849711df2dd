import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type ResourceCounters = {
  /** iOS: `resident_size`. Android: `VmRSS`. */
  residentBytes: number;
  /** iOS only: `phys_footprint`. */
  footprintBytes?: number;
  /** iOS only: `MTLDevice.currentAllocatedSize`. */
  metalBytes?: number;
  /** iOS: `NSProcessInfoThermalState`. Android: `PowerManager.THERMAL_STATUS_*`. */
  thermalLevel: number;
};

/** Fields of Android's `ApplicationExitInfo`. */
export type ProcessExit = {
  reason: number;
  /** The exit code or the signal number. */
  status: number;
  description: string | null;
  /** `ActivityManager.isLowMemoryKillReportSupported()`. */
  reportsLowMemoryKills: boolean;
};

export interface Spec extends TurboModule {
  /**
   * Synchronous, because asynchronous methods of all modules share one thread
   * on Android, where a sample would wait for another module's file I/O.
   */
  getResourceCounters(): ResourceCounters;
  getCoreCount(): number;
  /** Whether llama.rn offloads to this device's Metal GPU. False on Android. */
  isMetalSupported(): boolean;
  /** iOS: the headroom below this process's limit. Android: the device's `availMem`. */
  getFreeRamBytes(): Promise<number>;
  /** Resolves null on iOS, on Android 10 and on the first launch. */
  getLastProcessExit(): Promise<ProcessExit | null>;
}

export const NativeDeviceMetrics = TurboModuleRegistry.getEnforcing<Spec>(
  'NativeDeviceMetrics',
);
