import type { DeviceMetricsModule } from 'inferometer-native';
import type {
  DeviceMonitor,
  ResourceSample,
} from '../../types/services/deviceMonitor';
import {
  toExitReason,
  toThermalState,
  type PhonePlatform,
} from './platformCodes';
import { readDevice, type DeviceInfoLibrary } from './readDevice';

interface Dependencies {
  deviceInfo: DeviceInfoLibrary;
  metrics: DeviceMetricsModule;
  platform: PhonePlatform;
}

export function createDeviceMonitor({
  deviceInfo,
  metrics,
  platform,
}: Dependencies): DeviceMonitor {
  async function sampleResources(): Promise<ResourceSample> {
    const counters = metrics.getResourceCounters();
    return {
      residentBytes: counters.residentBytes,
      footprintBytes: counters.footprintBytes ?? null,
      metalBytes: counters.metalBytes ?? null,
      thermalState: toThermalState(platform, counters.thermalLevel),
    };
  }

  return {
    sampleResources,

    getDevice: () => readDevice(deviceInfo, platform, metrics.getCoreCount()),

    async getStatus() {
      const freeRamBytes = await metrics.getFreeRamBytes();
      const { thermalState } = await sampleResources();
      return { freeRamBytes, thermalState };
    },

    async getPowerState() {
      const {
        batteryLevel = -1,
        batteryState,
        lowPowerMode = false,
      } = await deviceInfo.getPowerState();
      return {
        batteryLevel: batteryLevel >= 0 ? batteryLevel : null,
        isCharging: batteryState === 'charging' || batteryState === 'full',
        isLowPowerMode: lowPowerMode,
      };
    },

    getLastExitReason: async () =>
      toExitReason(await metrics.getLastProcessExit()),
  };
}
