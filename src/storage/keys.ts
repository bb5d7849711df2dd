export const FORMAT_VERSION_KEY = 'formatVersion';
export const PENDING_DELETION_KEY = 'pendingDeletion';
export const ENTITLEMENT_KEY = 'entitlement';
export const PREFERENCES_KEY = 'preferences';
export const RUN_OVERVIEW_KEY = 'runOverview';

export const RUN_PREFIX = 'run:';
export const RESULT_PREFIX = 'result:';
export const RUN_INDEX_PREFIX = 'runIndex:';

export interface CollectionKeys {
  /** Holds the item ids in insertion order. */
  indexKey: string;
  itemPrefix: string;
}

export const MODEL_KEYS: CollectionKeys = {
  indexKey: 'modelIndex',
  itemPrefix: 'model:',
};
export const PLAN_KEYS: CollectionKeys = {
  indexKey: 'planIndex',
  itemPrefix: 'plan:',
};

export function getRunKey(runId: string): string {
  return RUN_PREFIX + runId;
}

export function getResultKey(
  runId: string,
  rowIndex: number,
  repeatIndex: number,
): string {
  return `${RESULT_PREFIX}${runId}:${rowIndex}:${repeatIndex}`;
}

/** Returns every key that a result of the run can have, by row and then by repeat. */
export function listResultKeys(
  runId: string,
  rowCount: number,
  repeatCount: number,
): string[] {
  return Array.from({ length: rowCount * repeatCount }, (_, index) =>
    getResultKey(runId, Math.floor(index / repeatCount), index % repeatCount),
  );
}

/** A null `planId` selects the index of all runs. */
export function getSegmentKey(
  planId: string | null,
  segmentNumber: number,
): string {
  return `${RUN_INDEX_PREFIX}${planId ?? 'all'}:${segmentNumber}`;
}
