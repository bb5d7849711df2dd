import { targetResultSchema, type TargetResult } from '../../types/result';
import { benchmarkRunSchema, type BenchmarkRun } from '../../types/run';
import { getResultKey, getRunKey, RUN_OVERVIEW_KEY } from '../keys';
import type { RecordStore } from '../recordStore';
import { createIndexEntry, getAppendKeys, readSegment } from './runIndex';
import { addRunToOverview, applyRunStatus, readOverview } from './runOverview';

export async function writeRun(
  records: RecordStore,
  run: BenchmarkRun,
  results: TargetResult[],
): Promise<void> {
  const runKey = getRunKey(run.id);
  // Validating before the write turns an unreadable record into a failed save.
  const batch: Record<string, unknown> = {
    [runKey]: benchmarkRunSchema.parse(run),
  };
  for (const result of results) {
    const { rowIndex, repeatIndex } = result;
    if (
      rowIndex >= run.rows.length ||
      repeatIndex >= run.planSettings.repeats
    ) {
      throw new RangeError(
        `Run ${run.id} has no measurement with rowIndex ${rowIndex} and repeatIndex ${repeatIndex}.`,
      );
    }
    batch[getResultKey(run.id, rowIndex, repeatIndex)] =
      targetResultSchema.parse(result);
  }

  let overview = await readOverview(records);
  if (!(await records.hasKey(runKey))) {
    for (const key of getAppendKeys(overview, run.planId)) {
      batch[key] = [
        ...(await readSegment(records, key)),
        createIndexEntry(run),
      ];
    }
    overview = addRunToOverview(overview, run);
  }
  batch[RUN_OVERVIEW_KEY] = applyRunStatus(overview, run);
  await records.writeRecords(batch);
}
