import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useDialogs } from '../../components/dialogs';
import { useAppStores } from '../../hooks/useAppStores';
import type { AppNavigation } from '../../navigation/routes';
import { formatCount } from '../../utils/formatQuantity';
import type { PlanEditor } from './usePlanEditor';

/** Returns the function that opens the Duplicate and Delete menu of a saved plan. */
export function usePlanMenu(editor: PlanEditor): () => Promise<void> {
  const navigation = useNavigation<AppNavigation>();
  const dialogs = useDialogs();
  const { history, plans } = useAppStores();

  function askAboutRuns(planId: string) {
    const runCount =
      history.getState().overview.plans.find(plan => plan.planId === planId)
        ?.runCount ?? 0;
    return dialogs.choose<'keepRuns' | 'deleteRuns'>(
      runCount === 0
        ? {
            title: 'Delete this plan?',
            message: 'It has no saved runs.',
            options: [
              { value: 'keepRuns', label: 'Delete plan', isDestructive: true },
            ],
          }
        : {
            title: 'Keep the runs of this plan?',
            message: `The plan will be deleted. It has ${formatCount(runCount, 'saved run')}.`,
            options: [
              { value: 'keepRuns', label: 'Delete plan, keep runs' },
              {
                value: 'deleteRuns',
                label: 'Delete plan and runs',
                isDestructive: true,
              },
            ],
          },
    );
  }

  async function deletePlan(planId: string) {
    const choice = await askAboutRuns(planId);
    if (choice === null) {
      return;
    }
    await dialogs.runAction("Couldn't delete the plan", async () => {
      if (choice === 'deleteRuns') {
        await history.getState().deletePlanRuns(planId);
      }
      await plans.getState().deletePlan(planId);
      // The screen underneath may be the Results of a deleted run.
      editor.releaseGuard(
        choice === 'deleteRuns' ? navigation.popToTop : navigation.goBack,
      );
    });
  }

  return async () => {
    const action = await dialogs.showMenu({
      title: 'Plan options',
      options: [
        {
          value: 'duplicate',
          label: 'Duplicate',
          description:
            'Continue with a copy, and leave the saved plan as it is',
          icon: Copy,
        },
        { value: 'delete', label: 'Delete', icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'duplicate') {
      editor.duplicatePlan();
    } else if (action === 'delete' && editor.planId) {
      await deletePlan(editor.planId);
    }
  };
}
