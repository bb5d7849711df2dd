import { createLlamaServices } from '../../../src/services/llama/createLlamaServices';
import { NO_GPU_REASON } from '../../../src/services/llama/engineInfo';
import type { BackendDevice } from '../../../src/services/llama/llamaLibrary';
import { createScriptedLlama } from '../../fakes/scriptedLlama';

const METAL_DEVICE = { type: 'gpu', deviceName: 'MTL0' };

function createIosEngine(
  isMetalSupported: boolean,
  getBackendDevicesInfo = async (): Promise<BackendDevice[]> => [METAL_DEVICE],
) {
  const { library } = createScriptedLlama();
  const { engine } = createLlamaServices(
    { ...library, getBackendDevicesInfo },
    { osName: 'ios', isMetalSupported, sampleResources: jest.fn() },
  );
  return { engine, library };
}

describe('on Android', () => {
  it.each([
    ['OpenCL', null, { type: 'gpu', deviceName: 'GPUOpenCL' }],
    ['only a CPU', NO_GPU_REASON, { type: 'cpu', deviceName: 'CPU' }],
    ['only Hexagon', NO_GPU_REASON, { type: 'gpu', deviceName: 'HTP0' }],
  ])('with %s, gpuUnavailableReason is %s', async (_name, expected, device) => {
    const { engine } = createScriptedLlama({
      osName: 'android',
      devices: [device],
    });
    expect((await engine.getInfo()).gpuUnavailableReason).toBe(expected);
  });
});

describe('on iOS with an unsupported GPU', () => {
  it('reports no GPU although llama.rn lists one', async () => {
    const { engine } = createIosEngine(false);
    expect((await engine.getInfo()).gpuUnavailableReason).toBe(NO_GPU_REASON);
  });

  it('detaches the GPU from a load that requests it', async () => {
    const { engine, library } = createIosEngine(false);
    await engine.load('/model.gguf', 2048, 99);
    expect(library.initLlama).toHaveBeenCalledWith(
      expect.objectContaining({ devices: ['CPU'], n_gpu_layers: 0 }),
    );
  });

  it('gives the device, not the settings, as the reason for the CPU', async () => {
    const { engine } = createIosEngine(false);
    const { cpuReason } = await engine.load('/model.gguf', 2048, 99);
    expect(cpuReason).toBe(NO_GPU_REASON);
  });
});

describe('on iOS while the backends initialize', () => {
  it('resolves getInfo without waiting', async () => {
    const { engine } = createIosEngine(true, () => new Promise(() => {}));
    expect((await engine.getInfo()).gpuUnavailableReason).toBeNull();
  });

  it('resolves unload only afterwards', async () => {
    const events: string[] = [];
    const { engine } = createIosEngine(true, async () => {
      await new Promise(resolve => setImmediate(resolve));
      events.push('initialized');
      return [METAL_DEVICE];
    });
    await engine.getInfo();
    await engine.unload();
    events.push('unloaded');
    expect(events).toEqual(['initialized', 'unloaded']);
  });
});
