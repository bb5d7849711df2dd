import type {
  BackendDevice,
  CompletionParams,
  CompletionResult,
  ContextDetails,
  ContextParams,
  FormattedChat,
  ModelContext,
} from '../../src/services/llama/llamaLibrary';
import type { ProcessMemory } from './workerProtocol';

/** llama.rn's operations with only serializable values, so that they can cross a WebSocket. */
export interface InferenceHost {
  getBackendDevices(): Promise<BackendDevice[]>;
  readModelInfo(path: string): Promise<object>;
  openContext(
    contextId: number,
    params: ContextParams,
  ): Promise<ContextDetails>;
  formatChat(
    contextId: number,
    parameters: Parameters<ModelContext['getFormattedChat']>,
  ): Promise<FormattedChat>;
  tokenize(contextId: number, text: string): Promise<{ tokens: number[] }>;
  complete(
    contextId: number,
    params: CompletionParams,
  ): Promise<CompletionResult>;
  stopCompletion(contextId: number): Promise<void>;
  releaseContext(contextId: number): Promise<void>;
  /** Reads the process of the open context, or else the process that the next context will use. */
  readMemory(): Promise<ProcessMemory>;
}

export interface InferenceEvents {
  emitToken(contextId: number, token: string): void;
  emitLog(text: string): void;
}
