import { z } from 'zod';
import { loadSettingsSchema } from './loadSettings';

/** The number of cached values for each token, summed over the layers of each kind. */
const kvCacheShapeSchema = z.object({
  /** Layers that keep the whole context. */
  contextValuesPerToken: z.number(),
  /** Layers that keep only the last `windowLength` tokens. */
  windowValuesPerToken: z.number(),
  windowLength: z.int(),
});
export type KvCacheShape = z.infer<typeof kvCacheShapeSchema>;

const modelMetadataSchema = z.object({
  architecture: z.string(),
  parameterCount: z.number().nullable(),
  trainedContextLength: z.int().nullable(),
  layerCount: z.int().nullable(),
  kvCache: kvCacheShapeSchema.nullable(),
  /** The bytes before the tensor data, nearly all of which are the vocabulary. */
  headerBytes: z.number(),
  hasChatTemplate: z.boolean(),
});
export type ModelMetadata = z.infer<typeof modelMetadataSchema>;

const downloadRecordSchema = z.object({
  /** From the hub listing, where it gives them. */
  expectedSizeBytes: z.int().nullable(),
  expectedSha256: z.string().nullable(),
  /** The ETag or Last-Modified value of the version in the partial file. */
  validator: z.string().nullable(),
});
export type DownloadRecord = z.infer<typeof downloadRecordSchema>;

export const modelTargetSchema = loadSettingsSchema.extend({
  id: z.uuid(),
  displayName: z.string(),
  source: z.enum(['hub', 'url', 'local']),
  sourceUrl: z.string().nullable(),
  repoId: z.string().nullable(),
  /** Display text only; never part of a path. */
  fileName: z.string(),
  format: z.literal('gguf'),
  quantization: z.string().nullable(),
  /** 0 until the size is known. */
  sizeBytes: z.int(),
  /** Generated file name, relative to the models directory. */
  localPath: z.string(),
  sha256: z.string().nullable(),
  /** The `sha256` of a file that passed validation, which loads no weights, and then failed a full load. */
  unloadableSha256: z.string().optional(),
  /** Absent for an imported file. */
  download: downloadRecordSchema.optional(),
  state: z.enum(['pending', 'downloading', 'ready', 'failed', 'unsupported']),
  progress: z.number().min(0).max(1),
  errorMessage: z.string().nullable(),
  /** Second line under `errorMessage`. */
  errorDetail: z.string().nullable(),
  metadata: modelMetadataSchema.nullable(),
  /** The `gpuLayers` value that the GPU toggle restores. */
  lastGpuLayers: z.int(),
  /** "Try anyway": load the model even when it is predicted not to fit. */
  ignoreMemoryLimit: z.boolean(),
  /** Settings whose last load ended with the OS killing the app for memory. */
  memoryKillSettings: z.array(loadSettingsSchema),
  measuredPeak: z
    .object({ peakMemoryMB: z.int(), loadSettings: loadSettingsSchema })
    .nullable(),
  createdAt: z.iso.datetime(),
});
export type ModelTarget = z.infer<typeof modelTargetSchema>;

export type FitLevel = 'fits' | 'tight' | 'tooLarge';

export interface MemoryEstimate {
  estimatedBytes: number;
  fitLevel: FitLevel;
}
