import { z } from 'zod';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
  /** Mirrors the secure flag; either copy counts. */
  freeRunUsed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
