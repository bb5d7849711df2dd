import { z } from 'zod';

/** Ordered from coolest to hottest. */
export const THERMAL_STATES = [
  'nominal',
  'fair',
  'serious',
  'critical',
] as const;

export const thermalStateSchema = z.enum(THERMAL_STATES);
export type ThermalState = z.infer<typeof thermalStateSchema>;

/** Returns 0 for nominal through 3 for critical. */
export function getThermalLevel(state: ThermalState): number {
  return THERMAL_STATES.indexOf(state);
}
