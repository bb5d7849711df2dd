import type { Engine, ModelInspector } from '../../types/services/engine';
import { createEngine, type EngineDependencies } from './createEngine';
import { createModelInspector } from './createModelInspector';
import type { LlamaLibrary } from './llamaLibrary';
import { createNativeLog } from './nativeLog';

export function createLlamaServices(
  library: LlamaLibrary,
  dependencies: EngineDependencies,
): { engine: Engine; inspector: ModelInspector } {
  const nativeLog = createNativeLog(library);
  return {
    engine: createEngine(library, nativeLog, dependencies),
    inspector: createModelInspector(library, nativeLog),
  };
}
