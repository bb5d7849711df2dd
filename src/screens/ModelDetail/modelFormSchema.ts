import { z } from 'zod';
import { LOAD_SETTING_LABELS } from '../../benchmark/plan/loadSettingLabels';
import {
  CONTEXT_LENGTH_RANGE,
  GPU_LAYERS_RANGE,
  THREAD_COUNT_RANGE,
} from '../../constants/limits';
import { loadSettingsSchema } from '../../types/loadSettings';
import type { ModelTarget } from '../../types/model';
import { nameInputSchema } from '../../utils/nameInput';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
} from '../../utils/numberInput';

const loadSettingsInputSchema = loadSettingsSchema.extend({
  contextLength: createNumberInputSchema(CONTEXT_LENGTH_RANGE, 'integer'),
  gpuLayers: createNumberInputSchema(GPU_LAYERS_RANGE, 'integer'),
  threadCount: createOptionalNumberInputSchema(THREAD_COUNT_RANGE, 'integer'),
});

/** The settings that the memory estimate depends on. */
export const cacheSettingsInputSchema = loadSettingsInputSchema.pick({
  contextLength: true,
  kvCacheType: true,
});

export const modelFormSchema = loadSettingsInputSchema
  .extend({ displayName: nameInputSchema, ignoreMemoryLimit: z.boolean() })
  .refine(
    ({ kvCacheType, flashAttention }) =>
      kvCacheType === 'f16' || flashAttention !== 'off',
    {
      path: ['flashAttention'],
      error: 'A quantized KV cache needs flash attention. Choose Auto or On.',
    },
  );
export type ModelFormValues = z.input<typeof modelFormSchema>;

export const FIELD_LABELS: Record<keyof ModelFormValues, string> = {
  ...LOAD_SETTING_LABELS,
  displayName: 'Name',
  ignoreMemoryLimit: 'Try anyway',
};

export function getFormValues(model: ModelTarget): ModelFormValues {
  return {
    displayName: model.displayName,
    contextLength: String(model.contextLength),
    gpuLayers: String(model.gpuLayers),
    threadCount: String(model.threadCount ?? ''),
    kvCacheType: model.kvCacheType,
    flashAttention: model.flashAttention,
    ignoreMemoryLimit: model.ignoreMemoryLimit,
  };
}
