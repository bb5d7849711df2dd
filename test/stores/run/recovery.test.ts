import { launchApp } from '../../../src/stores/launchApp';
import { DEFAULT_LOAD_SETTINGS } from '../../../src/types/loadSettings';
import type { ExitReason } from '../../../src/types/services/deviceMonitor';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { installFakeTimers, setUpRun } from './runHarness';
import type { RunHarness } from './runHarness';

installFakeTimers();

/** Captures what would survive if the process were killed now. */
function captureDisk({ services, getState }: RunHarness) {
  return {
    entries: [...services.storage.entries],
    files: services.files,
    okCount:
      getState().progress?.run.summaries.reduce(
        (sum, { okCount }) => sum + okCount,
        0,
      ) ?? 0,
  };
}

async function relaunch(
  { entries, files }: ReturnType<typeof captureDisk>,
  exitReason: ExitReason = 'unknown',
) {
  jest.clearAllTimers();
  const services = {
    ...createFakeServices(),
    files,
    storage: createMemoryStorage(entries),
  };
  services.device.lastExitReason = exitReason;
  const { stores } = await launchApp(services);
  const { latestRun: run, getResults } = stores.history.getState();
  const detail = run && { run, results: await getResults(run) };
  return { services, stores, detail };
}

async function killWhileLoadingSecondTarget(exitReason: ExitReason) {
  const harness = await setUpRun({ targets: [{}, {}, {}] });
  await harness.startRun();
  await harness.advanceToLoad(2);
  return relaunch(captureDisk(harness), exitReason);
}

describe('after the process dies while loading target 2', () => {
  it('keeps result 1, fails result 2 and skips the rest', async () => {
    const { detail } = await killWhileLoadingSecondTarget('crash');
    expect(detail?.run).toMatchObject({
      status: 'failed',
      stopReason: 'processExit',
    });
    expect(detail?.results).toMatchObject([
      { status: 'ok' },
      { status: 'failed', failureKind: 'processExit', failureStage: 'loading' },
      { status: 'skipped' },
    ]);
  });

  it('names the model, the stage and the exit reason', async () => {
    const { stores } = await killWhileLoadingSecondTarget('crash');
    expect(stores.run.getState().interruptedRun?.stopMessage).toContain(
      'The app crashed while loading B.',
    );
  });

  it('remembers the settings of a kill for memory', async () => {
    const { stores } = await killWhileLoadingSecondTarget('lowMemory');
    expect(
      stores.models.getState().models.map(model => model.memoryKillSettings),
    ).toEqual([[], [DEFAULT_LOAD_SETTINGS], []]);
  });

  it('remembers no settings after another exit', async () => {
    const { stores } = await killWhileLoadingSecondTarget('userRequest');
    expect(stores.models.getState().models[1]?.memoryKillSettings).toEqual([]);
  });

  it('reports the run on one launch only', async () => {
    const { services } = await killWhileLoadingSecondTarget('crash');
    const { stores } = await launchApp(services);
    expect(stores.run.getState().interruptedRun).toBeNull();
  });
});

it('names the generating stage after a kill during a generation', async () => {
  const harness = await setUpRun();
  await harness.startRun();
  await harness.advanceToToken(1, 3);
  const { detail } = await relaunch(captureDisk(harness));
  expect(detail?.run.stopMessage).toContain('while generating with A');
});

it('recovers from a kill after each storage write of a run', async () => {
  const harness = await setUpRun({ targets: [{}, {}], plan: { repeats: 2 } });
  const { storage } = harness.services;
  const { setMany } = storage;
  const disks: ReturnType<typeof captureDisk>[] = [];
  storage.setMany = async entries => {
    await setMany(entries);
    disks.push(captureDisk(harness));
  };
  await harness.runPlan();

  const statuses = new Set<string | undefined>();
  for (const disk of disks) {
    const { stores, detail } = await relaunch(disk);
    const okCount = detail?.results.filter(
      ({ status }) => status === 'ok',
    ).length;
    const isCompleted = detail?.run.status === 'completed';
    statuses.add(detail?.run.status);
    expect(detail?.results).toHaveLength(4);
    expect(okCount).toBeGreaterThanOrEqual(disk.okCount);
    expect(okCount === 4).toBe(isCompleted);
    expect(stores.history.getState().overview).toMatchObject({
      runCount: 1,
      runningRunId: null,
    });
    expect(await stores.premium.getState().checkRunAllowance()).toBe(
      isCompleted ? 'denied' : 'free',
    );
  }
  expect([...statuses]).toEqual(['failed', 'completed']);
});
