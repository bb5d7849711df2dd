import type { FailureKind } from '../../src/types/result';

/** How one model behaves in the fake engine. */
export interface FakeModelScript {
  loadMs: number;
  promptMs: number;
  promptTokens: number;
  /** A function is read before each token. */
  tokensPerSec: number | (() => number);
  /** The output ends here unless `maxTokens` ends it first. */
  endOfTextTokenCount: number;
  /** Added to the process memory while the model is loaded. */
  memoryMB: number;
  loadFailure: FailureKind | null;
  generationFailure: FailureKind | null;
  /** The stage that fails with kind `gpu` when the load requested GPU layers. */
  gpuFailureStage: 'load' | 'generation' | null;
  /** When set, the model runs on the CPU although the GPU was requested. */
  silentCpuReason: string | null;
  /** Prompt work that the engine's decode time includes on the GPU. */
  gpuPromptOverlapMs: number;
  /** The load stays pending until `releaseLoad` is called. */
  isLoadBlocked: boolean;
  /** Tokens that arrive as one multi-byte character in the first callback. */
  firstCallbackTokenCount: number;
  lastCallbackTokenCount: number;
  /** Callbacks delivered after `cancel`, against the `Engine` contract. */
  lateTokenCount: number;
  /** Queues the callbacks as a blocked JavaScript thread does, in the first `generationCount` generations. */
  stall: {
    tokenIndex: number;
    durationMs: number;
    generationCount: number;
  } | null;
}

/** One measurement takes about 60 ms with real timers. */
export const DEFAULT_MODEL_SCRIPT: FakeModelScript = {
  loadMs: 5,
  promptMs: 4,
  promptTokens: 12,
  tokensPerSec: 500,
  endOfTextTokenCount: 24,
  memoryMB: 500,
  loadFailure: null,
  generationFailure: null,
  gpuFailureStage: null,
  silentCpuReason: null,
  gpuPromptOverlapMs: 0,
  isLoadBlocked: false,
  firstCallbackTokenCount: 1,
  lastCallbackTokenCount: 1,
  lateTokenCount: 0,
  stall: null,
};
