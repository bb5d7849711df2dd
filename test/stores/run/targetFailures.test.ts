import { getModelPath } from '../../../src/models/modelPaths';
import { DEFAULT_LOAD_SETTINGS } from '../../../src/types/loadSettings';
import { getStatuses, installFakeTimers, setUpRun } from './runHarness';

installFakeTimers();

describe('a failed load', () => {
  const setup = {
    targets: [{ script: { loadFailure: 'oom' as const } }, {}],
    plan: { repeats: 2 },
  };

  it('leaves the run to complete', async () => {
    const detail = await (await setUpRun(setup)).runPlan();
    expect(detail.run.status).toBe('completed');
    expect(getStatuses(detail)).toEqual(['failed', 'failed', 'ok', 'ok']);
  });

  it('is not tried again, and its other repeats get the same error', async () => {
    const { runPlan, getLoadOrder } = await setUpRun(setup);
    const { results } = await runPlan();
    expect(getLoadOrder()).toBe('ABB');
    expect(results[1]?.error).toBe(results[0]?.error);
  });

  it('states the needed and the free memory, and the next step', async () => {
    const { results } = await (await setUpRun(setup)).runPlan();
    expect(results[0]?.error).toMatch(
      /^Not enough memory: it needs about \d+ MB and 4\.6 GB was free\. Try a smaller/,
    );
  });

  it('affects only its own value of a sweep', async () => {
    const { engine, runPlan } = await setUpRun({
      plan: { sweep: { parameter: 'contextLength', values: [1_048_576, 512] } },
    });
    expect(getStatuses(await runPlan())).toEqual(['failed', 'ok']);
    expect(engine.loadCalls).toMatchObject([{ contextLength: 512 }]);
  });
});

describe.each([
  {
    cause: 'a Too large target',
    model: { sizeBytes: 12e9 },
    message: /needs about 1\d GB and this device has 8\.0 GB.*Try anyway/,
  },
  {
    cause: 'a target that was killed for memory',
    model: { memoryKillSettings: [DEFAULT_LOAD_SETTINGS] },
    message: /closed the app the last time.*Try anyway/,
  },
])('$cause', ({ model, message }) => {
  it('fails without a load attempt', async () => {
    const { runPlan, getLoadOrder } = await setUpRun({
      targets: [{ model }, {}],
    });
    const { results } = await runPlan();
    expect(getLoadOrder()).toBe('B');
    expect(results).toMatchObject([
      { failureKind: 'oom', error: expect.stringMatching(message) },
      { status: 'ok' },
    ]);
  });

  it('is loaded with Try anyway', async () => {
    const { runPlan } = await setUpRun({
      targets: [{ model: { ...model, ignoreMemoryLimit: true } }],
    });
    expect(getStatuses(await runPlan())).toEqual(['ok']);
  });
});

describe('a memory kill on record', () => {
  const memoryKillSettings = [DEFAULT_LOAD_SETTINGS];

  it('does not block other settings', async () => {
    const { runPlan } = await setUpRun({
      targets: [{ model: { memoryKillSettings, contextLength: 512 } }],
    });
    expect(getStatuses(await runPlan())).toEqual(['ok']);
  });

  it('is removed once the same settings succeed', async () => {
    const { runPlan, getModel } = await setUpRun({
      targets: [{ model: { memoryKillSettings, ignoreMemoryLimit: true } }],
    });
    await runPlan();
    expect(getModel(0)?.memoryKillSettings).toEqual([]);
  });
});

describe('the GPU', () => {
  it.each(['load', 'generation'] as const)(
    'falls back to the CPU once after failing in the %s',
    async gpuFailureStage => {
      const { engine, runPlan } = await setUpRun({
        targets: [{ script: { gpuFailureStage, loadMs: 700 } }],
      });
      const { results } = await runPlan();
      expect(engine.loadCalls.map(call => call.gpuLayers)).toEqual([99, 0]);
      expect(results[0]).toMatchObject({
        status: 'ok',
        loadMs: 700,
        usedGpu: false,
        cpuReason: expect.stringContaining('GPU failed'),
        requestedSettings: { gpuLayers: 99 },
        effectiveSettings: { gpuLayers: 0 },
      });
    },
  );

  it('gets no second retry when the CPU fails too', async () => {
    const { runPlan, getLoadOrder } = await setUpRun({
      targets: [{ script: { loadFailure: 'gpu' } }],
    });
    expect(getStatuses(await runPlan())).toEqual(['failed']);
    expect(getLoadOrder()).toBe('AA');
  });

  it('is not reported when the engine silently used the CPU', async () => {
    const silentCpuReason = 'This GPU is not supported.';
    const { runPlan } = await setUpRun({
      targets: [{ script: { silentCpuReason } }],
    });
    const { run } = await runPlan();
    expect(run.summaries[0]).toMatchObject({
      backend: 'cpu',
      cpuReason: silentCpuReason,
    });
  });
});

describe("a Ready model's missing file", () => {
  async function setUpMissingFile() {
    const harness = await setUpRun({
      targets: [{ model: { localPath: 'gone.gguf' } }, {}],
    });
    const { files } = harness.services;
    await files.deletePath(getModelPath(files, { localPath: 'gone.gguf' }));
    return harness;
  }

  it('fails that row and lets the rest finish', async () => {
    const { results } = await (await setUpMissingFile()).runPlan();
    expect(results).toMatchObject([
      { failureKind: 'missingFile' },
      { status: 'ok' },
    ]);
  });

  it('marks the model Failed', async () => {
    const { runPlan, getModel } = await setUpMissingFile();
    await runPlan();
    expect(getModel(0)?.state).toBe('failed');
  });
});

it('marks a Ready model Failed when the engine refuses its file', async () => {
  const { runPlan, getModel } = await setUpRun({
    targets: [{ script: { loadFailure: 'invalidFile' } }],
  });
  await runPlan();
  expect(getModel(0)?.state).toBe('failed');
});

it('fails only the row of a model that is deleted before the first load', async () => {
  const { stores, models, startRun, finishRun } = await setUpRun({
    targets: [{}, {}],
  });
  await startRun();
  await stores.models.getState().deleteModel(models[0]?.id ?? '');
  expect(getStatuses(await finishRun())).toEqual(['failed', 'ok']);
});

it('fails a target that is not Ready without loading it', async () => {
  const { runPlan, getLoadOrder } = await setUpRun({
    targets: [{ model: { state: 'failed' } }, {}],
  });
  const { results } = await runPlan();
  expect(getLoadOrder()).toBe('B');
  expect(results[0]?.error).toContain("isn't ready");
});

it('fails a prompt that exceeds the context, with both token counts', async () => {
  const { getCallsFromFirstLoad, runPlan } = await setUpRun({
    targets: [{ script: { promptTokens: 2500 } }],
    plan: { repeats: 2 },
  });
  const { results } = await runPlan();
  expect(getCallsFromFirstLoad()).toEqual(['load', 'unload']);
  expect(results[1]?.error).toContain(
    '2,500 tokens and the context holds 2,048',
  );
});

it('tries the next repeat after a failed generation', async () => {
  const { runPlan, getLoadOrder } = await setUpRun({
    targets: [{ script: { generationFailure: 'timeout' } }],
    plan: { repeats: 2 },
  });
  const { results } = await runPlan();
  expect(getLoadOrder()).toBe('AA');
  expect(results[0]).toMatchObject({
    failureKind: 'timeout',
    failureStage: 'generating',
    tokensPerSec: null,
  });
});
