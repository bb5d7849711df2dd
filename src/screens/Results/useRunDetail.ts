import { useEffect, useState } from 'react';
import { useAppState } from '../../hooks/useAppState';
import { useAppStores } from '../../hooks/useAppStores';
import type { TargetResult } from '../../types/result';
import type { BenchmarkRun } from '../../types/run';
import { getErrorMessage } from '../../utils/errors';

type RunDetailState =
  | { status: 'loading' | 'missing' }
  | { status: 'error'; message: string }
  /** `results` is null while they are being read. */
  | { status: 'loaded'; run: BenchmarkRun; results: TargetResult[] | null };

/** An ended run never changes, so the object that is already on screen can stay. */
function isSameVersion(shown: BenchmarkRun, stored: BenchmarkRun): boolean {
  return shown.id === stored.id && shown.endedAt !== null;
}

/**
 * Reads the run record first: it holds every summary, so the figures show
 * before the outputs and time series, which can be megabytes, are parsed.
 */
export function useRunDetail(runId: string) {
  const { history } = useAppStores();
  const unsavedRun = useAppState('run', runState =>
    runState.unsavedRun?.run.id === runId ? runState.unsavedRun : null,
  );
  const [storedState, setStoredState] = useState<RunDetailState>(() => {
    const { latestRun } = history.getState();
    return latestRun?.id === runId && !unsavedRun
      ? { status: 'loaded', run: latestRun, results: null }
      : { status: 'loading' };
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (unsavedRun) {
      // Remains on screen after a successful retry, until storage has been read.
      setStoredState({ status: 'loaded', ...unsavedRun });
      return undefined;
    }
    let isCurrent = true;
    const update: typeof setStoredState = nextState =>
      isCurrent && setStoredState(nextState);

    function showRun(run: BenchmarkRun, results: TargetResult[] | null) {
      update(previous =>
        previous.status === 'loaded' && isSameVersion(previous.run, run)
          ? { ...previous, results: results ?? previous.results }
          : { status: 'loaded', run, results },
      );
    }

    async function loadRun() {
      const run = await history.getState().getRun(runId);
      if (run) {
        showRun(run, null);
        showRun(run, await history.getState().getResults(run));
      } else {
        update({ status: 'missing' });
      }
    }

    loadRun().catch(error =>
      update({ status: 'error', message: getErrorMessage(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [history, runId, unsavedRun, attemptCount]);

  const isStale =
    storedState.status === 'loaded' && storedState.run.id !== runId;
  const state: RunDetailState = isStale ? { status: 'loading' } : storedState;
  return {
    state,
    isUnsaved: unsavedRun !== null,
    reload() {
      setStoredState({ status: 'loading' });
      setAttemptCount(count => count + 1);
    },
  };
}
