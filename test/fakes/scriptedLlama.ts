import { createLlamaServices } from '../../src/services/llama/createLlamaServices';
import type {
  BackendDevice,
  CompletionResult,
  LlamaLibrary,
  ModelContext,
} from '../../src/services/llama/llamaLibrary';
import type { GenerateOptions } from '../../src/types/services/engine';

export const GENERATE_OPTIONS: GenerateOptions = {
  systemPrompt: '',
  maxTokens: 16,
  temperature: 0,
  seed: 42,
  enableThinking: false,
};

/** What llama.rn resolves after 16 tokens for a prompt of 10. */
const COMPLETION_RESULT: CompletionResult = {
  text: 'output',
  tokens_evaluated: 10,
  tokens_cached: 25,
  stopped_eos: false,
  stopped_limit: true,
  stopped_word: false,
  context_full: false,
  interrupted: false,
  timings: { prompt_n: 10, prompt_ms: 50, predicted_n: 15, predicted_ms: 300 },
};

export interface LlamaScript {
  osName?: string;
  devices?: BackendDevice[];
  isGpuAttached?: boolean;
  metadata?: Record<string, string>;
  loadLog?: string[];
  isLoadFailing?: boolean;
}

/** The engine adapter over an imitation of llama.rn whose completions the test drives. */
export function createScriptedLlama(script: LlamaScript = {}) {
  const logListeners = new Set<(level: string, text: string) => void>();
  let isLogEnabled = false;
  let isReleased = false;
  let emitToken = (_data: { token: string }) => {};
  let resolveCompletion = (_result: CompletionResult) => {};

  const context = {
    gpu: script.isGpuAttached ?? false,
    systemInfo: 'system_info: n_threads = 4 / 8 | CPU : NEON = 1 |',
    androidLib: '',
    model: { metadata: script.metadata ?? { 'tokenizer.chat_template': '' } },
    getFormattedChat: jest.fn<
      ReturnType<ModelContext['getFormattedChat']>,
      Parameters<ModelContext['getFormattedChat']>
    >(async () => ({ prompt: '<user>prompt<assistant>' })),
    tokenize: async (text: string) => ({ tokens: Array.from(text, () => 1) }),
    completion: jest.fn<
      ReturnType<ModelContext['completion']>,
      Parameters<ModelContext['completion']>
    >((_params, onToken) => {
      emitToken = onToken;
      return new Promise(resolve => (resolveCompletion = resolve));
    }),
    stopCompletion: jest.fn(() => {
      if (isReleased) {
        throw new Error('Context not found');
      }
    }),
    release: jest.fn(async () => {
      isReleased = true;
    }),
  } satisfies ModelContext;

  const library = {
    BuildInfo: { number: '10256', commit: '6c8dcaa' },
    initLlama: jest.fn<
      Promise<ModelContext>,
      Parameters<LlamaLibrary['initLlama']>
    >(async () => {
      for (const line of isLogEnabled ? (script.loadLog ?? []) : []) {
        logListeners.forEach(listener => listener('info', `${line}\n`));
      }
      if (script.isLoadFailing) {
        throw new Error('Failed to load model');
      }
      isReleased = false;
      return context;
    }),
    loadLlamaModelInfo: jest.fn(async (): Promise<object> => ({})),
    getBackendDevicesInfo: async () => script.devices ?? [],
    async toggleNativeLog(isEnabled) {
      isLogEnabled = isEnabled;
    },
    addNativeLogListener(listener) {
      logListeners.add(listener);
      return { remove: () => logListeners.delete(listener) };
    },
  } satisfies LlamaLibrary;

  return {
    ...createLlamaServices(library, {
      osName: script.osName ?? 'ios',
      sampleResources: () => Promise.reject(new Error('Not scripted.')),
    }),
    library,
    context,
    logListeners,
    emitToken: (token: string) => emitToken({ token }),
    finishCompletion: (overrides: Partial<CompletionResult> = {}) =>
      resolveCompletion({ ...COMPLETION_RESULT, ...overrides }),
  };
}

/** Loads a model and starts a generation, which stays pending until `finishCompletion`. */
export async function startScriptedGeneration(
  script: LlamaScript = {},
  prompt = 'prompt',
  options: Partial<GenerateOptions> = {},
) {
  const llama = createScriptedLlama(script);
  const onToken = jest.fn();
  await llama.engine.load('/model.gguf', 2048, 99);
  const report = llama.engine.generate(
    prompt,
    { ...GENERATE_OPTIONS, ...options },
    onToken,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { ...llama, report, onToken };
}
