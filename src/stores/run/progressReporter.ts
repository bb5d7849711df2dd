import throttle from 'lodash.throttle';
import type { StoreApi } from 'zustand/vanilla';
import { getRemainingMs } from '../../benchmark/runner/remainingTime';
import type { TimeEstimate } from '../../benchmark/runner/remainingTime';
import { EMPTY_LIVE_FIGURES } from '../../benchmark/runner/runProgress';
import type { LiveFigures } from '../../benchmark/runner/runProgress';
import type { RunRecorder } from '../../benchmark/runner/runRecorder';
import type { ProgressReporter } from '../../benchmark/runner/runSession';
import type { Clock } from '../../types/services/platform';
import type { RunState } from './runState';

/** Passes every second 250 ms sample, so that rendering takes little from the model. */
const LIVE_UPDATE_INTERVAL_MS = 400;

interface Dependencies {
  store: Pick<StoreApi<RunState>, 'getState' | 'setState'>;
  recorder: RunRecorder;
  clock: Clock;
  /** Once it aborts, the stage stays "cancelling" and late output is dropped. */
  signal: AbortSignal;
}

export function createProgressReporter({
  store,
  recorder,
  clock,
  signal,
}: Dependencies): ProgressReporter & { dispose(): void } {
  let timeEstimate: TimeEstimate | null = null;

  const getRunRemainingMs = () =>
    getRemainingMs(timeEstimate, clock.getMonotonicTimeMs());

  // Without a trailing call, no render can fall into the next timed interval.
  const publishFigures = throttle(
    (figures: Partial<LiveFigures>) => {
      if (!signal.aborted) {
        const remainingMs = getRunRemainingMs();
        store.setState(({ live }) => ({
          live: { ...live, ...figures, remainingMs },
        }));
      }
    },
    LIVE_UPDATE_INTERVAL_MS,
    { trailing: false },
  );

  return {
    publishFigures,
    showStage(progress, figures) {
      if (signal.aborted) {
        return;
      }
      publishFigures.cancel();
      const { thermalState } = store.getState().live;
      const remainingMs = getRunRemainingMs();
      const run = recorder.getRun();
      store.setState({
        activeRun: run,
        progress: { ...progress, run },
        live: { ...EMPTY_LIVE_FIGURES, thermalState, remainingMs, ...figures },
      });
    },
    setTimeEstimate(estimate) {
      timeEstimate = estimate;
    },
    dispose: () => publishFigures.cancel(),
  };
}
