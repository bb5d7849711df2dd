import { getStatuses, installFakeTimers, setUpRun } from './runHarness';

installFakeTimers();

describe('Cancel at token 3', () => {
  async function cancelSecondTarget() {
    const harness = await setUpRun({
      targets: [{}, { script: { lateTokenCount: 10 } }, {}],
    });
    await harness.startRun();
    await harness.advanceToToken(2, 3);
    harness.getState().cancelRun();
    return harness;
  }

  it('stops, waits and releases the model', async () => {
    const { engine, finishRun } = await cancelSecondTarget();
    await finishRun();
    expect(engine.calls.slice(-4)).toEqual([
      'load',
      'generate',
      'cancel',
      'unload',
    ]);
    expect(engine.isLoaded()).toBe(false);
  });

  it('keeps the finished result and skips the rest', async () => {
    const detail = await (await cancelSecondTarget()).finishRun();
    expect(detail.run.status).toBe('cancelled');
    expect(getStatuses(detail)).toEqual(['ok', 'skipped', 'skipped']);
  });

  it('ignores late tokens', async () => {
    const { getState, finishRun } = await cancelSecondTarget();
    const detail = await finishRun();
    expect(JSON.stringify([detail, getState().live])).not.toContain('LATE');
  });

  it('leaves the free run unused', async () => {
    const { plan, getState, finishRun } = await cancelSecondTarget();
    await finishRun();
    expect(await getState().startRun(plan)).toEqual({ status: 'started' });
  });
});

it('loads nothing after a Cancel before the first measurement', async () => {
  const { engine, getState, startRun, finishRun } = await setUpRun();
  await startRun();
  getState().cancelRun();
  expect(getStatuses(await finishRun())).toEqual(['skipped']);
  expect(engine.loadCalls).toEqual([]);
});

it('completes a run that is cancelled after its last result', async () => {
  const { stores, getState, runPlan } = await setUpRun();
  stores.models.setState({ updateModel: async () => getState().cancelRun() });
  const { run } = await runPlan();
  expect(run).toMatchObject({ status: 'completed', countsTowardFree: true });
});

describe('a load that never settles', () => {
  async function startBlockedLoad() {
    const harness = await setUpRun({
      targets: [{ script: { isLoadBlocked: true } }, {}],
    });
    await harness.startRun();
    await harness.advanceToLoad(1);
    await jest.advanceTimersByTimeAsync(30_250);
    return harness;
  }

  async function cancelBlockedLoad() {
    const harness = await startBlockedLoad();
    harness.getState().cancelRun();
    await jest.advanceTimersByTimeAsync(30_000);
    return harness;
  }

  it('reports the elapsed time', async () => {
    const { getState } = await startBlockedLoad();
    expect(getState().live.loadElapsedMs).toBe(30_250);
  });

  it('is stored as cancelled without waiting for the load', async () => {
    const { services, getState, readStoredRun } = await cancelBlockedLoad();
    expect((await readStoredRun()).run.status).toBe('cancelled');
    expect(getState().progress?.stage).toBe('cancelling');
    expect(services.screenLock.isAwake).toBe(false);
  });

  it('lets no second load start', async () => {
    const { plan, getState, getLoadOrder } = await cancelBlockedLoad();
    expect(await getState().startRun(plan)).toEqual({ status: 'busy' });
    expect(getLoadOrder()).toBe('A');
  });

  it('is released when it finally settles', async () => {
    const { engine, finishRun } = await cancelBlockedLoad();
    engine.releaseLoad();
    await finishRun();
    expect(engine.calls.slice(-2)).toEqual(['load', 'unload']);
  });
});

describe('the background', () => {
  async function leaveDuring(stage: 'load' | 'generation') {
    const harness = await setUpRun({
      targets: [{ script: { loadMs: 700, tokensPerSec: 20 } }],
    });
    await harness.startRun();
    await (stage === 'load'
      ? harness.advanceToLoad(1)
      : harness.advanceToToken(1, 3));
    harness.services.lifecycle.setForeground(false);
    return harness;
  }

  it.each(['load', 'generation'] as const)(
    'discards a measurement left during its %s and repeats it on return',
    async stage => {
      const { services, finishRun, getLoadOrder } = await leaveDuring(stage);
      await jest.advanceTimersByTimeAsync(100);
      services.lifecycle.setForeground(true);
      const { results } = await finishRun();
      expect(getLoadOrder()).toBe('AA');
      expect(results).toMatchObject([
        { status: 'ok', loadMs: 700, outputTokens: 16 },
      ]);
    },
  );

  it('pauses the run with the model released', async () => {
    const { engine, getState, getLoadOrder } = await leaveDuring('generation');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(getState().progress?.stage).toBe('paused');
    expect(engine.isLoaded()).toBe(false);
    expect(getLoadOrder()).toBe('A');
  });

  it('gives no retry reason until the new attempt starts', async () => {
    const { getState } = await leaveDuring('generation');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(getState().progress?.retryReason).toBeNull();
  });

  it('stores no active measurement, so that a kill is not attributed to the model', async () => {
    const { readStoredRun } = await leaveDuring('load');
    await jest.advanceTimersByTimeAsync(0);
    expect((await readStoredRun()).run.activeMeasurement).toBeNull();
  });
});
