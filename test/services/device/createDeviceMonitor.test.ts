import type { DeviceMetricsModule } from 'inferometer-native';
import { createDeviceMonitor } from '../../../src/services/device/createDeviceMonitor';
import type { PhonePlatform } from '../../../src/services/device/platformCodes';
import type { DeviceInfoLibrary } from '../../../src/services/device/readDevice';

function createMonitor(
  platform: PhonePlatform,
  overrides: Partial<DeviceInfoLibrary & DeviceMetricsModule> = {},
) {
  const library: DeviceInfoLibrary & DeviceMetricsModule = {
    getBrand: () => 'Apple',
    getCoreCount: () => 6,
    getDeviceId: () => 'iPhone16,1',
    getDeviceName: async () => 'Lab phone',
    getFreeRamBytes: async () => 5e9,
    getLastProcessExit: async () => null,
    getModel: () => 'iPhone 15 Pro',
    getPowerState: async () => ({}),
    getResourceCounters: () => ({ residentBytes: 100, thermalLevel: 2 }),
    getSystemName: () => 'iOS',
    getSystemVersion: () => '18.2',
    getTotalMemory: async () => 8_027_734_016,
    isMetalSupported: () => true,
    isTablet: () => false,
    ...overrides,
  };
  return createDeviceMonitor({
    deviceInfo: library,
    metrics: library,
    platform,
  });
}

describe('getDevice', () => {
  it('describes an iPhone', async () => {
    expect(await createMonitor('ios').getDevice()).toEqual({
      id: 'ios:iPhone16,1',
      name: 'Lab phone',
      modelName: 'iPhone 15 Pro',
      modelIdentifier: 'iPhone16,1',
      totalRamMB: 7656,
      osName: 'iOS',
      osVersion: '18.2',
      coreCount: 6,
      isTablet: false,
    });
  });

  it('replaces a generic device name with the model name', async () => {
    const monitor = createMonitor('ios', {
      getDeviceName: async () => 'iPhone',
    });

    expect((await monitor.getDevice()).name).toBe('iPhone 15 Pro');
  });

  it.each([
    ['samsung', 'SM-S918B', 'Samsung SM-S918B'],
    ['motorola', 'Motorola Edge 50', 'Motorola Edge 50'],
  ])('names the Android model %s %s', async (brand, model, modelName) => {
    const monitor = createMonitor('android', {
      getBrand: () => brand,
      getModel: () => model,
    });

    expect(await monitor.getDevice()).toMatchObject({
      modelName,
      modelIdentifier: model,
    });
  });
});

describe('sampleResources', () => {
  it('returns all three iOS memory counters', async () => {
    const counters = { residentBytes: 1, footprintBytes: 2, metalBytes: 0 };
    const monitor = createMonitor('ios', {
      getResourceCounters: () => ({ ...counters, thermalLevel: 2 }),
    });

    expect(await monitor.sampleResources()).toEqual({
      ...counters,
      thermalState: 'serious',
    });
  });

  it('returns null for the counters that Android lacks', async () => {
    expect(await createMonitor('android').sampleResources()).toEqual({
      residentBytes: 100,
      footprintBytes: null,
      metalBytes: null,
      thermalState: 'fair',
    });
  });
});

it('combines free RAM and thermal state in the status', async () => {
  expect(await createMonitor('ios').getStatus()).toEqual({
    freeRamBytes: 5e9,
    thermalState: 'serious',
  });
});

describe('getPowerState', () => {
  it('counts a full battery on power as charging', async () => {
    const monitor = createMonitor('ios', {
      getPowerState: async () => ({
        batteryLevel: 1,
        batteryState: 'full',
        lowPowerMode: true,
      }),
    });

    expect(await monitor.getPowerState()).toEqual({
      batteryLevel: 1,
      isCharging: true,
      isLowPowerMode: true,
    });
  });

  it('maps the unknown battery level -1 to null', async () => {
    const monitor = createMonitor('ios', {
      getPowerState: async () => ({ batteryLevel: -1 }),
    });

    expect((await monitor.getPowerState()).batteryLevel).toBeNull();
  });
});
