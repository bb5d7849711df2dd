import {
  BYTES_PER_MEMORY_GB,
  BYTES_PER_MEMORY_MB,
} from '../../src/constants/units';
import type { Device, PowerState } from '../../src/types/device';
import type {
  DeviceMonitor,
  ExitReason,
} from '../../src/types/services/deviceMonitor';
import type { ThermalState } from '../../src/types/thermal';

export const TEST_DEVICE: Device = {
  id: 'iPhone16,1',
  name: 'Test phone',
  modelName: 'iPhone 15 Pro',
  modelIdentifier: 'iPhone16,1',
  totalRamMB: 8192,
  osName: 'iOS',
  osVersion: '19.1',
  coreCount: 6,
  isTablet: false,
};

export const TEST_POWER_STATE: PowerState = {
  batteryLevel: 0.8,
  isCharging: false,
  isLowPowerMode: false,
};

/** Tests assign the fields to change what the device reports. */
interface FakeDevice extends DeviceMonitor {
  info: Device;
  freeRamBytes: number;
  residentBytes: number;
  thermalState: ThermalState;
  powerState: PowerState;
  lastExitReason: ExitReason;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    info: TEST_DEVICE,
    freeRamBytes: 4.6 * BYTES_PER_MEMORY_GB,
    residentBytes: 100 * BYTES_PER_MEMORY_MB,
    thermalState: 'nominal',
    powerState: TEST_POWER_STATE,
    lastExitReason: 'unknown',
    getDevice: async () => device.info,
    getStatus: async () => ({
      freeRamBytes: device.freeRamBytes,
      thermalState: device.thermalState,
    }),
    getPowerState: async () => device.powerState,
    getLastExitReason: async () => device.lastExitReason,
    sampleResources: async () => ({
      residentBytes: device.residentBytes,
      footprintBytes: null,
      metalBytes: null,
      thermalState: device.thermalState,
    }),
  };
  return device;
}
