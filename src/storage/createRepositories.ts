import { entitlementSchema } from '../types/entitlement';
import { modelTargetSchema } from '../types/model';
import { benchmarkPlanSchema } from '../types/plan';
import { DEFAULT_PREFERENCES, preferencesSchema } from '../types/preferences';
import type { Repositories } from '../types/repositories';
import type { KeyValueStorage } from '../types/services/platform';
import { createCollectionRepository } from './collectionRepository';
import { createDatabase } from './database';
import { commitDeletion } from './deletionJournal';
import { estimateRecordBytes } from './estimateRecordBytes';
import { readFormatVersion } from './formatVersion';
import {
  ENTITLEMENT_KEY,
  MODEL_KEYS,
  PLAN_KEYS,
  PREFERENCES_KEY,
  RUN_OVERVIEW_KEY,
} from './keys';
import { createRecordStore, type RecordStore } from './recordStore';
import { EMPTY_OVERVIEW } from './runs/runOverview';
import { createRunRepository } from './runs/runRepository';
import { createValueRepository } from './valueRepository';

/** An unreadable record may have held an opt-out. */
const CORRUPT_PREFERENCES = { ...DEFAULT_PREFERENCES, analyticsOptOut: true };

async function deleteAllRecords(records: RecordStore): Promise<void> {
  const stored = await records.readRecord(PREFERENCES_KEY, preferencesSchema);
  const preferences =
    stored.state === 'corrupt'
      ? CORRUPT_PREFERENCES
      : (stored.value ?? DEFAULT_PREFERENCES);
  await commitDeletion(
    records,
    { scope: 'all' },
    {
      [MODEL_KEYS.indexKey]: [],
      [PLAN_KEYS.indexKey]: [],
      [RUN_OVERVIEW_KEY]: EMPTY_OVERVIEW,
      [PREFERENCES_KEY]: { ...preferences, installId: null },
    },
  );
}

/** `onCorruptRecord` is called once for each key whose record fails validation. */
export function createRepositories(
  storage: KeyValueStorage,
  onCorruptRecord: (key: string) => void,
): Repositories {
  const database = createDatabase(createRecordStore(storage, onCorruptRecord));
  return {
    models: createCollectionRepository(database, MODEL_KEYS, modelTargetSchema),
    plans: createCollectionRepository(database, PLAN_KEYS, benchmarkPlanSchema),
    runs: createRunRepository(database),
    entitlement: createValueRepository(
      database,
      ENTITLEMENT_KEY,
      entitlementSchema,
    ),
    preferences: createValueRepository(
      database,
      PREFERENCES_KEY,
      preferencesSchema,
      CORRUPT_PREFERENCES,
    ),
    async openStorage() {
      await database.runRead(readFormatVersion);
      // The steps that precede every write. If they fail on a full disk, the data can still be read.
      await database.runWrite(async () => {}).catch(() => {});
    },
    deleteAllRecords: () => database.runWrite(deleteAllRecords),
    getRecordBytes: () => estimateRecordBytes(storage),
  };
}
