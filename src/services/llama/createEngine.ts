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
import { readEngineInfo } from './engineInfo';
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
  sampleResources(): Promise<ResourceSample>;
}

export function createEngine(
  library: LlamaLibrary,
  nativeLog: NativeLog,
  { osName, sampleResources }: EngineDependencies,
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

  function loadModel(
    path: string,
    settings: LoadSettings,
  ): Promise<LoadReport> {
    if (model !== null) {
      throw new EngineError('unknown', 'Another model is still loaded.');
    }
    return nativeLog.capture(async getLogText => {
      const context = await library
        .initLlama(buildContextParams(path, settings, osName))
        .catch(error => {
          throw classifyLoadError(error, getLogText(), settings.gpuLayers > 0);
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
    getInfo: () => readEngineInfo(library),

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
