import type {
  CompletionParams,
  ContextParams,
  JinjaFormattedChatResult,
  LlamaContext,
  NativeBackendDeviceInfo,
  NativeCompletionResult,
  NativeCompletionResultTimings,
  NativeTokenizeResult,
  TokenData,
} from 'llama.rn';

export type { CompletionParams, ContextParams };

export type FormattedChat = Pick<
  JinjaFormattedChatResult,
  'prompt' | 'additional_stops' | 'thinking_forced_open' | 'thinking_start_tag'
>;

export type CompletionTimings = Pick<
  NativeCompletionResultTimings,
  'prompt_n' | 'prompt_ms' | 'predicted_n' | 'predicted_ms'
>;

export interface CompletionResult extends Pick<
  NativeCompletionResult,
  | 'text'
  | 'tokens_cached'
  | 'tokens_evaluated'
  | 'stopped_eos'
  | 'context_full'
  | 'interrupted'
> {
  // llama.rn declares these two as number and string, and returns booleans.
  stopped_limit: NativeCompletionResult['stopped_limit'] | boolean;
  stopped_word: NativeCompletionResult['stopped_word'] | boolean;
  timings: CompletionTimings;
}

export interface ContextDetails extends Pick<
  LlamaContext,
  'gpu' | 'systemInfo' | 'androidLib'
> {
  model: Pick<LlamaContext['model'], 'metadata'>;
}

/** The members of llama.rn's `LlamaContext` that the app uses. */
export interface ModelContext extends ContextDetails {
  getFormattedChat(
    ...parameters: Parameters<LlamaContext['getFormattedChat']>
  ): Promise<FormattedChat>;
  tokenize(text: string): Promise<Pick<NativeTokenizeResult, 'tokens'>>;
  completion(
    params: CompletionParams,
    onToken: (data: Pick<TokenData, 'token'>) => void,
  ): Promise<CompletionResult>;
  /** Returns undefined despite llama.rn's declaration, and throws after `release`. */
  stopCompletion(): void;
  release(): Promise<void>;
}

export type BackendDevice = Pick<
  NativeBackendDeviceInfo,
  'type' | 'deviceName'
>;

/** The exports of llama.rn that the app uses. */
export interface LlamaLibrary {
  BuildInfo: { number: string; commit: string };
  initLlama(params: ContextParams): Promise<ModelContext>;
  loadLlamaModelInfo(path: string): Promise<object>;
  getBackendDevicesInfo(): Promise<BackendDevice[]>;
  toggleNativeLog(isEnabled: boolean): Promise<void>;
  addNativeLogListener(listener: (level: string, text: string) => void): {
    remove(): void;
  };
}
