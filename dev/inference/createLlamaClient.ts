import type {
  CompletionParams,
  CompletionTimings,
  ContextParams,
  LlamaLibrary,
  ModelContext,
} from '../../src/services/llama/llamaLibrary';
import type { InferenceEvents, InferenceHost } from './inferenceHost';

/** The llama.cpp build inside the Node binding that package.json pins. */
const BUILD_INFO = { number: '10257', commit: 'Node binding 1.7.15' };

/** The engine's own account of one completion. */
export interface GenerationRecord {
  contextParams: ContextParams;
  completionParams: CompletionParams;
  timings: CompletionTimings;
  /** Of the context's process, read immediately before its release; null until then. */
  highWaterMarkBytes: number | null;
}

interface LlamaClient {
  library: LlamaLibrary;
  /** The host's events must be delivered here. */
  events: InferenceEvents;
  /** In order of completion. */
  generations: GenerationRecord[];
}

/** Presents an `InferenceHost`, local or remote, as llama.rn. */
export function createLlamaClient(host: InferenceHost): LlamaClient {
  const logListeners = new Set<(level: string, text: string) => void>();
  const tokenListeners = new Map<number, (data: { token: string }) => void>();
  const generations: GenerationRecord[] = [];
  let nextContextId = 1;

  async function initLlama(
    contextParams: ContextParams,
  ): Promise<ModelContext> {
    const contextId = nextContextId++;
    let record: GenerationRecord | null = null;
    return {
      ...(await host.openContext(contextId, contextParams)),
      getFormattedChat: (...parameters) =>
        host.formatChat(contextId, parameters),
      tokenize: text => host.tokenize(contextId, text),
      async completion(params, onToken) {
        tokenListeners.set(contextId, onToken);
        const result = await host.complete(contextId, params);
        const { timings } = result;
        record = {
          contextParams,
          completionParams: params,
          timings,
          highWaterMarkBytes: null,
        };
        generations.push(record);
        return result;
      },
      stopCompletion() {
        // This fails only when the process has exited, which rejects `completion` too.
        host.stopCompletion(contextId).catch(() => {});
      },
      async release() {
        tokenListeners.delete(contextId);
        if (record !== null) {
          const memory = await host.readMemory();
          record.highWaterMarkBytes = memory.highWaterMarkBytes;
        }
        await host.releaseContext(contextId);
      },
    };
  }

  return {
    generations,
    events: {
      emitToken: (contextId, token) =>
        tokenListeners.get(contextId)?.({ token }),
      emitLog: text => logListeners.forEach(listener => listener('info', text)),
    },
    library: {
      BuildInfo: BUILD_INFO,
      initLlama,
      loadLlamaModelInfo: path => host.readModelInfo(path),
      getBackendDevicesInfo: () => host.getBackendDevices(),
      // The host always sends its log.
      toggleNativeLog: async () => {},
      addNativeLogListener(listener) {
        logListeners.add(listener);
        return { remove: () => logListeners.delete(listener) };
      },
    },
  };
}
