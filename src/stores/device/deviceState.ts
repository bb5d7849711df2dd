import type { Device } from '../../types/device';
import type { DeviceStatus } from '../../types/services/deviceMonitor';
import type { EngineInfo } from '../../types/services/engine';

export interface DeviceState {
  device: Device;
  engineInfo: EngineInfo;
  status: DeviceStatus;
  /** Never rejects: a failed reading keeps the previous status. */
  refreshStatus(): Promise<void>;
}
