import type { Device } from '../../types/device';
import type { DeviceStatus } from '../../types/services/deviceMonitor';
import type { EngineInfo } from '../../types/services/engine';

export interface DeviceState {
  device: Device;
  engineInfo: EngineInfo;
  status: DeviceStatus;
  refreshStatus(): Promise<void>;
}
