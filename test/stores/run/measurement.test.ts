import { BYTES_PER_MEMORY_MB } from '../../../src/constants/units';
import { DEFAULT_LOAD_SETTINGS } from '../../../src/types/loadSettings';
import { TEST_DEVICE } from '../../fakes/fakeDevice';
import { sleep } from '../../support/sleep';
import { installFakeTimers, setUpRun } from './runHarness';

installFakeTimers();

const PHONE_SCRIPT = { loadMs: 820, promptMs: 164, tokensPerSec: 20 };

describe('figures', () => {
  it('applies the formulas', async () => {
    const { runPlan } = await setUpRun({ targets: [{ script: PHONE_SCRIPT }] });
    const { results } = await runPlan();
    expect(results[0]).toMatchObject({
      status: 'ok',
      loadMs: 820,
      firstTokenMs: 164,
      generationMs: 750,
      outputTokens: 16,
      tokensPerSec: 16 / 0.75,
      decodeTokensPerSec: 20,
      engineDecodeTokensPerSec: 20,
      isTimingCorrected: false,
    });
  });

  it('stores no speed for a single token', async () => {
    const { runPlan } = await setUpRun({
      targets: [{ script: { endOfTextTokenCount: 1 } }],
    });
    const { results } = await runPlan();
    expect(results[0]).toMatchObject({
      status: 'ok',
      outputTokens: 1,
      tokensPerSec: null,
      decodeTokensPerSec: null,
    });
  });

  it('stores no times for an empty output', async () => {
    const { runPlan } = await setUpRun({
      targets: [{ script: { endOfTextTokenCount: 0 } }],
    });
    const { results } = await runPlan();
    expect(results[0]).toMatchObject({
      status: 'ok',
      outputTokens: 0,
      firstTokenMs: null,
      generationMs: null,
    });
  });

  it('keeps an output that ends early, with its stop reason', async () => {
    const { runPlan } = await setUpRun({
      targets: [{ script: { endOfTextTokenCount: 9 } }],
    });
    const { results } = await runPlan();
    expect(results[0]).toMatchObject({
      status: 'ok',
      outputTokens: 9,
      stopReason: 'endOfText',
    });
  });

  it('excludes slow storage from every interval', async () => {
    const { services, startRun, finishRun } = await setUpRun({
      targets: [{ script: PHONE_SCRIPT }],
    });
    await startRun();
    const { setMany } = services.storage;
    services.storage.setMany = async entries => {
      await sleep(400);
      await setMany(entries);
    };
    await jest.advanceTimersByTimeAsync(60_000);
    const { results } = await finishRun();
    expect(results[0]).toMatchObject({
      loadMs: 820,
      firstTokenMs: 164,
      generationMs: 750,
    });
  });
});

describe('sampling', () => {
  it('samples every 250 ms, and at the start and the end of each stage', async () => {
    const { engine, runPlan } = await setUpRun({
      targets: [{ script: PHONE_SCRIPT }],
    });
    const { sample } = engine;
    const timesMs: number[] = [];
    engine.sample = () => {
      timesMs.push(performance.now());
      return sample();
    };
    await runPlan();
    expect(timesMs.map(timeMs => timeMs - (timesMs[0] ?? 0))).toEqual([
      0, 250, 500, 750, 820, 1000, 1250, 1500, 1750, 1784,
    ]);
  });

  it('stores a transient peak and the baseline', async () => {
    const harness = await setUpRun({ targets: [{ script: PHONE_SCRIPT }] });
    await harness.startRun();
    await harness.advanceToLoad(1);
    harness.services.device.residentBytes = 400 * BYTES_PER_MEMORY_MB;
    await jest.advanceTimersByTimeAsync(300);
    harness.services.device.residentBytes = 100 * BYTES_PER_MEMORY_MB;
    const { results } = await harness.finishRun();
    expect(results[0]).toMatchObject({
      peakMemoryMB: 900,
      memoryDetail: { baselineMB: 100, gpuBufferMB: 500 },
    });
  });

  it('takes the largest counter as the peak', async () => {
    const { services, runPlan } = await setUpRun();
    services.device.sampleResources = async () => ({
      residentBytes: 0,
      footprintBytes: 300 * BYTES_PER_MEMORY_MB,
      metalBytes: 700 * BYTES_PER_MEMORY_MB,
      thermalState: 'nominal',
    });
    const { results } = await runPlan();
    expect(results[0]).toMatchObject({
      peakMemoryMB: 700,
      memoryDetail: {
        peakResidentMB: 500,
        peakFootprintMB: 300,
        peakMetalMB: 700,
      },
    });
  });

  it('stores the thermal state at the start and the end', async () => {
    const harness = await setUpRun();
    await harness.startRun();
    await harness.advanceToToken(1, 3);
    harness.services.device.thermalState = 'fair';
    const { results } = await harness.finishRun();
    expect(results[0]).toMatchObject({
      thermalStart: 'nominal',
      thermalEnd: 'fair',
    });
  });

  it('records the measured peak on the model', async () => {
    const { runPlan, getModel } = await setUpRun();
    await runPlan();
    expect(getModel(0)?.measuredPeak).toEqual({
      peakMemoryMB: 600,
      loadSettings: DEFAULT_LOAD_SETTINGS,
    });
  });

  it("keeps the peak of the model's own settings through a sweep", async () => {
    const { runPlan, getModel } = await setUpRun({
      plan: { sweep: { parameter: 'contextLength', values: [2048, 4096] } },
    });
    await runPlan();
    expect(getModel(0)?.measuredPeak?.loadSettings.contextLength).toBe(2048);
  });
});

