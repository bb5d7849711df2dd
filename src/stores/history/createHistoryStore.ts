import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getExportsDirectory } from '../../benchmark/export/exportPaths';
import { writeExportFile } from '../../benchmark/export/writeExportFile';
import { EMPTY_OVERVIEW } from '../../storage/runs/runOverview';
import type { BenchmarkRun } from '../../types/run';
import type { StoreContext } from '../storeContext';
import type { HistoryState } from './historyState';

/** `onRunsDeleted` lets a store that holds a copy of a deleted run discard it. */
export function createHistoryStore(
  { services, repositories: { runs }, tracker, wakeLock }: StoreContext,
  onRunsDeleted: (isDeleted: (run: BenchmarkRun) => boolean) => void = () => {},
): StoreApi<HistoryState> {
  // Serialized so that an earlier refresh cannot finish last and leave stale state.
  const refreshMutex = new Mutex();
  // Serialized because each export removes the previous export's file.
  const exportMutex = new Mutex();
  // A deletion waits for the file being written, which would otherwise lose results silently.
  const exportFileMutex = new Mutex();

  const getOptionalRun = async (runId: string | null) =>
    runId === null ? null : runs.getRun(runId);

  return createStore<HistoryState>((set, get) => ({
    overview: EMPTY_OVERVIEW,
    latestRun: null,
    latestCompletedRun: null,

    refreshOverview: () =>
      refreshMutex.runExclusive(async () => {
        const overview = await runs.getOverview();
        const latestRun = await getOptionalRun(overview.latestRunId);
        const latestCompletedRun =
          overview.latestCompletedRunId === overview.latestRunId
            ? latestRun
            : await getOptionalRun(overview.latestCompletedRunId);
        set({ overview, latestRun, latestCompletedRun });
      }),

    getRun: runId => runs.getRun(runId),

    getResults: run => runs.getResults(run),

    listRuns: query => runs.listRuns(query),

    // A deletion that rejects may have committed, so the overview is reloaded either way.
    deleteRuns: runIds =>
      exportFileMutex
        .runExclusive(() => runs.deleteRuns(runIds))
        .then(() => onRunsDeleted(run => runIds.includes(run.id)))
        .finally(get().refreshOverview),

    deletePlanRuns: planId =>
      exportFileMutex
        .runExclusive(() => runs.deletePlanRuns(planId))
        .then(() => onRunsDeleted(run => run.planId === planId))
        .finally(get().refreshOverview),

    deleteExports: () =>
      exportFileMutex.runExclusive(() =>
        services.files.deletePath(getExportsDirectory(services.files)),
      ),

    exportRuns: (selection, format) =>
      exportMutex.runExclusive(async () => {
        const { path, mimeType, runCount } = await exportFileMutex.runExclusive(
          () =>
            wakeLock.holdDuring(() =>
              writeExportFile(
                { files: services.files, runs },
                selection,
                format,
              ),
            ),
        );
        const outcome = await services.shareSheet.shareFile(path, mimeType);
        if (outcome === 'shared') {
          tracker.track('export_shared', { format, runCount });
        }
      }),
  }));
}
