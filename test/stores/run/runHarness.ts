import type { RunStage } from '../../../src/benchmark/runner/runProgress';
import { launchApp } from '../../../src/stores/launchApp';
import type { RunDetail } from '../../../src/stores/history/historyState';
import { seedTargets } from '../../support/seedTargets';
import type { RunSetup } from '../../support/seedTargets';

const MAX_TIMER_COUNT = 200_000;

export function installFakeTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Fires fake timers one at a time until `predicate` holds. */
export async function advanceUntil(predicate: () => boolean): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
  for (let timerCount = 0; !predicate(); timerCount += 1) {
    if (timerCount === MAX_TIMER_COUNT || jest.getTimerCount() === 0) {
      throw new Error(`The predicate never held: ${predicate}`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
}

/** Launches the real stores over the fakes of `setup`. */
export async function setUpRun(setup?: RunSetup) {
  const { services, models, plan } = await seedTargets(setup);
  const { engine } = services;
  const { stores } = await launchApp(services);
  const getState = stores.run.getState;

  async function startRun() {
    const outcome = await getState().startRun(plan, { ignoreWarning: true });
    expect(outcome).toEqual({ status: 'started' });
  }

  async function readStoredRun(): Promise<RunDetail> {
    const { getRun, getResults } = stores.history.getState();
    const run = await getRun(getState().progress?.run.id ?? '');
    if (!run) {
      throw new Error('The latest run is not in storage');
    }
    return { run, results: await getResults(run) };
  }

  async function finishRun() {
    await advanceUntil(() => getState().activeRun === null);
    return readStoredRun();
  }

  return {
    services,
    engine,
    stores,
    models,
    plan,
    getState,
    startRun,
    finishRun,
    readStoredRun,
    async runPlan() {
      await startRun();
      return finishRun();
    },
    advanceToStage: (stage: RunStage) =>
      advanceUntil(() => getState().progress?.stage === stage),
    advanceToLoad: (loadCount: number) =>
      advanceUntil(() => engine.loadCalls.length >= loadCount),
    advanceToToken: (generationCount: number, tokenCount: number) =>
      advanceUntil(
        () =>
          engine.generateCalls.length >= generationCount &&
          engine.deliveredTokenCount >= tokenCount,
      ),
    getCallsFromFirstLoad: () =>
      engine.calls.slice(engine.calls.indexOf('load')),
    /** The names of the loaded models in load order, such as "ABBA". */
    getLoadOrder: () =>
      engine.loadCalls
        .map(
          ({ path }) =>
            models.find(model => path.endsWith(model.localPath))?.displayName,
        )
        .join(''),
    getModel: (index: number) => stores.models.getState().models[index],
  };
}

export type RunHarness = Awaited<ReturnType<typeof setUpRun>>;

export function getStatuses({ results }: RunDetail): string[] {
  return results.map(result => result.status);
}