describe('order', () => {
  it('rotates the targets in each round', async () => {
    const { runPlan, getLoadOrder } = await setUpRun({
      targets: [{}, {}, {}],
      plan: { repeats: 3 },
    });
    await runPlan();
    expect(getLoadOrder()).toBe('ABCBCACAB');
  });

  it('measures a Tight target last in the first round', async () => {
    const { runPlan, getLoadOrder } = await setUpRun({
      targets: [{ model: { sizeBytes: 6e9 } }, {}, {}],
    });
    await runPlan();
    expect(getLoadOrder()).toBe('BCA');
  });

  it('loads, generates and unloads for every repeat', async () => {
    const { getCallsFromFirstLoad, runPlan } = await setUpRun({
      plan: { repeats: 2 },
    });
    await runPlan();
    expect(getCallsFromFirstLoad().join(' ')).toBe(
      'load generate unload load generate unload',
    );
  });

  it('stores each result before the next load', async () => {
    const harness = await setUpRun({ targets: [{}, {}] });
    await harness.startRun();
    await harness.advanceToLoad(2);
    const { run, results } = await harness.readStoredRun();
    expect(results).toMatchObject([{ rowIndex: 0, status: 'ok' }]);
    expect(run.activeMeasurement).toEqual({
      rowIndex: 1,
      repeatIndex: 0,
      stage: 'loading',
    });
  });
});

describe('settings and snapshots', () => {
  it("passes the plan's generation settings to the engine", async () => {
    const options = {
      systemPrompt: 'Be brief.',
      maxTokens: 20,
      temperature: 0.7,
      seed: 9,
      enableThinking: true,
    };
    const { engine, plan, runPlan } = await setUpRun({ plan: options });
    await runPlan();
    expect(engine.generateCalls).toEqual([{ prompt: plan.prompt, options }]);
  });

  it('loads each row of a sweep with its value', async () => {
    const { engine, runPlan } = await setUpRun({
      plan: { sweep: { parameter: 'threadCount', values: [2, 6] } },
    });
    await runPlan();
    expect(engine.loadCalls.map(call => call.options.threadCount)).toEqual([
      2, 6,
    ]);
  });

  it('snapshots the plan, the targets and the environment', async () => {
    const { models, plan, runPlan } = await setUpRun();
    const { run } = await runPlan();
    expect(run).toMatchObject({
      planNameSnapshot: plan.name,
      promptSnapshot: plan.prompt,
      planSettings: { maxTokens: 16, seed: 42 },
      rows: [
        { targetName: 'A', sha256: models[0]?.sha256, quantization: 'Q4_0' },
      ],
      environment: {
        device: TEST_DEVICE,
        appVersion: '1.0.0',
        engineVersion: 'fake b1',
        engineSystemInfo: 'CPU : NEON = 1',
      },
    });
  });

  it('stores the power state at the start and the end', async () => {
    const { services, startRun, finishRun } = await setUpRun();
    await startRun();
    services.device.powerState = {
      batteryLevel: 0.7,
      isCharging: true,
      isLowPowerMode: false,
    };
    const { run } = await finishRun();
    expect(run.environment).toMatchObject({
      powerStart: { batteryLevel: 0.8, isCharging: false },
      powerEnd: { batteryLevel: 0.7, isCharging: true },
    });
  });
});
