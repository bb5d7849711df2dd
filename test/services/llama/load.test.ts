import {
  createScriptedLlama,
  type LlamaScript,
} from '../../fakes/scriptedLlama';

const GPU_LOG = [
  'load_tensors: offloaded 17/17 layers to GPU',
  'load_tensors:   CPU_Mapped model buffer size =   200.00 MiB',
  'load_tensors:  MTL0_Mapped model buffer size =   700.25 MiB',
  'llama_context:        CPU  output buffer size =     0.49 MiB',
  'llama_kv_cache:       MTL0 KV buffer size =    64.00 MiB',
  'sched_reserve:       MTL0 compute buffer size =   250.50 MiB',
];

function loadModel(script: LlamaScript, gpuLayers = 99) {
  return createScriptedLlama(script).engine.load(
    '/model.gguf',
    2000,
    gpuLayers,
  );
}

describe('load parameters', () => {
  it('passes every load setting', async () => {
    const { engine, library } = createScriptedLlama();
    await engine.load('/model.gguf', 4096, 20, {
      threadCount: 3,
      kvCacheType: 'q8_0',
      flashAttention: 'on',
    });
    expect(library.initLlama.mock.calls[0]?.[0]).toMatchObject({
      model: '/model.gguf',
      n_ctx: 4096,
      n_gpu_layers: 20,
      n_threads: 3,
      cache_type_k: 'q8_0',
      cache_type_v: 'q8_0',
      flash_attn_type: 'on',
      ctx_shift: false,
    });
  });

  it('leaves the thread count and devices to the engine by default', async () => {
    const { engine, library } = createScriptedLlama();
    await engine.load('/model.gguf', 2048, 99);
    const params = library.initLlama.mock.calls[0]?.[0];
    expect(params).not.toHaveProperty('n_threads');
    expect(params).not.toHaveProperty('devices');
  });

  it('detaches the GPU when the layer count is 0', async () => {
    const { engine, library } = createScriptedLlama();
    await engine.load('/model.gguf', 2048, 0);
    expect(library.initLlama).toHaveBeenCalledWith(
      expect.objectContaining({ devices: ['CPU'], n_gpu_layers: 0 }),
    );
  });

  it.each([
    ['android', false],
    ['ios', true],
  ])('on %s sets use_mmap to %s', async (osName, expectedValue) => {
    const { engine, library } = createScriptedLlama({ osName });
    await engine.load('/model.gguf', 2048, 99);
    expect(library.initLlama.mock.calls[0]?.[0].use_mmap).toBe(expectedValue);
  });
});

describe('load report', () => {
  it('reports the GPU with the layers that were offloaded', async () => {
    expect(
      await loadModel({ isGpuAttached: true, loadLog: GPU_LOG }),
    ).toMatchObject({
      usedGpu: true,
      cpuReason: null,
      effectiveSettings: { gpuLayers: 17 },
    });
  });

  it('sums the GPU buffers, counting a repeated compute reservation once', async () => {
    const loadLog = [...GPU_LOG, ...GPU_LOG.slice(-1)];
    const report = await loadModel({ isGpuAttached: true, loadLog });
    expect(report.gpuBufferMB).toBe(1015);
  });

  it('reports the CPU when an attached GPU received no layers', async () => {
    const loadLog = ['load_tensors: offloaded 0/17 layers to GPU'];
    expect(await loadModel({ isGpuAttached: true, loadLog })).toMatchObject({
      usedGpu: false,
      cpuReason: expect.stringContaining('none of the model’s layers'),
      gpuBufferMB: null,
    });
  });

  it('reports the CPU when no GPU is attached, whatever the log says', async () => {
    expect(await loadModel({ loadLog: GPU_LOG })).toMatchObject({
      usedGpu: false,
      cpuReason: expect.stringContaining('no GPU'),
      effectiveSettings: { gpuLayers: 0 },
    });
  });

  it('names the setting when the CPU was requested', async () => {
    expect((await loadModel({}, 0)).cpuReason).toContain('turned off');
  });

  it('reports the context length and thread count that the engine chose', async () => {
    const loadLog = [
      'print_info: n_ctx_train = 131072',
      'llama_context: n_ctx         = 2048',
    ];
    expect((await loadModel({ loadLog })).effectiveSettings).toMatchObject({
      contextLength: 2048,
      threadCount: 4,
    });
  });

  it.each([
    ['resolve_fused_ops: Flash Attention enabled', 'on'],
    ['llama_init_from_model: enabling flash_attn since it is required', 'on'],
    [
      'resolve_fused_ops: Flash Attention not supported, set to disabled',
      'off',
    ],
  ])('resolves flash attention from "%s"', async (line, expectedMode) => {
    const { effectiveSettings } = await loadModel({ loadLog: [line] });
    expect(effectiveSettings.flashAttention).toBe(expectedMode);
  });
});

