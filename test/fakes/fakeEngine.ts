import { BYTES_PER_MEMORY_MB } from '../../src/constants/units';
import { DEFAULT_LOAD_SETTINGS } from '../../src/types/loadSettings';
import type { DeviceMonitor } from '../../src/types/services/deviceMonitor';
import { EngineError } from '../../src/types/services/engine';
import type {
  Engine,
  GenerateOptions,
  LoadOptions,
} from '../../src/types/services/engine';
import { sleep } from '../support/sleep';
import { runFakeGeneration } from './fakeGeneration';
import { DEFAULT_MODEL_SCRIPT } from './fakeModelScript';
import type { FakeModelScript } from './fakeModelScript';

const THREAD_COUNT = 4;

const IDLE_DEVICE: Pick<DeviceMonitor, 'sampleResources'> = {
  sampleResources: async () => ({
    residentBytes: 100 * BYTES_PER_MEMORY_MB,
    footprintBytes: null,
    metalBytes: null,
    thermalState: 'nominal',
  }),
};

interface FakeLoadCall {
  path: string;
  contextLength: number;
  gpuLayers: number;
  options: LoadOptions;
}

interface FakeEngine extends Engine {
  /** The calls that change the engine's state, in order. */
  readonly calls: ('load' | 'generate' | 'cancel' | 'unload')[];
  readonly loadCalls: FakeLoadCall[];
  readonly generateCalls: { prompt: string; options: GenerateOptions }[];
  /** Loads that began while another model was loading or loaded. */
  overlappingLoadCount: number;
  /** Callbacks delivered by the current or latest generation. */
  deliveredTokenCount: number;
  isLoaded(): boolean;
  /** Scripts the models whose path ends with `pathSuffix`; '' matches every model. Later calls win. */
  scriptModel(pathSuffix: string, script: Partial<FakeModelScript>): void;
  /** Lets a load with `isLoadBlocked` finish. */
  releaseLoad(): void;
}

interface FakeEngineOptions {
  /** Supplies the thermal state and the memory use without a model. */
  device?: Pick<DeviceMonitor, 'sampleResources'>;
  gpuUnavailableReason?: string | null;
}

/** A timer-driven engine whose output depends only on the model path, the prompt and the sampler settings. */
export function createFakeEngine({
  device = IDLE_DEVICE,
  gpuUnavailableReason = null,
}: FakeEngineOptions = {}): FakeEngine {
  const scripts: { pathSuffix: string; script: Partial<FakeModelScript> }[] =
    [];
  let model: { path: string; usedGpu: boolean } | null = null;
  let pendingWork: Promise<unknown> = Promise.resolve();
  let isCancelled = false;
  let stalledGenerationCount = 0;
  let unblockLoad = () => {};

  function getScript(path: string): FakeModelScript {
    return scripts
      .filter(({ pathSuffix }) => path.endsWith(pathSuffix))
      .reduce<FakeModelScript>(
        (merged, { script }) => ({ ...merged, ...script }),
        DEFAULT_MODEL_SCRIPT,
      );
  }

  function getLoadedModel() {
    if (!model) {
      throw new EngineError('unknown', 'No model is loaded');
    }
    return { ...model, script: getScript(model.path) };
  }

  const engine: FakeEngine = {
    calls: [],
    loadCalls: [],
    generateCalls: [],
    overlappingLoadCount: 0,
    deliveredTokenCount: 0,
    isLoaded: () => model !== null,
    scriptModel: (pathSuffix, script) => scripts.push({ pathSuffix, script }),
    releaseLoad: () => unblockLoad(),
    getInfo: async () => ({ version: 'fake b1', gpuUnavailableReason }),

    async load(path, contextLength, gpuLayers, options = {}) {
      engine.calls.push('load');
      engine.loadCalls.push({ path, contextLength, gpuLayers, options });
      engine.overlappingLoadCount += model ? 1 : 0;
      const script = getScript(path);
      const cpuReason =
        gpuLayers === 0
          ? 'The GPU is off for this model.'
          : (gpuUnavailableReason ?? script.silentCpuReason);
      const usedGpu = cpuReason === null;
      model = { path, usedGpu };
      pendingWork = script.isLoadBlocked
        ? new Promise<void>(resolve => (unblockLoad = resolve))
        : sleep(script.loadMs);
      await pendingWork;
      const failureKind =
        usedGpu && script.gpuFailureStage === 'load'
          ? 'gpu'
          : script.loadFailure;
      if (failureKind) {
        model = null;
        throw new EngineError(failureKind, 'Failed to load model');
      }
      return {
        usedGpu,
        cpuReason,
        effectiveSettings: {
          ...DEFAULT_LOAD_SETTINGS,
          ...options,
          contextLength,
          gpuLayers: usedGpu ? gpuLayers : 0,
          threadCount: options.threadCount ?? THREAD_COUNT,
        },
        gpuBufferMB: usedGpu ? script.memoryMB : null,
        systemInfo: 'CPU : NEON = 1',
      };
    },

    countPromptTokens: async () => getLoadedModel().script.promptTokens,

    async generate(prompt, options, onToken) {
      engine.calls.push('generate');
      engine.generateCalls.push({ prompt, options });
      engine.deliveredTokenCount = 0;
      isCancelled = false;
      const { path, usedGpu, script } = getLoadedModel();
      const isStalled =
        stalledGenerationCount < (script.stall?.generationCount ?? 0);
      stalledGenerationCount += isStalled ? 1 : 0;
      const generation = runFakeGeneration({
        script,
        textSeed: `${path}:${options.systemPrompt}:${prompt}`,
        options,
        usedGpu,
        isStalled,
        isCancelled: () => isCancelled,
        onToken(text) {
          engine.deliveredTokenCount += 1;
          onToken(text);
        },
      });
      pendingWork = generation;
      const report = await generation;
      if (isCancelled) {
        for (let count = 0; count < script.lateTokenCount; count += 1) {
          onToken(' LATE');
          await sleep(100);
        }
        return report;
      }
      const failureKind =
        usedGpu && script.gpuFailureStage === 'generation'
          ? 'gpu'
          : script.generationFailure;
      if (failureKind) {
        throw new EngineError(failureKind, 'Failed to decode');
      }
      return report;
    },

    cancel() {
      engine.calls.push('cancel');
      isCancelled = true;
    },

    async unload() {
      engine.calls.push('unload');
      isCancelled = true;
      await pendingWork;
      model = null;
    },

    async sample() {
      const sample = await device.sampleResources();
      const modelMB = model ? getScript(model.path).memoryMB : 0;
      return {
        ...sample,
        residentBytes: sample.residentBytes + modelMB * BYTES_PER_MEMORY_MB,
      };
    },
  };
  return engine;
}
