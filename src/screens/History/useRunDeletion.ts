import { useCallback } from 'react';
import { useDialogs } from '../../components/dialogs';
import { useAppState } from '../../hooks/useAppState';
import type { BenchmarkRun } from '../../types/run';
import { formatDateTime } from '../../utils/formatDate';

function describeDeletion(runs: BenchmarkRun[]) {
  const [run] = runs;
  return run && runs.length === 1
    ? {
        title: 'Delete this run?',
        message: `${run.planNameSnapshot}, ${formatDateTime(run.startedAt)}. Its results can't be recovered.`,
      }
    : {
        title: `Delete ${runs.length} runs?`,
        message: "Their results can't be recovered.",
      };
}

/** Returns a function that deletes runs after a confirmation. */
export function useRunDeletion(onDeleted: (runIds: string[]) => void) {
  const dialogs = useDialogs();
  const deleteRuns = useAppState('history', history => history.deleteRuns);
  return useCallback(
    async (runs: BenchmarkRun[]) => {
      const isConfirmed = await dialogs.confirm({
        ...describeDeletion(runs),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        const runIds = runs.map(run => run.id);
        await dialogs.runAction("Couldn't delete", async () => {
          await deleteRuns(runIds);
          onDeleted(runIds);
        });
      }
    },
    [deleteRuns, dialogs, onDeleted],
  );
}
