import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect, useEffectEvent, useState } from 'react';
import { createTuningPlan } from '../../benchmark/plan/createTuningPlan';
import { useDialogs } from '../../components/dialogs';
import { useHasGpu } from '../../components/models';
import { IconTile, ListRow, RowGroup } from '../../components/ui';
import { useAppStores } from '../../hooks/useAppStores';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import type { AppStores } from '../../stores/appStores';
import type { ModelTarget } from '../../types/model';
import type { ModelForm } from './useModelForm';

/** Reuses the model's tuning plan, so that repeated use adds no copies to Home. */
async function getOrCreateTuningPlan(stores: AppStores, model: ModelTarget) {
  const { device, engineInfo } = stores.device.getState();
  const { plans, savePlan } = stores.plans.getState();
  const existingPlan = plans.find(
    ({ sweep, targetIds }) =>
      sweep?.parameter === 'backendAndThreadCount' &&
      targetIds.length === 1 &&
      targetIds[0] === model.id,
  );
  return (
    existingPlan ?? savePlan(null, createTuningPlan(model, device, engineInfo))
  );
}

interface Props {
  form: ModelForm;
}

export function FindBestSettingsRow({ form }: Props) {
  const stores = useAppStores();
  const dialogs = useDialogs();
  const { launchPlan } = useRunLauncher();
  const [isLaunching, setIsLaunching] = useState(false);
  const hasGpu = useHasGpu();

  const launchTuningPlan = useEffectEvent(async () => {
    await dialogs.runAction("Couldn't save the plan", async () =>
      launchPlan(await getOrCreateTuningPlan(stores, form.model)),
    );
    setIsLaunching(false);
  });

  // Launching from an effect lets the unsaved-changes guard switch off first.
  useEffect(() => {
    if (isLaunching) {
      launchTuningPlan();
    }
  }, [isLaunching]);

  return (
    <RowGroup>
      <ListRow
        title="Find best settings"
        subtitle={`Runs a short benchmark ${hasGpu ? 'on the GPU and ' : ''}at several CPU thread counts.`}
        leading={<IconTile icon={Gauge} />}
        hasChevron
        disabled={isLaunching}
        onPress={async () => setIsLaunching(await form.saveChanges())}
      />
    </RowGroup>
  );
}
