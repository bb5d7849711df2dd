import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../../types/services';
import type { DeviceState } from './deviceState';

/** Resolves once the device has been read, so that no screen handles an unknown device. */
export async function createDeviceStore(
  services: Pick<AppServices, 'device' | 'engine'>,
): Promise<StoreApi<DeviceState>> {
  const [device, initialStatus, engineInfo] = await Promise.all([
    services.device.getDevice(),
    services.device.getStatus(),
    services.engine.getInfo(),
  ]);
  return createStore<DeviceState>((set, get) => ({
    device,
    engineInfo,
    status: initialStatus,
    async refreshStatus() {
      // A failed reading keeps the previous status on screen.
      const status = await services.device
        .getStatus()
        .catch(() => get().status);
      if (!shallow(status, get().status)) {
        set({ status });
      }
    },
  }));
}
