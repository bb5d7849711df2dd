import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  AppText,
  IconTile,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../components/ui';
import { MAX_TARGET_COUNT } from '../../constants/limits';
import { useAppState } from '../../hooks/useAppState';
import type { AppNavigation } from '../../navigation/routes';
import { formatCount } from '../../utils/formatQuantity';
import { TargetRow } from './TargetRow';
import type { PlanEditor } from './usePlanEditor';

const INITIAL_MODEL_COUNT = 8;

interface Props {
  editor: PlanEditor;
}

export function TargetFields({
  editor: { form, errors, toggleTarget },
}: Props) {
  const navigation = useNavigation<AppNavigation>();
  const { targetIds } = form;
  // A selected model that is no longer Ready stays listed, so that it can be deselected.
  const models = useAppState(
    'models',
    useShallow(state =>
      state.models.filter(
        model => model.state === 'ready' || targetIds.includes(model.id),
      ),
    ),
  );
  // The list starts with the newest models and the plan's own, which keeps the fields below it within reach.
  const [hiddenIds, setHiddenIds] = useState(() =>
    models
      .slice(0, -INITIAL_MODEL_COUNT)
      .map(({ id }) => id)
      .filter(id => !targetIds.includes(id)),
  );
  const shownModels = models.filter(({ id }) => !hiddenIds.includes(id));
  const hiddenCount = models.length - shownModels.length;
  return (
    <>
      <SectionLabel
        title={`Targets · ${targetIds.length} of ${MAX_TARGET_COUNT}`}
      />
      <RowGroup>
        {shownModels.map(model => {
          const isSelected = targetIds.includes(model.id);
          return (
            <TargetRow
              key={model.id}
              model={model}
              isSelected={isSelected}
              isDisabled={!isSelected && targetIds.length >= MAX_TARGET_COUNT}
              onToggle={toggleTarget}
            />
          );
        })}
        {hiddenCount > 0 && (
          <ListRow
            title="Show all"
            titleTone="accent"
            value={formatCount(hiddenCount, 'more model')}
            onPress={() => setHiddenIds([])}
          />
        )}
        {models.length === 0 && (
          <ListRow
            title="No model is ready"
            subtitle="Add one, then choose it here."
            leading={<IconTile icon={Download} />}
            hasChevron
            onPress={() => navigation.navigate('AddModel')}
          />
        )}
      </RowGroup>
      {errors.targetIds ? (
        <AppText role="alert" variant="footnote" tone="danger">
          {errors.targetIds}
        </AppText>
      ) : null}
    </>
  );
}
