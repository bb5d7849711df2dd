import { createCooldown } from '../../benchmark/runner/cooldown';
import { TRANSITION_SETTLE_MS } from '../../benchmark/runner/measureTarget';
import { runMeasurements } from '../../benchmark/runner/runMeasurements';
import { EMPTY_LIVE_FIGURES } from '../../benchmark/runner/runProgress';
import { createRunRecorder } from '../../benchmark/runner/runRecorder';
import type { RunEnding } from '../../benchmark/runner/runRecords';
import type { RunSession } from '../../benchmark/runner/runSession';
import { resolveRunTargets } from '../../benchmark/runner/runTarget';
import { getErrorMessage } from '../../utils/errors';
import { waitForAbort, waitForDuration } from '../../utils/waits';
import type { PreparedRun } from './prepareRun';
import { createProgressReporter } from './progressReporter';
import type { RunDependencies } from './runDependencies';
import { updateModelAfterResult } from './updateModels';

export interface RunControls {
  cancelRun(): void;
  skipCooldown(): void;
}

function describeRunError(error: unknown): RunEnding {
  return {
    reason: 'error',
    message: `The run couldn't continue (${getErrorMessage(error)}). Run the plan again.`,
  };
}

/** Waits until nothing else uses the processor, then measures. */
async function measureRun(
  { services, stores }: RunDependencies,
  session: RunSession,
): Promise<RunEnding> {
  const { recorder, reporter, signal } = session;
  const {
    activityByModelId,
    suspendTransfers,
    models: initialModels,
  } = stores.models.getState();
  const isFileBusy = Object.values(activityByModelId).some(
    activity =>
      activity?.phase === 'copying' || activity?.phase === 'verifying',
  );
  reporter.showStage({
    stage: isFileBusy ? 'waitingForTransfers' : 'preparing',
    measurement: null,
    retryReason: null,
  });
  await Promise.race([suspendTransfers(), waitForAbort(signal)]);
  // Waits for the engine's start-up, which would otherwise count as load time.
  await services.engine.unload();
  await waitForDuration(TRANSITION_SETTLE_MS, signal);

  const { rows, environment } = recorder.getRun();
  const { freeRamBytes } = await services.device.getStatus();
  const targets = resolveRunTargets(
    rows,
    // A model that was deleted during the wait fails only its own rows, as a missing file.
    [...stores.models.getState().models, ...initialModels],
    services.files,
    { freeRamBytes, totalRamMB: environment.device.totalRamMB },
  );
  return runMeasurements(session, targets, result =>
    // The next run observes the same facts again, so a failed write loses nothing.
    updateModelAfterResult(stores.models.getState(), result).catch(() => {}),
  );
}

/** Stores the ended run, or exposes it as `unsavedRun`. Never rejects. */
async function finishRun(
  { services, stores, store }: RunDependencies,
  { recorder }: RunSession,
  requestedEnding: RunEnding,
  isFreeRun: boolean,
): Promise<void> {
  // A failed reading must not keep the run from being stored.
  const powerEnd = await services.device.getPowerState().catch(() => null);
  // A cancel that arrives after the last result has nothing left to stop.
  const ending: RunEnding =
    requestedEnding.reason === 'cancelled' && recorder.hasAllResults()
      ? { reason: 'completed' }
      : requestedEnding;
  const countsTowardFree = isFreeRun && ending.reason === 'completed';
  const environment = { ...recorder.getRun().environment, powerEnd };
  recorder.updateRun({ environment, countsTowardFree });
  recorder.endRun(ending);
  const isSaved = await recorder.trySave();
  if (countsTowardFree) {
    await stores.premium.getState().consumeFreeRun();
  }
  const isListed =
    isSaved &&
    (await stores.history
      .getState()
      .refreshOverview()
      .then(
        () => true,
        () => false,
      ));
  const run = recorder.getRun();
  store.setState({
    activeRun: run,
    unsavedRun: isListed ? null : { run, results: recorder.getResults() },
  });
}

async function superviseRun(
  dependencies: RunDependencies,
  session: RunSession,
  isFreeRun: boolean,
): Promise<void> {
  const { services, stores, wakeLock } = dependencies;
  const cancellation = waitForAbort(session.signal).then((): RunEnding => ({
    reason: 'cancelled',
  }));
  let measuredEnding: Promise<RunEnding> | undefined;
  const ending = await wakeLock
    .holdDuring(() => {
      measuredEnding = measureRun(dependencies, session).catch(
        describeRunError,
      );
      // A load cannot be interrupted, so a cancelled run is stored without waiting for it.
      return Promise.race([measuredEnding, cancellation]);
    })
    .catch(describeRunError);
  await finishRun(dependencies, session, ending, isFreeRun);
  if ((await measuredEnding)?.reason === 'error') {
    // The error can be a failed `unload`, which gets one more attempt.
    await services.engine.unload().catch(() => {});
  }
  stores.models.getState().resumeTransfers();
}

/** Starts measuring a stored run. `activeRun` is set until its last model is released. */
export function executeRun(
  dependencies: RunDependencies,
  { run, isFreeRun, thermalState }: PreparedRun,
): RunControls {
  const { services, repositories, tracker, store } = dependencies;
  const { clock } = services;
  const controller = new AbortController();
  const { signal } = controller;
  const recorder = createRunRecorder(run, repositories.runs);
  const reporter = createProgressReporter({ store, recorder, clock, signal });
  const cooldown = createCooldown(services, thermalState, signal);
  const startMs = clock.getMonotonicTimeMs();

  store.setState({
    activeRun: run,
    interruptedRun: null,
    progress: { run, stage: 'preparing', measurement: null, retryReason: null },
    live: { ...EMPTY_LIVE_FIGURES, thermalState },
  });
  const session = { services, recorder, reporter, cooldown, signal, startMs };
  superviseRun(dependencies, session, isFreeRun).finally(() => {
    reporter.dispose();
    store.setState({ activeRun: null });
    tracker.track('run_finished', {
      status: recorder.getRun().status,
      rowCount: run.rows.length,
      repeats: run.planSettings.repeats,
    });
  });

  return {
    skipCooldown: cooldown.skipWait,
    cancelRun() {
      controller.abort();
      store.setState(({ progress }) => ({
        progress: progress && { ...progress, stage: 'cancelling' },
      }));
    },
  };
}
