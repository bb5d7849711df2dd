import { z } from 'zod';
import { requirementsSchema } from './plan';
import { failureKindSchema, stopReasonSchema } from './result';
import { thermalStateSchema } from './thermal';

/** In the column order of the exports. */
export const METRIC_KEYS = [
  'loadMs',
  'firstTokenMs',
  'generationMs',
  'outputTokens',
  'tokensPerSec',
  'peakMemoryMB',
  'decodeTokensPerSec',
  'replyMs',
  'promptTokens',
  'promptTokensPerSec',
  'enginePromptTokensPerSec',
  'engineDecodeTokensPerSec',
] as const;
export type MetricKey = (typeof METRIC_KEYS)[number];

const sampleStatisticsSchema = z.object({
  count: z.int(),
  median: z.number(),
  min: z.number(),
  max: z.number(),
  mean: z.number(),
  /** The sample standard deviation; 0 when `count` is 1. */
  standardDeviation: z.number(),
});
export type SampleStatistics = z.infer<typeof sampleStatisticsSchema>;

const backendSchema = z.enum(['gpu', 'cpu']);
export type Backend = z.infer<typeof backendSchema>;

const outputDefectSchema = z.enum(['empty', 'repeating', 'thinking']);
export type OutputDefect = z.infer<typeof outputDefectSchema>;

const outputEvidenceSchema = z.object({
  /** The earliest divergence from the first ok repeat; null when all are identical. */
  firstDifference: z
    .object({ repeatIndex: z.int(), characterIndex: z.int() })
    .nullable(),
  /** The first defect in any repeat. It excludes the row from every ranking. */
  defect: outputDefectSchema.nullable(),
  /** The stop reason of the first ok repeat. */
  stopReason: stopReasonSchema.nullable(),
});
export type OutputEvidence = z.infer<typeof outputEvidenceSchema>;

const slowdownSchema = z.object({
  percent: z.int(),
  /** From the first repeats to the last, or from the start of a generation to its end. */
  scope: z.enum(['repeats', 'generation']),
  hasThermalChange: z.boolean(),
});
export type Slowdown = z.infer<typeof slowdownSchema>;

export const requirementKeySchema = requirementsSchema.keyof();
export type RequirementKey = z.infer<typeof requirementKeySchema>;

/** Statistics over one row's repeats. */
export const targetSummarySchema = z.object({
  rowIndex: z.int(),
  okCount: z.int(),
  failedCount: z.int(),
  skippedCount: z.int(),
  /** The first failed repeat's reason. */
  failure: z
    .object({ kind: failureKindSchema.nullable(), message: z.string() })
    .nullable(),
  /** The backend of most ok repeats. Every statistic covers only those repeats. */
  backend: backendSchema.nullable(),
  /** The number of ok repeats that ran on the other backend. */
  otherBackendCount: z.int(),
  cpuReason: z.string().nullable(),
  /** A metric without a measured value is absent. */
  metrics: z.partialRecord(z.enum(METRIC_KEYS), sampleStatisticsSchema),
  firstLoadMs: z.int().nullable(),
  /** The median of the loads after the first. */
  laterLoadMs: z.number().nullable(),
  /** The state before the first measurement and after the last. */
  thermalStart: thermalStateSchema.nullable(),
  thermalEnd: thermalStateSchema.nullable(),
  slowdown: slowdownSchema.nullable(),
  /** null without an ok repeat. */
  output: outputEvidenceSchema.nullable(),
  /** A requirement whose metric was not measured counts as missed. */
  missedRequirements: z.array(requirementKeySchema),
});
export type TargetSummary = z.infer<typeof targetSummarySchema>;

const rankingSchema = z.object({
  verdict: z.enum([
    'significant',
    /** The gap is under the minimum or within the noise. */
    'tooClose',
    /** One side has a single repeat, so the noise is unknown. */
    'unconfirmed',
    'unequalThermal',
    'unequalLength',
    /** Only one row was eligible. */
    'uncontested',
  ]),
  leaderRowIndex: z.int(),
  /** The row that the verdict is about, and the leader's advantage over it (1 or more). */
  rival: z.object({ rowIndex: z.int(), ratio: z.number() }).nullable(),
});
export type Ranking = z.infer<typeof rankingSchema>;

/** One target's sweep rows, ranked by reply time for `tokenCount` output tokens. */
const sweepRankingSchema = rankingSchema.extend({
  tokenCount: z.int(),
  replyMs: z.number(),
});
export type SweepRanking = z.infer<typeof sweepRankingSchema>;

/** The statistical result over a run's rows. */
export const runComparisonSchema = z.object({
  /** Non-null only when the verdict of `speedRanking` is significant. */
  fastestTargetId: z.uuid().nullable(),
  /** Targets by decode speed, each with its best row; null when none is eligible. */
  speedRanking: rankingSchema.nullable(),
  /** A row whose first output was quicker than the speed leader's. */
  quickestFirstOutputRowIndex: z.int().nullable(),
  sweepRankings: z.array(sweepRankingSchema),
});
export type RunComparison = z.infer<typeof runComparisonSchema>;