describe('failed load', () => {
  it.each([
    ['oom', 'alloc_tensor_range: failed to allocate CPU buffer of size 9'],
    [
      'oom',
      'llama_model_load: error loading model: unable to allocate CPU buffer',
    ],
    [
      'oom',
      'llama_model_load: error loading model: mmap failed: Cannot allocate memory',
    ],
    ['gpu', 'alloc_tensor_range: failed to allocate OpenCL buffer of size 9'],
    ['gpu', 'llama_init_from_model: failed to initialize MTL0 backend'],
    ['invalidFile', "llama_model_load: unknown model architecture: 'x'"],
    [
      'invalidFile',
      "llama_model_load: tensor 'a' data is not within the file bounds",
    ],
    ['invalidFile', 'llama_model_load: CLIP cannot be used as main model'],
    [
      'unknown',
      'llama_init_from_model: quantized V cache requires flash_attn to be enabled',
    ],
  ])('rejects with kind %s and the cause for "%s"', async (kind, line) => {
    const loadLog = [
      'print_info: arch = llama',
      line,
      'common: failed to load model',
    ];
    await expect(
      loadModel({ isLoadFailing: true, loadLog }),
    ).rejects.toMatchObject({
      kind,
      message: line.slice(line.indexOf(' ') + 1),
    });
  });

  it('does not blame the GPU in a CPU load', async () => {
    const loadLog = ['ggml_metal_library_init: error compiling source'];
    await expect(
      loadModel({ isLoadFailing: true, loadLog }, 0),
    ).rejects.toMatchObject({ kind: 'unknown' });
  });

  it('ignores error text inside the file’s metadata', async () => {
    const loadLog = [
      'llama_model_loader: - kv 2: general.name str = failed to allocate',
    ];
    await expect(
      loadModel({ isLoadFailing: true, loadLog }),
    ).rejects.toMatchObject({
      kind: 'unknown',
      message: 'Failed to load model',
    });
  });

  it('removes its log listener', async () => {
    const { engine, logListeners } = createScriptedLlama({
      isLoadFailing: true,
    });
    await expect(engine.load('/model.gguf', 2048, 99)).rejects.toThrow();
    expect(logListeners.size).toBe(0);
  });
});

describe('one model at a time', () => {
  it('refuses a load while another model is loaded', async () => {
    const { engine, library } = createScriptedLlama();
    await engine.load('/first.gguf', 2048, 99);
    await expect(engine.load('/second.gguf', 2048, 99)).rejects.toThrow(
      'still loaded',
    );
    expect(library.initLlama).toHaveBeenCalledTimes(1);
  });

  it('releases a model whose load was pending at unload', async () => {
    const { engine, context } = createScriptedLlama();
    await Promise.all([engine.load('/model.gguf', 2048, 99), engine.unload()]);
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('releases once when unloaded twice', async () => {
    const { engine, context } = createScriptedLlama();
    await engine.load('/model.gguf', 2048, 99);
    await Promise.all([engine.unload(), engine.unload()]);
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('loads again after a failed release', async () => {
    const { engine, context } = createScriptedLlama();
    context.release.mockRejectedValueOnce(new Error('release failed'));
    await engine.load('/first.gguf', 2048, 99);
    await expect(engine.unload()).rejects.toThrow('release failed');
    await expect(engine.load('/second.gguf', 2048, 99)).resolves.toBeDefined();
  });
});
