import { useCallback, useEffect, useState } from 'react';
import { useAppState } from '../../hooks/useAppState';
import type { BenchmarkRun } from '../../types/run';
import { getErrorMessage } from '../../utils/errors';

type RunsState =
  | { status: 'loading' }
  | { status: 'error'; message: string }
  | { status: 'loaded'; runs: BenchmarkRun[] };

const LOADING_STATE: RunsState = { status: 'loading' };

/** Loads those of `runIds` that are stored and readable. */
export function useStoredRuns(runIds: string[]) {
  const getRun = useAppState('history', history => history.getRun);
  const [state, setState] = useState<RunsState>(LOADING_STATE);

  const loadRuns = useCallback(async () => {
    setState(LOADING_STATE);
    try {
      const runs = await Promise.all(runIds.map(getRun));
      setState({ status: 'loaded', runs: runs.filter(run => run !== null) });
    } catch (error) {
      setState({ status: 'error', message: getErrorMessage(error) });
    }
  }, [getRun, runIds]);

  useEffect(() => {
    loadRuns();
  }, [loadRuns]);

  return { state, loadRuns };
}
