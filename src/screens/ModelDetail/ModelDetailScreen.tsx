import { useEffect, useState } from 'react';
import { Button, Screen } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import type { ScreenProps } from '../../navigation/routes';
import { ModelDetailPane } from './ModelDetailPane';
import { useModelForm } from './useModelForm';

export function ModelDetailScreen({
  navigation,
  route,
}: ScreenProps<'ModelDetail'>) {
  const model = useAppState('models', state =>
    state.models.find(({ id }) => id === route.params.modelId),
  );
  const form = useModelForm(model);
  const [isSaved, setIsSaved] = useState(false);
  useDeviceStatus();

  // Leaving from an effect lets the unsaved-changes guard switch off first.
  const shouldClose = isSaved || !model;
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return (
    <Screen
      title={model?.displayName ?? 'Model'}
      onBack={navigation.goBack}
      footer={
        form && (
          <Button
            label="Save"
            isDisabled={!form.hasUnsavedChanges}
            onPress={async () => setIsSaved(await form.saveChanges())}
          />
        )
      }
    >
      {form && <ModelDetailPane form={form} />}
    </Screen>
  );
}
