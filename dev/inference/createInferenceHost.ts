import type { InferenceEvents, InferenceHost } from './inferenceHost';
import { startWorker, type Worker } from './startWorker';

/**
 * Runs each context in its own process, since a failed load crashes the binding
 * and freed memory would distort the next baseline. The next process starts
 * during a release, so that its startup is outside every timed interval.
 */
export function createInferenceHost(
  events: InferenceEvents,
): InferenceHost & { close(): Promise<void> } {
  const contextWorkers = new Map<number, Worker>();
  let standbyWorker: Worker | null = null;
  let completingContextId = 0;
  let isClosed = false;

  function ensureStandbyWorker(): Worker {
    if (isClosed) {
      throw new Error('The inference host is closed.');
    }
    if (standbyWorker === null || standbyWorker.rpc.$closed) {
      standbyWorker = startWorker({
        emitToken: token => events.emitToken(completingContextId, token),
        emitLog: text => events.emitLog(text),
      });
    }
    return standbyWorker;
  }

  function getContextWorker(contextId: number): Worker {
    const worker = contextWorkers.get(contextId);
    if (worker === undefined) {
      throw new Error(`Context ${contextId} not found`);
    }
    return worker;
  }

  async function releaseContext(contextId: number): Promise<void> {
    const worker = contextWorkers.get(contextId);
    contextWorkers.delete(contextId);
    await worker?.terminate();
    await ensureStandbyWorker().ready;
  }

  return {
    getBackendDevices: async () =>
      ensureStandbyWorker().rpc.getBackendDevices(),

    async readModelInfo(path) {
      const worker = ensureStandbyWorker();
      try {
        return await worker.rpc.readModelInfo(path);
      } finally {
        await worker.flushLog();
      }
    },

    async openContext(contextId, params) {
      const worker = ensureStandbyWorker();
      standbyWorker = null;
      contextWorkers.set(contextId, worker);
      try {
        const details = await worker.rpc.loadModel(params);
        await worker.flushLog();
        return details;
      } catch {
        await releaseContext(contextId);
        throw new Error('Failed to load model');
      }
    },

    formatChat: async (contextId, parameters) =>
      getContextWorker(contextId).rpc.getFormattedChat(...parameters),

    tokenize: async (contextId, text) =>
      getContextWorker(contextId).rpc.tokenize(text),

    async complete(contextId, params) {
      completingContextId = contextId;
      return getContextWorker(contextId).rpc.complete(params);
    },

    stopCompletion: async contextId =>
      getContextWorker(contextId).rpc.stopCompletion(),

    releaseContext,

    async readMemory() {
      const worker =
        [...contextWorkers.values()].find(({ rpc }) => !rpc.$closed) ??
        ensureStandbyWorker();
      await worker.ready;
      return worker.readMemory();
    },

    async close() {
      isClosed = true;
      const workers = [standbyWorker, ...contextWorkers.values()];
      await Promise.all(workers.map(worker => worker?.terminate()));
    },
  };
}
