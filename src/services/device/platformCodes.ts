import type { ProcessExit } from 'inferometer-native';
import type { ExitReason } from '../../types/services/deviceMonitor';
import { THERMAL_STATES, type ThermalState } from '../../types/thermal';

export type PhonePlatform = 'android' | 'ios';

/** Indexed by the native level. A higher level than these is critical. */
const THERMAL_STATES_BY_LEVEL: Record<PhonePlatform, readonly ThermalState[]> =
  {
    // THERMAL_STATUS_NONE, _LIGHT, _MODERATE and _SEVERE
    android: ['nominal', 'fair', 'fair', 'serious'],
    ios: THERMAL_STATES,
  };

export function toThermalState(
  platform: PhonePlatform,
  thermalLevel: number,
): ThermalState {
  return THERMAL_STATES_BY_LEVEL[platform][thermalLevel] ?? 'critical';
}

/** Constants of Android's `ApplicationExitInfo`. */
const REASON_SIGNALED = 2;
const REASON_LOW_MEMORY = 3;
const REASON_CRASH = 4;
const REASON_CRASH_NATIVE = 5;
const REASON_ANR = 6;
const REASON_USER_REQUESTED = 10;
const REASON_USER_STOPPED = 11;
const REASON_OTHER = 13;

const SIGKILL = 9;

export function toExitReason(exit: ProcessExit | null): ExitReason {
  switch (exit?.reason) {
    case REASON_LOW_MEMORY:
      return 'lowMemory';
    case REASON_SIGNALED:
      // This is how a device without low-memory reporting records such a kill.
      return exit.status === SIGKILL && !exit.reportsLowMemoryKills
        ? 'lowMemory'
        : 'unknown';
    case REASON_OTHER:
      // Android 17 enforces a memory limit for each app.
      return exit.description?.includes('MemoryLimiter')
        ? 'lowMemory'
        : 'unknown';
    case REASON_CRASH:
    case REASON_CRASH_NATIVE:
    case REASON_ANR:
      return 'crash';
    case REASON_USER_REQUESTED:
    case REASON_USER_STOPPED:
      return 'userRequest';
    default:
      return 'unknown';
  }
}
