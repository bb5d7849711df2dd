import type { EngineInfo } from '../../types/services/engine';
import type { BackendDevice, LlamaLibrary } from './llamaLibrary';

export const NO_GPU_REASON = 'This device has no GPU that the engine supports.';

function isUsableGpu({ type, deviceName, metadata }: BackendDevice): boolean {
  return (
    (type === 'gpu' || type === 'igpu') &&
    // Hexagon reports itself as a GPU, and is used only when a load names it.
    !deviceName.startsWith('HTP') &&
    metadata?.supportsMTLGPUFamilyApple7 !== false
  );
}

export async function readEngineInfo(
  library: LlamaLibrary,
): Promise<EngineInfo> {
  const devices = await library.getBackendDevicesInfo();
  const { number, commit } = library.BuildInfo;
  return {
    version: `llama.cpp b${number} (${commit})`,
    gpuUnavailableReason: devices.some(isUsableGpu) ? null : NO_GPU_REASON,
  };
}
