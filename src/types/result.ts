import { z } from 'zod';
import { loadSettingsSchema } from './loadSettings';
import { thermalStateSchema } from './thermal';

export const stopReasonSchema = z.enum([
  'maxTokens',
  'endOfText',
  'contextFull',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

export const measurementStageSchema = z.enum(['loading', 'generating']);
export type MeasurementStage = z.infer<typeof measurementStageSchema>;

export const failureKindSchema = z.enum([
  'oom',
  'gpu',
  'invalidFile',
  'missingFile',
  'promptTooLong',
  'decode',
  'timeout',
  'processExit',
  'unreliableTiming',
  'unknown',
]);
export type FailureKind = z.infer<typeof failureKindSchema>;

const timeSeriesPointSchema = z.object({
  /** Monotonic time since the run started. */
  runTimeMs: z.int(),
  /** null outside the generation. */
  tokensPerSec: z.number().nullable(),
  memoryMB: z.int(),
  thermalState: thermalStateSchema,
});
export type TimeSeriesPoint = z.infer<typeof timeSeriesPointSchema>;

const memoryDetailSchema = z.object({
  /** Process memory immediately before the load. */
  baselineMB: z.int(),
  peakResidentMB: z.int(),
  /** iOS only. */
  peakFootprintMB: z.int().nullable(),
  /** iOS only. */
  peakMetalMB: z.int().nullable(),
  /** The sum of the GPU buffer sizes in the engine's log. */
  gpuBufferMB: z.int().nullable(),
});

export const targetResultSchema = z.object({
  id: z.uuid(),
  runId: z.uuid(),
  targetId: z.uuid(),
  /** Index into `BenchmarkRun.rows`. */
  rowIndex: z.int(),
  targetNameSnapshot: z.string(),
  /** Zero-based. */
  repeatIndex: z.int(),
  status: z.enum(['ok', 'failed', 'skipped']),
  /** User-facing reason for a failed or skipped result. */
  error: z.string().nullable(),
  failureKind: failureKindSchema.nullable(),
  failureStage: measurementStageSchema.nullable(),
  startedAt: z.iso.datetime().nullable(),
  cooldownMs: z.int(),

  loadMs: z.int().nullable(),
  firstTokenMs: z.int().nullable(),
  generationMs: z.int().nullable(),
  promptTokens: z.int().nullable(),
  outputTokens: z.int().nullable(),
  /** N ÷ generation time before rounding; null when N < 2. */
  tokensPerSec: z.number().nullable(),
  /** (N − 1) ÷ generation time, the rate that ranks targets; null when N < 2. */
  decodeTokensPerSec: z.number().nullable(),
  /** The token callbacks were late or merged, so the times exclude that delay. */
  isTimingCorrected: z.boolean(),
  enginePromptMs: z.number().nullable(),
  enginePromptTokensPerSec: z.number().nullable(),
  engineDecodeTokensPerSec: z.number().nullable(),
  peakMemoryMB: z.int().nullable(),
  memoryDetail: memoryDetailSchema.nullable(),
  /** null when the measurement never started. */
  thermalStart: thermalStateSchema.nullable(),
  thermalEnd: thermalStateSchema.nullable(),
  timeSeries: z.array(timeSeriesPointSchema),

  usedGpu: z.boolean(),
  /** User-facing reason why a loaded model ran on the CPU. */
  cpuReason: z.string().nullable(),
  requestedSettings: loadSettingsSchema,
  effectiveSettings: loadSettingsSchema.nullable(),
  outputText: z.string(),
  stopReason: stopReasonSchema.nullable(),
});
export type TargetResult = z.infer<typeof targetResultSchema>;
