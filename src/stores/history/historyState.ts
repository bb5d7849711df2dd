import type { ExportFormat } from '../../benchmark/export/exportEncoder';
import type { RunSelection } from '../../benchmark/export/writeExportFile';
import type { RunOverview, RunPage, RunQuery } from '../../types/repositories';
import type { TargetResult } from '../../types/result';
import type { BenchmarkRun } from '../../types/run';

export interface RunDetail {
  run: BenchmarkRun;
  results: TargetResult[];
}

export interface HistoryState {
  overview: RunOverview;
  /** The runs that Home shows. */
  latestRun: BenchmarkRun | null;
  latestCompletedRun: BenchmarkRun | null;
  /** Reloads the fields above; call it after a run is stored. */
  refreshOverview(): Promise<void>;
  getRun(runId: string): Promise<BenchmarkRun | null>;
  getResults(run: BenchmarkRun): Promise<TargetResult[]>;
  listRuns(query: RunQuery): Promise<RunPage>;
  deleteRuns(runIds: string[]): Promise<void>;
  deletePlanRuns(planId: string): Promise<void>;
  /** Waits for an export that is being written, then removes its file. */
  deleteExports(): Promise<void>;
  /** Writes the export file and opens the share sheet. */
  exportRuns(selection: RunSelection, format: ExportFormat): Promise<void>;
}
