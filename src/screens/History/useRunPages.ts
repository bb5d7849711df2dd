import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppState } from '../../hooks/useAppState';
import type { BenchmarkRun } from '../../types/run';
import { getErrorMessage } from '../../utils/errors';

const PAGE_SIZE = 20;

interface PageState {
  runs: BenchmarkRun[];
  /** Where the next request starts; null before the first page and after the last. */
  cursor: string | null;
  isComplete: boolean;
  errorMessage: string | null;
}

export interface RunPages extends Omit<PageState, 'cursor'> {
  loadNextPage(): void;
  removeRuns(runIds: string[]): void;
}

const INITIAL_STATE: PageState = {
  runs: [],
  cursor: null,
  isComplete: false,
  errorMessage: null,
};

/** An ended run never changes, so keeping its object spares its row a render. */
function reuseEndedRuns(runs: BenchmarkRun[], shownRuns: BenchmarkRun[]) {
  return runs.map(
    run => shownRuns.find(({ id, endedAt }) => id === run.id && endedAt) ?? run,
  );
}

/** Loads the runs of a plan, or of all plans, a page at a time. */
export function useRunPages(planId: string | null): RunPages {
  const listRuns = useAppState('history', history => history.listRuns);
  // Changes when a run starts or ends, for example after "Run again" above this screen.
  const listVersion = useAppState(
    'history',
    ({ overview }) => `${overview.latestRunId} ${overview.runningRunId}`,
  );
  const [state, setState] = useState(INITIAL_STATE);
  const latestRequestRef = useRef<object | null>(null);

  const loadPage = useCallback(
    async (cursor: string | null) => {
      const request = {};
      latestRequestRef.current = request;
      setState(previous => ({ ...previous, errorMessage: null }));
      let update: (previous: PageState) => PageState;
      try {
        const page = await listRuns({ planId, cursor, limit: PAGE_SIZE });
        update = previous => ({
          runs:
            cursor === null
              ? reuseEndedRuns(page.runs, previous.runs)
              : [...previous.runs, ...page.runs],
          cursor: page.nextCursor,
          isComplete: page.nextCursor === null,
          errorMessage: null,
        });
      } catch (error) {
        update = previous => ({
          ...(cursor === null ? INITIAL_STATE : previous),
          errorMessage: getErrorMessage(error),
        });
      }
      if (latestRequestRef.current === request) {
        latestRequestRef.current = null;
        setState(update);
      }
    },
    [listRuns, planId],
  );

  useEffect(() => {
    loadPage(null);
  }, [loadPage, listVersion]);

  // An empty list cannot be scrolled to request the runs that follow.
  useEffect(() => {
    if (state.runs.length === 0 && state.cursor !== null) {
      loadPage(state.cursor);
    }
  }, [loadPage, state.cursor, state.runs.length]);

  const removeRuns = useCallback((runIds: string[]) => {
    setState(previous => ({
      ...previous,
      runs: previous.runs.filter(run => !runIds.includes(run.id)),
    }));
  }, []);

  return {
    ...state,
    removeRuns,
    loadNextPage() {
      if (!state.isComplete && latestRequestRef.current === null) {
        loadPage(state.cursor);
      }
    },
  };
}
