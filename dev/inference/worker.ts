// Entry point of the child process that holds one llama.cpp context.
import { writeSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createBirpc } from 'birpc';
import { loadNodeBinding, type BindingContext } from './nodeBinding';
import { translateCompletion } from './translateCompletion';
import {
  LOG_END_MARKER,
  type WorkerEvents,
  type WorkerFunctions,
} from './workerProtocol';

/** Accessing `process.stderr` would make the pipe non-blocking, and native writes could be lost. */
const STDERR_DESCRIPTOR = 2;
/** Like llama.rn's on Android. The binding's own default is 0 on one physical core. */
const DEFAULT_THREAD_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2));
const VOCABULARY_KEYS = ['tokens', 'token_type', 'merges', 'scores'].map(
  name => `tokenizer.ggml.${name}`,
);

const LlamaContext = loadNodeBinding();
let context: BindingContext;

const functions: WorkerFunctions = {
  getBackendDevices: () => JSON.parse(LlamaContext.getBackendDevicesInfo()),
  readModelInfo: path => LlamaContext.loadModelInfo(path, VOCABULARY_KEYS),
  loadModel(params) {
    context = new LlamaContext({ n_threads: DEFAULT_THREAD_COUNT, ...params });
    return {
      gpu: context.getUsedDevices().some(name => name !== 'CPU'),
      systemInfo: context.getSystemInfo(),
      androidLib: undefined,
      model: { metadata: context.getModelInfo().metadata },
    };
  },
  getFormattedChat: async (...parameters) =>
    context.getFormattedChat(...parameters),
  tokenize: async text => ({
    tokens: Array.from((await context.tokenize(text)).tokens),
  }),
  async complete(params) {
    const result = await context.completion(params, ({ token }) => {
      parent.emitToken(token);
    });
    // The binding can queue token callbacks behind its result; llama.rn delivers them first.
    await waitForNextTurn();
    await waitForNextTurn();
    return translateCompletion(result, params.n_predict);
  },
  stopCompletion: () => context.stopCompletion(),
  markLogEnd() {
    writeSync(STDERR_DESCRIPTOR, LOG_END_MARKER);
  },
  getMemory: () => ({
    residentBytes: process.memoryUsage.rss(),
    highWaterMarkBytes: process.resourceUsage().maxRSS * 1024,
  }),
};

const parent = createBirpc<WorkerEvents, WorkerFunctions>(functions, {
  post: message => process.send?.(message),
  on: listener => process.on('message', listener),
  eventNames: ['emitToken'],
});

// A normal exit would wait for a running completion.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
