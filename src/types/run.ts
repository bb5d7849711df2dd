import { z } from 'zod';
import { deviceSchema, powerStateSchema } from './device';
import { loadSettingsSchema } from './loadSettings';
import { planSettingsSchema } from './plan';
import { measurementStageSchema } from './result';
import { runComparisonSchema, targetSummarySchema } from './summary';

/** One target with one set of load settings. A sweep gives a target several rows. */
const runRowSchema = z.object({
  targetId: z.uuid(),
  targetName: z.string(),
  /** Selects the series color, which all rows of a target share. */
  seriesIndex: z.int(),
  /** The sweep value as display text, such as "4 threads". */
  sweepLabel: z.string().nullable(),
  fileName: z.string(),
  sizeBytes: z.int(),
  sha256: z.string().nullable(),
  quantization: z.string().nullable(),
  loadSettings: loadSettingsSchema,
});
export type RunRow = z.infer<typeof runRowSchema>;

const runEnvironmentSchema = z.object({
  device: deviceSchema,
  appVersion: z.string(),
  engineVersion: z.string(),
  /** The engine's CPU feature list and library variant, known after the first load. */
  engineSystemInfo: z.string().nullable(),
  isDebugBuild: z.boolean(),
  powerStart: powerStateSchema,
  powerEnd: powerStateSchema.nullable(),
});
export type RunEnvironment = z.infer<typeof runEnvironmentSchema>;

export const benchmarkRunSchema = z.object({
  id: z.uuid(),
  planId: z.uuid(),
  planNameSnapshot: z.string(),
  promptSnapshot: z.string(),
  planSettings: planSettingsSchema,
  deviceId: z.string(),
  environment: runEnvironmentSchema,
  rows: z.array(runRowSchema),
  status: z.enum(['running', 'completed', 'cancelled', 'failed']),
  /** Why a failed run ended early. */
  stopReason: z.enum(['thermal', 'processExit', 'error']).nullable(),
  /** User-facing explanation of `stopReason`. */
  stopMessage: z.string().nullable(),
  /** Stored before each stage, so that the next launch can attribute a crash. */
  activeMeasurement: z
    .object({
      rowIndex: z.int(),
      repeatIndex: z.int(),
      stage: measurementStageSchema,
    })
    .nullable(),
  /** One for each row, in row order. */
  summaries: z.array(targetSummarySchema),
  comparison: runComparisonSchema,
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  countsTowardFree: z.boolean(),
});
export type BenchmarkRun = z.infer<typeof benchmarkRunSchema>;
