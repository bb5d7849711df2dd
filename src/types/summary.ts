import { z } from 'zod';

/** Statistics over one row's repeats. */
export const targetSummarySchema = z.object({
  rowIndex: z.int(),
  okCount: z.int(),
  failedCount: z.int(),
  skippedCount: z.int(),
});
export type TargetSummary = z.infer<typeof targetSummarySchema>;

/** The statistical result over a run's rows. */
export const runComparisonSchema = z.object({
  fastestTargetId: z.uuid().nullable(),
});
export type RunComparison = z.infer<typeof runComparisonSchema>;
