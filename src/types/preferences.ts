import { z } from 'zod';

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']),
  analyticsOptOut: z.boolean(),
  installId: z.uuid().nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  analyticsOptOut: false,
  installId: null,
};
