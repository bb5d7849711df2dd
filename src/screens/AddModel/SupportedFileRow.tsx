import { FIT_LABELS, FIT_TONES, formatFit } from '../../components/models';
import { Badge, ChoiceRow, joinDetails } from '../../components/ui';
import { useMemoryEstimate } from '../../hooks/useMemoryEstimate';
import { getHubFileQuantization } from '../../models/hub/classifyHubFiles';
import type { HubFile } from '../../types/services/hub';
import { formatFileSize } from '../../utils/formatQuantity';

interface Props {
  file: HubFile;
  isSelected: boolean;
  onSelect: () => void;
}

export function SupportedFileRow({ file, isSelected, onSelect }: Props) {
  const estimate = useMemoryEstimate({ sizeBytes: file.size, metadata: null });
  const { fitLevel } = estimate;
  const details = [
    getHubFileQuantization(file) ?? 'GGUF',
    formatFileSize(file.size),
  ];
  return (
    <ChoiceRow
      role="radio"
      aria-label={[...details, file.path, formatFit(estimate)].join(', ')}
      title={joinDetails(details)}
      subtitle={file.path}
      trailing={
        <Badge label={FIT_LABELS[fitLevel]} tone={FIT_TONES[fitLevel]} />
      }
      isSelected={isSelected}
      onPress={onSelect}
    />
  );
}
