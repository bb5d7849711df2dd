import { memo } from 'react';
import { FIT_LABELS, FIT_TONES, useHasGpu } from '../../components/models';
import { Badge, ChoiceRow, joinDetails } from '../../components/ui';
import { useMemoryEstimate } from '../../hooks/useMemoryEstimate';
import type { ModelTarget } from '../../types/model';
import { formatMemorySize } from '../../utils/formatQuantity';

interface Props {
  model: ModelTarget;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: (modelId: string) => void;
}

/** Memoized, so that typing in another field does not render every model's row. */
export const TargetRow = memo(function TargetRowContent({
  model,
  isSelected,
  isDisabled,
  onToggle,
}: Props) {
  const hasGpu = useHasGpu();
  const { estimatedBytes, fitLevel } = useMemoryEstimate(model);
  const backend = hasGpu && model.gpuLayers > 0 ? 'GPU' : 'CPU';
  const subtitle = joinDetails([
    model.quantization,
    backend,
    `about ${formatMemorySize(estimatedBytes)}`,
  ]);
  const badge =
    model.state === 'ready'
      ? { label: FIT_LABELS[fitLevel], tone: FIT_TONES[fitLevel] }
      : ({ label: 'Not ready', tone: 'danger' } as const);
  return (
    <ChoiceRow
      role="checkbox"
      aria-label={`${model.displayName}, ${subtitle}, ${badge.label}`}
      title={model.displayName}
      subtitle={subtitle}
      trailing={<Badge {...badge} />}
      isSelected={isSelected}
      disabled={isDisabled}
      onPress={() => onToggle(model.id)}
    />
  );
});
