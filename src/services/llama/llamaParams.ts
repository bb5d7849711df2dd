import type { LoadSettings } from '../../types/loadSettings';
import type { GenerateOptions } from '../../types/services/engine';
import type {
  CompletionParams,
  ContextParams,
  FormattedChat,
} from './llamaLibrary';

/** Zero layers alone leaves the GPU attached, and batches still run on it. */
export const CPU_ONLY_PARAMS = { devices: ['CPU'], n_gpu_layers: 0 };

/** llama.cpp's defaults, passed explicitly because a model's metadata can override them. */
const SAMPLER_PARAMS = {
  top_k: 40,
  top_p: 0.95,
  min_p: 0.05,
  typical_p: 1,
  top_n_sigma: -1,
  xtc_probability: 0,
  xtc_threshold: 0.1,
  penalty_last_n: 64,
  penalty_repeat: 1,
  penalty_freq: 0,
  penalty_present: 0,
  dry_multiplier: 0,
  mirostat: 0,
} satisfies CompletionParams;

export function buildContextParams(
  path: string,
  settings: LoadSettings,
  osName: string,
): ContextParams {
  return {
    model: path,
    n_ctx: settings.contextLength,
    n_gpu_layers: settings.gpuLayers,
    ...(settings.gpuLayers === 0 && CPU_ONLY_PARAMS),
    ...(settings.threadCount !== null && { n_threads: settings.threadCount }),
    cache_type_k: settings.kvCacheType,
    cache_type_v: settings.kvCacheType,
    flash_attn_type: settings.flashAttention,
    // Android's resident size would count both the mapped and the repacked weights.
    use_mmap: osName !== 'android',
    use_mlock: false,
    ctx_shift: false,
    // A context serves one prompt, so snapshots of recurrent state would only add time and memory.
    state_cache_budget_mb: 0,
  };
}

/** Never add `ignore_eos` or `logit_bias`: llama.rn 0.12.9 writes out of bounds for both. */
export function buildCompletionParams(
  chat: FormattedChat,
  options: GenerateOptions,
): CompletionParams {
  return {
    ...SAMPLER_PARAMS,
    prompt: chat.prompt,
    stop: chat.additional_stops ?? [],
    n_predict: options.maxTokens,
    temperature: options.temperature,
    seed: options.seed,
  };
}
