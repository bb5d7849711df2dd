import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { EMPTY_LIVE_FIGURES } from '../../benchmark/runner/runProgress';
import type { StoreContext } from '../storeContext';
import { executeRun } from './executeRun';
import type { RunControls } from './executeRun';
import { prepareRun } from './prepareRun';
import { recoverInterruptedRun } from './recoverInterruptedRun';
import type { PeerStores } from './runDependencies';
import type { RunState } from './runState';

export function createRunStore(
  context: StoreContext,
  stores: PeerStores,
): StoreApi<RunState> {
  const { runs } = context.repositories;
  let isStarting = false;
  let controls: RunControls | null = null;

  return createStore<RunState>((set, get, store) => {
    const dependencies = { ...context, stores, store };
    return {
      activeRun: null,
      progress: null,
      live: EMPTY_LIVE_FIGURES,
      interruptedRun: null,
      unsavedRun: null,

      recoverInterruptedRun: () => recoverInterruptedRun(dependencies),
      dismissInterruptedRun: () => set({ interruptedRun: null }),
      cancelRun: () => controls?.cancelRun(),
      skipCooldown: () => controls?.skipCooldown(),

      async startRun(plan, { ignoreWarning = false } = {}) {
        if (isStarting || get().activeRun) {
          return { status: 'busy' };
        }
        isStarting = true;
        try {
          const outcome = await prepareRun(dependencies, plan, ignoreWarning);
          if (outcome.status !== 'prepared') {
            return outcome;
          }
          // The new run would replace the only copy of an unsaved one.
          await get().retrySave();
          await runs.saveRun(outcome.run);
          controls = executeRun(dependencies, outcome);
          return { status: 'started' };
        } finally {
          isStarting = false;
        }
      },

      async retrySave() {
        const { unsavedRun } = get();
        if (unsavedRun) {
          await runs.saveRun(unsavedRun.run, unsavedRun.results);
          await stores.history.getState().refreshOverview();
          set({ unsavedRun: null });
        }
      },
    };
  });
}
