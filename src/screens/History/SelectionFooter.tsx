import Trash from 'lucide-react-native/icons/trash';
import {
  isComparableCount,
  MAX_COMPARED_RUN_COUNT,
  MIN_COMPARED_RUN_COUNT,
} from '../../benchmark/compare/compareRuns';
import { AppText, Button, EqualColumns } from '../../components/ui';

interface Props {
  selectedCount: number;
  onCompare: () => void;
  onDelete: () => void;
}

export function SelectionFooter({ selectedCount, onCompare, onDelete }: Props) {
  const canCompare = isComparableCount(selectedCount);
  return (
    <>
      {!canCompare && (
        <AppText variant="footnote" tone="neutral" align="center">
          {`Select ${MIN_COMPARED_RUN_COUNT} to ${MAX_COMPARED_RUN_COUNT} runs to compare them.`}
        </AppText>
      )}
      {selectedCount > 0 && (
        <EqualColumns>
          <Button
            label="Delete"
            variant="danger"
            icon={Trash}
            onPress={onDelete}
          />
          <Button
            label="Compare"
            isDisabled={!canCompare}
            onPress={onCompare}
          />
        </EqualColumns>
      )}
    </>
  );
}
