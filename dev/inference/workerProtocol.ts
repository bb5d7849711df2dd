import type {
  BackendDevice,
  CompletionParams,
  CompletionResult,
  ContextDetails,
  ContextParams,
  ModelContext,
} from '../../src/services/llama/llamaLibrary';

/** Written to the worker's stderr after a native call, to mark the end of that call's log. */
export const LOG_END_MARKER = '\0';

export interface ProcessMemory {
  residentBytes: number;
  /** The largest resident size so far, as the kernel records it. */
  highWaterMarkBytes: number;
}

/** What a worker process serves. It holds at most one context. */
export interface WorkerFunctions extends Pick<
  ModelContext,
  'getFormattedChat' | 'tokenize'
> {
  getBackendDevices(): BackendDevice[];
  readModelInfo(path: string): object;
  loadModel(params: ContextParams): ContextDetails;
  complete(params: CompletionParams): Promise<CompletionResult>;
  stopCompletion(): void;
  markLogEnd(): void;
  getMemory(): ProcessMemory;
}

export interface WorkerEvents {
  emitToken(token: string): void;
}
