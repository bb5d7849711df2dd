import { Mutex } from 'async-mutex';
import {
  DEFAULT_LOAD_SETTINGS,
  type LoadSettings,
} from '../../types/loadSettings';
import type { ResourceSample } from '../../types/services/deviceMonitor';
import {
  EngineError,
  type Engine,
  type LoadReport,
} from '../../types/services/engine';
import { classifyLoadError } from './classifyLoadError';
import { buildEngineInfo, isUsableGpu } from './engineInfo';
import {
  startGeneration,
  toEngineError,
  type Generation,
  type LoadedModel,
} from './generation';
import type { LlamaLibrary } from './llamaLibrary';
import { buildContextParams } from './llamaParams';
import { buildLoadReport } from './loadReport';
import type { NativeLog } from './nativeLog';
import { createPromptFormatter } from './promptFormatter';

export interface EngineDependencies {
  /** `Platform.OS`. */
  osName: string;
  /** iOS only, where llama.rn also lists a GPU that it refuses to use. */
  isMetalSupported?: boolean;
  sampleResources(): Promise<ResourceSample>;
}

export function createEngine(
  library: LlamaLibrary,
  nativeLog: NativeLog,
  { osName, isMetalSupported, sampleResources }: EngineDependencies,
): Engine {
  /** Orders loads and unloads, so that two models are never in memory together. */
  const mutex = new Mutex();
  let model: LoadedModel | null = null;
  let generation: Generation | null = null;

  function getLoadedModel(): LoadedModel {
    if (model === null) {
      throw new EngineError('unknown', 'No model is loaded.');
    }
    return model;
  }

  /**
   * Listing the devices initializes the backends, and `unload` waits for that.
   * Metal then compiles its shaders, for seconds after an install, so a known
   * `isMetalSupported` is returned without waiting.
   */
  async function detectGpu(): Promise<boolean> {
    const devices = mutex.runExclusive(() => library.getBackendDevicesInfo());
    if (isMetalSupported === undefined) {
      return (await devices).some(isUsableGpu);
    }
    // The next load reports the same failure.
    devices.catch(() => {});
    return isMetalSupported;
  }

  function loadModel(
    path: string,
    settings: LoadSettings,
  ): Promise<LoadReport> {
    if (model !== null) {
      throw new EngineError('unknown', 'Another model is still loaded.');
    }
    // llama.rn would leave an unsupported GPU attached, and prompt batches would run on it.
    const gpuLayers = isMetalSupported === false ? 0 : settings.gpuLayers;
    return nativeLog.capture(async getLogText => {
      const context = await library
        .initLlama(buildContextParams(path, { ...settings, gpuLayers }, osName))
        .catch(error => {
          throw classifyLoadError(error, getLogText(), gpuLayers > 0);
        });
      const report = buildLoadReport(context, getLogText(), settings);
      const formatter = createPromptFormatter(context);
      model = { context, formatter, usedGpu: report.usedGpu };
      return report;
    });
  }

  async function releaseModel(): Promise<void> {
    const context = model?.context;
    model = null;
    generation?.cancel();
    await generation?.finished;
    generation = null;
    await context?.release();
  }

  return {
    getInfo: async () => buildEngineInfo(library.BuildInfo, await detectGpu()),

    load: (path, contextLength, gpuLayers, options) =>
      mutex.runExclusive(() =>
        loadModel(path, {
          ...DEFAULT_LOAD_SETTINGS,
          ...options,
          contextLength,
          gpuLayers,
        }),
      ),

    async countPromptTokens(prompt, options) {
      try {
        return await getLoadedModel().formatter.countTokens(prompt, options);
      } catch (error) {
        throw toEngineError(error);
      }
    },

    async generate(prompt, options, onToken) {
      // A second generation would reuse the prompt cache and report a false first-token time.
      if (generation !== null) {
        throw new EngineError('unknown', 'A load serves only one generation.');
      }
      generation = startGeneration(getLoadedModel(), prompt, options, onToken);
      return generation.report;
    },

    cancel: () => generation?.cancel(),

    unload: () => mutex.runExclusive(releaseModel),

    sample: sampleResources,
  };
}
