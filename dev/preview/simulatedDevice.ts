import { BYTES_PER_MEMORY_MB } from '../../src/constants/units';
import type { Device } from '../../src/types/device';
import type { AppServices } from '../../src/types/services';
import type { ConditionsStore } from './conditions';
import type { HostClient } from './connectToHost';

/** The share of a simulated RAM size that a phone's OS leaves to an app. */
const FREE_RAM_RATIO = 0.55;

/** The services that report the computer's own figures, changed by `conditions`. */
export function createSimulatedDevice(
  host: HostClient,
  hostDevice: Device,
  conditions: ConditionsStore,
  killSignal: AbortSignal,
): Pick<AppServices, 'device' | 'lifecycle' | 'network'> {
  const { getState } = conditions;

  /** `listener` receives the inverse of the condition. */
  function subscribeToInverse(key: 'isOffline' | 'isBackground') {
    return (listener: (isAbsent: boolean) => void) =>
      conditions.subscribe((state, previousState) => {
        if (state[key] !== previousState[key] && !killSignal.aborted) {
          listener(!state[key]);
        }
      });
  }

  return {
    device: {
      getDevice: async () => ({
        ...hostDevice,
        totalRamMB: getState().totalRamMB ?? hostDevice.totalRamMB,
      }),
      async getStatus() {
        const { totalRamMB, thermalState } = getState();
        const freeRamBytes =
          totalRamMB === null
            ? await host.getFreeRamBytes()
            : Math.round(totalRamMB * BYTES_PER_MEMORY_MB * FREE_RAM_RATIO);
        return { freeRamBytes, thermalState };
      },
      getPowerState: async () => ({
        batteryLevel: null,
        isCharging: false,
        isLowPowerMode: getState().isLowPowerMode,
      }),
      sampleResources: async () => ({
        residentBytes: (await host.readMemory()).residentBytes,
        footprintBytes: null,
        metalBytes: null,
        thermalState: getState().thermalState,
      }),
      getLastExitReason: async () => getState().lastExitReason,
    },
    lifecycle: {
      isForeground: () => !getState().isBackground,
      subscribe: subscribeToInverse('isBackground'),
    },
    network: {
      isConnected: async () => !getState().isOffline,
      subscribe: subscribeToInverse('isOffline'),
    },
  };
}
