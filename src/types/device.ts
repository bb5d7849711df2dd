import { z } from 'zod';

export const deviceSchema = z.object({
  /** Derived from the hardware model; not unique to one handset. */
  id: z.string(),
  name: z.string(),
  /** Marketing name, such as "iPhone 15 Pro". */
  modelName: z.string(),
  modelIdentifier: z.string(),
  totalRamMB: z.int(),
  osName: z.string(),
  osVersion: z.string(),
  coreCount: z.int(),
  isTablet: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const powerStateSchema = z.object({
  /** 0 to 1, or null when the device reports no level. */
  batteryLevel: z.number().nullable(),
  isCharging: z.boolean(),
  isLowPowerMode: z.boolean(),
});
export type PowerState = z.infer<typeof powerStateSchema>;
