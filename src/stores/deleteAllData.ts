import type { AppStores } from './appStores';
import type { StoreContext } from './storeContext';

export type DataStores = Pick<
  AppStores,
  'history' | 'models' | 'plans' | 'preferences' | 'run'
>;

export type DeleteAllDataOutcome = 'deleted' | 'runInProgress';

/**
 * Removes models, plans, runs, exports and the install id. Keeps the free-run
 * flag, the entitlement, the analytics opt-out and the theme.
 */
export async function deleteAllData(
  { repositories }: StoreContext,
  { history, models, plans, preferences, run }: DataStores,
): Promise<DeleteAllDataOutcome> {
  if (run.getState().activeRun !== null) {
    return 'runInProgress';
  }
  // A transfer in progress would write its record again after the deletion.
  await models.getState().suspendTransfers();
  // A run can start during that wait. It resumes the transfers when it ends.
  if (run.getState().activeRun !== null) {
    return 'runInProgress';
  }
  try {
    await history.getState().deleteExports();
    // The commit point: after a kill, launch removes the model files that have no record.
    await repositories.deleteAllRecords();
    run.setState({ interruptedRun: null, unsavedRun: null });
    await models.getState().deleteAllModels();
    return 'deleted';
  } finally {
    models.getState().resumeTransfers();
    await Promise.all([
      plans.getState().loadPlans(),
      history.getState().refreshOverview(),
      preferences.getState().loadPreferences(),
    ]);
  }
}
