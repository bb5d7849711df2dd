import { z } from 'zod';
import { FLASH_ATTENTION_MODES, KV_CACHE_TYPES } from './loadSettings';

export const parameterSweepSchema = z.discriminatedUnion('parameter', [
  z.object({
    parameter: z.literal('backend'),
    values: z.array(z.enum(['cpu', 'gpu'])),
  }),
  z.object({ parameter: z.literal('threadCount'), values: z.array(z.int()) }),
  z.object({ parameter: z.literal('gpuLayers'), values: z.array(z.int()) }),
  z.object({ parameter: z.literal('contextLength'), values: z.array(z.int()) }),
  z.object({
    parameter: z.literal('kvCacheType'),
    values: z.array(z.enum(KV_CACHE_TYPES)),
  }),
  z.object({
    parameter: z.literal('flashAttention'),
    values: z.array(z.enum(FLASH_ATTENTION_MODES)),
  }),
  // "Find best settings": each value is the GPU, or the CPU with that thread count.
  z.object({
    parameter: z.literal('backendAndThreadCount'),
    values: z.array(z.union([z.literal('gpu'), z.int()])),
  }),
]);
export type ParameterSweep = z.infer<typeof parameterSweepSchema>;

/** A null limit is not checked. */
export const requirementsSchema = z.object({
  minTokensPerSec: z.number().nullable(),
  maxFirstTokenMs: z.number().nullable(),
  maxReplyMs: z.number().nullable(),
  maxMemoryMB: z.number().nullable(),
});
export type Requirements = z.infer<typeof requirementsSchema>;

export const planSettingsSchema = z.object({
  /** Empty when the plan has no system prompt. */
  systemPrompt: z.string(),
  maxTokens: z.int(),
  temperature: z.number(),
  seed: z.int(),
  repeats: z.int(),
  enableThinking: z.boolean(),
  /** The wait before every measurement except the first. */
  fixedCooldownMs: z.int(),
  requirements: requirementsSchema,
  sweep: parameterSweepSchema.nullable(),
});
export type PlanSettings = z.infer<typeof planSettingsSchema>;

export const benchmarkPlanSchema = planSettingsSchema.extend({
  id: z.uuid(),
  name: z.string(),
  prompt: z.string(),
  targetIds: z.array(z.uuid()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type BenchmarkPlan = z.infer<typeof benchmarkPlanSchema>;

/** The fields of a plan that the user edits. */
export type PlanContent = Omit<BenchmarkPlan, 'id' | 'createdAt' | 'updatedAt'>;

export const DEFAULT_PLAN_SETTINGS: PlanSettings = {
  systemPrompt: '',
  maxTokens: 256,
  temperature: 0,
  seed: 42,
  repeats: 3,
  enableThinking: false,
  fixedCooldownMs: 0,
  requirements: {
    minTokensPerSec: null,
    maxFirstTokenMs: null,
    maxReplyMs: null,
    maxMemoryMB: null,
  },
  sweep: null,
};
