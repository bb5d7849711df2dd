import type { RunRepository } from '../../types/repositories';
import { targetResultSchema } from '../../types/result';
import { benchmarkRunSchema } from '../../types/run';
import type { Database } from '../database';
import { withIndexRepair } from '../indexRepair';
import { getRunKey, listResultKeys } from '../keys';
import { readRunPage } from './readRunPage';
import { rebuildRunIndex } from './rebuildRunIndex';
import { removeRuns } from './removeRuns';
import { readOverview } from './runOverview';
import { writeRun } from './writeRun';

export function createRunRepository(database: Database): RunRepository {
  const { runRead, runWrite } = withIndexRepair(database, rebuildRunIndex);
  return {
    saveRun: (run, results = []) =>
      runWrite(records => writeRun(records, run, results)),

    getRun: runId =>
      runRead(async records => {
        const key = getRunKey(runId);
        return (await records.readRecord(key, benchmarkRunSchema)).value;
      }),

    getResults: run =>
      runRead(records =>
        records.readValidRecords(
          listResultKeys(run.id, run.rows.length, run.planSettings.repeats),
          targetResultSchema,
        ),
      ),

    getOverview: () => runRead(readOverview),

    listRuns: query =>
      runRead(async records =>
        readRunPage(records, await readOverview(records), query),
      ),

    deleteRuns: runIds =>
      runWrite(records =>
        removeRuns(records, entry => runIds.includes(entry.runId)),
      ),

    deletePlanRuns: planId =>
      runWrite(records =>
        removeRuns(records, entry => entry.planId === planId),
      ),
  };
}
