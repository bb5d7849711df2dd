import type { LoadSettings } from '../loadSettings';
import type { FailureKind, StopReason } from '../result';
import type { ResourceSample } from './deviceMonitor';

/** The rejection type of `Engine` and `ModelInspector`. `message` is the engine's technical detail. */
export class EngineError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
  ) {
    super(message);
    this.name = 'EngineError';
  }
}

export interface EngineInfo {
  version: string;
  /** User-facing reason why the GPU cannot be used, or null when it can. */
  gpuUnavailableReason: string | null;
}

export type LoadOptions = Partial<
  Omit<LoadSettings, 'contextLength' | 'gpuLayers'>
>;

export interface LoadReport {
  /** What the engine did, not what was requested. */
  usedGpu: boolean;
  /** User-facing; non-null exactly when `usedGpu` is false. */
  cpuReason: string | null;
  effectiveSettings: LoadSettings;
  gpuBufferMB: number | null;
  systemInfo: string;
}

export interface GenerateOptions {
  systemPrompt: string;
  maxTokens: number;
  temperature: number;
  seed: number;
  enableThinking: boolean;
}

export interface GenerationReport {
  text: string;
  promptTokens: number;
  /** Tokens produced, which can exceed the number of `onToken` calls. */
  outputTokens: number;
  stopReason: StopReason | 'cancelled';
  enginePromptMs: number | null;
  enginePromptTokensPerSec: number | null;
  engineDecodeTokensPerSec: number | null;
}

/** Holds at most one model at a time. */
export interface Engine {
  getInfo(): Promise<EngineInfo>;
  /** Cannot be interrupted. Rejects with kind `oom`, `gpu`, `invalidFile` or `unknown`. */
  load(
    path: string,
    contextLength: number,
    gpuLayers: number,
    options?: LoadOptions,
  ): Promise<LoadReport>;
  /** Counts the prompt's tokens after the chat template, without evaluating them. */
  countPromptTokens(prompt: string, options: GenerateOptions): Promise<number>;
  /** Allowed once for each load. Rejects with kind `gpu`, `decode`, `promptTooLong`, `timeout` or `unknown`. */
  generate(
    prompt: string,
    options: GenerateOptions,
    onToken: (text: string) => void,
  ): Promise<GenerationReport>;
  /** Makes the pending `generate` resolve as cancelled; `onToken` is not called again. The report then counts callbacks as tokens. */
  cancel(): void;
  /** Stops any generation, waits for pending work and releases the model. Idempotent. */
  unload(): Promise<void>;
  sample(): Promise<ResourceSample>;
}

/** Reads a model file without loading its weights. */
export interface ModelInspector {
  /** GGUF key-value pairs as strings, without the vocabulary arrays. */
  readMetadata(path: string): Promise<Record<string, string>>;
  /** Performs a vocabulary-only load. Rejects with kind `invalidFile` when the engine refuses the file. */
  validateModel(path: string): Promise<void>;
}
