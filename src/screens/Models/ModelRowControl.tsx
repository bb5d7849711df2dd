import {
  isTransferring,
  useModelActions,
  useHasGpu,
} from '../../components/models';
import { TextButton, Toggle } from '../../components/ui';
import type { ModelTarget } from '../../types/model';

interface Props {
  model: ModelTarget;
}

/** An import cannot be fetched again, so Retry needs its complete copy. */
function canRetry({ state, source, progress }: ModelTarget): boolean {
  return state === 'failed' && (source !== 'local' || progress === 1);
}

/** The one control at the end of a row, which depends on the model's state. */
export function ModelRowControl({ model }: Props) {
  const actions = useModelActions(model);
  const hasGpu = useHasGpu();
  if (model.state === 'ready') {
    return (
      <Toggle
        label={`GPU for ${model.displayName}`}
        caption="GPU"
        isOn={hasGpu && model.gpuLayers > 0}
        isDisabled={!hasGpu}
        onChange={actions.setGpuEnabled}
      />
    );
  }
  const button = isTransferring(model)
    ? { label: 'Cancel', onPress: actions.confirmCancellation }
    : canRetry(model)
      ? { label: 'Retry', onPress: actions.retryTransfer }
      : { label: 'Remove', onPress: actions.confirmDeletion };
  return (
    <TextButton
      {...button}
      align="right"
      accessibleLabel={`${button.label} ${model.displayName}`}
    />
  );
}
