import { useAppStores } from '../../hooks/useAppStores';
import type { ModelTarget } from '../../types/model';
import { useDialogs } from '../dialogs';

const MAX_NAMED_PLAN_COUNT = 5;

function describeDeletion(model: ModelTarget, planNames: string[]): string {
  if (model.state === 'unsupported') {
    return 'It is removed from this list.';
  }
  const consequence = 'Its file is removed from the app. Past results stay.';
  if (planNames.length === 0) {
    return consequence;
  }
  const names = planNames
    .slice(0, MAX_NAMED_PLAN_COUNT)
    .map(name => `“${name}”`)
    .join(', ');
  const omittedCount = planNames.length - MAX_NAMED_PLAN_COUNT;
  const remainder = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  const noun = planNames.length === 1 ? 'plan' : 'plans';
  return `${consequence}\n\nIt is also removed from the ${noun} ${names}${remainder}.`;
}

/** The actions that Models and Model detail share, with their confirmation and error dialogs. */
export function useModelActions(model: ModelTarget) {
  const stores = useAppStores();
  const dialogs = useDialogs();

  function deleteModel() {
    return dialogs.runAction("Couldn't delete the model", () =>
      stores.models.getState().deleteModel(model.id),
    );
  }

  async function confirmDeletion() {
    const { activeRun } = stores.run.getState();
    if (activeRun?.rows.some(row => row.targetId === model.id)) {
      await dialogs.showMessage(
        'This model is in use',
        `You can delete it when the run of “${activeRun.planNameSnapshot}” has ended.`,
      );
      return;
    }
    const planNames = stores.plans
      .getState()
      .plans.filter(plan => plan.targetIds.includes(model.id))
      .map(plan => plan.name);
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${model.displayName}?`,
      message: describeDeletion(model, planNames),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteModel();
    }
  }

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirm({
      title: `Stop adding ${model.displayName}?`,
      message: 'What has been transferred so far is deleted.',
      confirmLabel: 'Stop and delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteModel();
    }
  }

  return {
    confirmDeletion,
    confirmCancellation,
    retryTransfer: () =>
      dialogs.runAction("Couldn't retry", () =>
        stores.models.getState().retryModel(model.id),
      ),
    setGpuEnabled: (isEnabled: boolean) =>
      dialogs.runAction("Couldn't save the GPU setting", () =>
        stores.models.getState().setGpuEnabled(model.id, isEnabled),
      ),
  };
}
