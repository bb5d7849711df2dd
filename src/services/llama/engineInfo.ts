import type { EngineInfo } from '../../types/services/engine';
import type { BackendDevice, LlamaLibrary } from './llamaLibrary';

export const NO_GPU_REASON = 'This device has no GPU that the engine supports.';

export function isUsableGpu({ type, deviceName }: BackendDevice): boolean {
  // Hexagon reports itself as a GPU, and is used only when a load names it.
  return (type === 'gpu' || type === 'igpu') && !deviceName.startsWith('HTP');
}

export function buildEngineInfo(
  { number, commit }: LlamaLibrary['BuildInfo'],
  hasGpu: boolean,
): EngineInfo {
  return {
    version: `llama.cpp b${number} (${commit})`,
    gpuUnavailableReason: hasGpu ? null : NO_GPU_REASON,
  };
}
