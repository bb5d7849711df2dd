import { failInterruptedRun } from '../../benchmark/runner/recoverRun';
import type { RunDependencies } from './runDependencies';
import { updateModelAfterMemoryKill } from './updateModels';

/** Fails the run that the previous process left running, if there is one. */
export async function recoverInterruptedRun({
  services,
  repositories,
  stores,
  store,
}: RunDependencies): Promise<void> {
  const { runningRunId } = await repositories.runs.getOverview();
  const run = runningRunId && (await repositories.runs.getRun(runningRunId));
  if (!run) {
    return;
  }
  const [finishedResults, exitReason] = await Promise.all([
    repositories.runs.getResults(run),
    services.device.getLastExitReason().catch(() => 'unknown' as const),
  ]);
  const recovered = failInterruptedRun(run, finishedResults, exitReason);
  store.setState({ interruptedRun: recovered.run, unsavedRun: recovered });

  const activeRow =
    run.activeMeasurement && run.rows[run.activeMeasurement.rowIndex];
  try {
    if (activeRow && exitReason === 'lowMemory') {
      await updateModelAfterMemoryKill(stores.models.getState(), activeRow);
    }
    await store.getState().retrySave();
  } catch {
    // The run stays in `unsavedRun`, and the next launch recovers it again.
  }
}
