import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Braces from 'lucide-react-native/icons/braces';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ExportFormat } from '../../benchmark/export/exportEncoder';
import { createPlanFromRun } from '../../benchmark/plan/planSources';
import { useDialogs } from '../../components/dialogs';
import { useAppState } from '../../hooks/useAppState';
import { useRunExport } from '../../hooks/useRunExport';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import type { AppNavigation } from '../../navigation/routes';
import type { BenchmarkRun } from '../../types/run';
import { useRetrySave } from './useRetrySave';

export function useResultActions(run: BenchmarkRun, isUnsaved: boolean) {
  const navigation = useNavigation<AppNavigation>();
  const dialogs = useDialogs();
  const { launchPlan } = useRunLauncher();
  const { exportRuns, isExporting } = useRunExport();
  const retrySave = useRetrySave();
  const plan = useAppState('plans', state =>
    state.plans.find(candidate => candidate.id === run.planId),
  );

  function openPlanEditor() {
    navigation.navigate(
      'PlanEditor',
      plan ? { planId: plan.id } : { draft: createPlanFromRun(run) },
    );
  }

  async function exportRun(format: ExportFormat) {
    // The export reads storage, where an unsaved run is incomplete.
    if (!isUnsaved || (await retrySave())) {
      exportRuns({ runIds: [run.id] }, format);
    }
  }

  async function showMenu() {
    const action = await dialogs.showMenu<() => void>({
      title: run.planNameSnapshot,
      options: [
        {
          label: 'Export JSON',
          description: 'Everything stored, with the time series',
          icon: Braces,
          value: () => exportRun('json'),
        },
        {
          label: plan ? 'Edit plan' : 'New plan from this run',
          icon: Pencil,
          value: openPlanEditor,
        },
        {
          label: 'How we measure',
          icon: BookOpen,
          value: () => navigation.navigate('Methodology'),
        },
      ],
    });
    action?.();
  }

  return {
    isExporting,
    showMenu,
    exportCsv: () => exportRun('csv'),
    runAgain: () => (plan ? launchPlan(plan) : openPlanEditor()),
  };
}
