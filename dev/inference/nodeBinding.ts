import { createRequire } from 'node:module';
import type {
  CompletionParams,
  CompletionResult,
  ContextParams,
  FormattedChat,
  ModelContext,
} from '../../src/services/llama/llamaLibrary';

export interface BindingCompletionResult extends Omit<
  CompletionResult,
  'tokens_cached' | 'stopped_limit' | 'stopped_word'
> {
  /** Omits the first token, unless the last prompt batch held one token. */
  tokens_predicted: number;
  stopped_limited: boolean;
  stopped_words: boolean;
}

export interface BindingContext extends Pick<ModelContext, 'tokenize'> {
  getSystemInfo(): string;
  getModelInfo(): { metadata: object };
  getUsedDevices(): string[];
  getFormattedChat(
    ...parameters: Parameters<ModelContext['getFormattedChat']>
  ): FormattedChat;
  completion(
    params: CompletionParams,
    onToken: (data: { token: string }) => void,
  ): Promise<BindingCompletionResult>;
  stopCompletion(): void;
}

interface BindingContextClass {
  /** Loads synchronously. A failed load ends the process with SIGSEGV. */
  new (params: ContextParams): BindingContext;
  loadModelInfo(path: string, skippedKeys: string[]): object;
  /** Returns JSON. */
  getBackendDevicesInfo(): string;
}

/** Loads the Node binding of llama.cpp for this computer. The package has no type declarations. */
export function loadNodeBinding(): BindingContextClass {
  const packageName = `@fugood/node-llama-${process.platform}-${process.arch}`;
  return createRequire(__filename)(packageName).LlamaContext;
}
