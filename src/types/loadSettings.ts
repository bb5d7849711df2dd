import { z } from 'zod';

export const KV_CACHE_TYPES = ['f16', 'q8_0', 'q4_0'] as const;
export const FLASH_ATTENTION_MODES = ['auto', 'on', 'off'] as const;

export const loadSettingsSchema = z.object({
  contextLength: z.int(),
  /** 0 forces the CPU. */
  gpuLayers: z.int(),
  /** null selects the engine's default for the device. */
  threadCount: z.int().nullable(),
  kvCacheType: z.enum(KV_CACHE_TYPES),
  flashAttention: z.enum(FLASH_ATTENTION_MODES),
});
export type LoadSettings = z.infer<typeof loadSettingsSchema>;

export const DEFAULT_LOAD_SETTINGS: LoadSettings = {
  contextLength: 2048,
  gpuLayers: 99,
  threadCount: null,
  kvCacheType: 'f16',
  flashAttention: 'auto',
};

/** Returns only the load settings of a record that includes them. */
export function pickLoadSettings(source: LoadSettings): LoadSettings {
  const { contextLength, gpuLayers, threadCount, kvCacheType, flashAttention } =
    source;
  return { contextLength, gpuLayers, threadCount, kvCacheType, flashAttention };
}

export function areLoadSettingsEqual(
  first: LoadSettings,
  second: LoadSettings,
): boolean {
  return loadSettingsSchema
    .keyof()
    .options.every(key => first[key] === second[key]);
}
