import { sleep } from '../../support/sleep';
import { advanceUntil, installFakeTimers, setUpRun } from './runHarness';

installFakeTimers();

describe('before a run', () => {
  it.each(['serious', 'critical'] as const)(
    'warns at the %s state',
    async thermalState => {
      const { services, plan, getState } = await setUpRun();
      services.device.thermalState = thermalState;
      expect(await getState().startRun(plan)).toEqual({
        status: 'warning',
        thermalState,
        isLowPowerMode: false,
      });
      expect(getState().activeRun).toBeNull();
    },
  );

  it('does not warn at the fair state', async () => {
    const { services, plan, getState } = await setUpRun();
    services.device.thermalState = 'fair';
    expect(await getState().startRun(plan)).toEqual({ status: 'started' });
  });

  it('warns in low-power mode', async () => {
    const { services, plan, getState } = await setUpRun();
    services.device.powerState = {
      ...services.device.powerState,
      isLowPowerMode: true,
    };
    expect(await getState().startRun(plan)).toMatchObject({
      status: 'warning',
      isLowPowerMode: true,
    });
  });

  it('declines a plan without targets', async () => {
    const { plan, getState } = await setUpRun({ targets: [] });
    expect(await getState().startRun(plan)).toEqual({ status: 'noTargets' });
  });

  it('starts one run for a double tap', async () => {
    const { plan, getState } = await setUpRun();
    const outcomes = await Promise.all([
      getState().startRun(plan),
      getState().startRun(plan),
    ]);
    expect(outcomes).toEqual([{ status: 'started' }, { status: 'busy' }]);
  });
});

describe('the free run', () => {
  it('is used by the first completed run', async () => {
    const { plan, getState, runPlan } = await setUpRun();
    const { run } = await runPlan();
    expect(run.countsTowardFree).toBe(true);
    expect(await getState().startRun(plan)).toEqual({ status: 'paywall' });
  });

  it("is not used by a premium user's run", async () => {
    const { services, runPlan } = await setUpRun({ isPremium: true });
    const { run } = await runPlan();
    expect(run.countsTowardFree).toBe(false);
    expect(services.secureFlag.flags.size).toBe(0);
  });
});

describe('around a run', () => {
  it('keeps the screen awake until the run ends', async () => {
    const { services, startRun, finishRun } = await setUpRun();
    await startRun();
    expect(services.screenLock.isAwake).toBe(true);
    await finishRun();
    expect(services.screenLock.isAwake).toBe(false);
  });

  it('loads nothing until the import in progress is done', async () => {
    const { engine, stores, getState, startRun, finishRun } = await setUpRun();
    let finishImport = () => {};
    stores.models.setState({
      activityByModelId: { importing: { phase: 'verifying' } },
      suspendTransfers: () => new Promise(resolve => (finishImport = resolve)),
    });
    await startRun();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getState().progress?.stage).toBe('waitingForTransfers');
    expect(engine.calls).toEqual([]);
    finishImport();
    expect((await finishRun()).run.status).toBe('completed');
  });

  it("keeps the engine's start-up out of the first load time", async () => {
    const { engine, runPlan } = await setUpRun({
      targets: [{ script: { loadMs: 300 } }],
    });
    const startUp = sleep(5000);
    const { load, unload } = engine;
    engine.load = (...parameters) => startUp.then(() => load(...parameters));
    engine.unload = () => startUp.then(unload);
    const { results } = await runPlan();
    expect(results[0]?.loadMs).toBe(300);
  });

  it('resumes transfers after the last unload', async () => {
    const { getCallsFromFirstLoad, stores, runPlan } = await setUpRun();
    const callsAtResume: string[] = [];
    stores.models.setState({
      resumeTransfers: () => callsAtResume.push(...getCallsFromFirstLoad()),
    });
    await runPlan();
    expect(callsAtResume).toEqual(['load', 'generate', 'unload']);
  });

  it("refreshes history's overview", async () => {
    const { stores, runPlan } = await setUpRun();
    const { run } = await runPlan();
    expect(stores.history.getState().latestRun).toEqual(run);
  });

  it('tracks run_finished with counts only', async () => {
    const { services, runPlan } = await setUpRun({ targets: [{}, {}] });
    await runPlan();
    await advanceUntil(() => services.analytics.events.length > 0);
    expect(services.analytics.events).toEqual([
      {
        event: 'run_finished',
        props: {
          status: 'completed',
          rowCount: 2,
          repeats: 1,
          installId: expect.any(String),
        },
      },
    ]);
  });
});
