import type DeviceInfo from 'react-native-device-info';
import { BYTES_PER_MEMORY_MB } from '../../constants/units';
import type { Device } from '../../types/device';
import type { PhonePlatform } from './platformCodes';

export type DeviceInfoLibrary = Pick<
  typeof DeviceInfo,
  | 'getBrand'
  | 'getDeviceId'
  | 'getDeviceName'
  | 'getModel'
  | 'getPowerState'
  | 'getSystemName'
  | 'getSystemVersion'
  | 'getTotalMemory'
  | 'isTablet'
>;

/** iOS 16 and later hide the user's device name; Android can have none. */
const GENERIC_DEVICE_NAMES = ['', 'iPad', 'iPhone', 'iPod touch', 'unknown'];

/** Android's `Build.MODEL` is often a bare code, such as "SM-S918B". */
function prefixBrand(brand: string, model: string): string {
  return model.toLowerCase().startsWith(brand.toLowerCase())
    ? model
    : `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${model}`;
}

export async function readDevice(
  deviceInfo: DeviceInfoLibrary,
  platform: PhonePlatform,
  coreCount: number,
): Promise<Device> {
  const [deviceName, totalRamBytes] = await Promise.all([
    deviceInfo.getDeviceName(),
    deviceInfo.getTotalMemory(),
  ]);
  const model = deviceInfo.getModel();
  const modelName =
    platform === 'ios' ? model : prefixBrand(deviceInfo.getBrand(), model);
  // On Android, getDeviceId is the board name, which many models share.
  const modelIdentifier = platform === 'ios' ? deviceInfo.getDeviceId() : model;

  return {
    id: `${platform}:${modelIdentifier}`,
    name: GENERIC_DEVICE_NAMES.includes(deviceName) ? modelName : deviceName,
    modelName,
    modelIdentifier,
    totalRamMB: Math.round(totalRamBytes / BYTES_PER_MEMORY_MB),
    osName: deviceInfo.getSystemName(),
    osVersion: deviceInfo.getSystemVersion(),
    coreCount,
    isTablet: deviceInfo.isTablet(),
  };
}
