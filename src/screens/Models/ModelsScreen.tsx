import Box from 'lucide-react-native/icons/box';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../components/dialogs';
import {
  Button,
  EqualColumns,
  IconButton,
  Screen,
  ScreenList,
  ScreenScroll,
  StatusMessage,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { confirmDiscard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/routes';
import { CONTENT_MAX_WIDTH, SPACE } from '../../theme';
import { ModelDetailPane } from '../ModelDetail/ModelDetailPane';
import { useModelForm } from '../ModelDetail/useModelForm';
import { ModelListHeader } from './ModelListHeader';
import { ModelRow } from './ModelRow';

export function ModelsScreen({ navigation }: ScreenProps<'Models'>) {
  const dialogs = useDialogs();
  const isWide = useIsWideLayout();
  const storedModels = useAppState('models', state => state.models);
  // Newest first, so that a model that was just added is in view.
  const models = useMemo(() => [...storedModels].reverse(), [storedModels]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedModel = models.find(({ id }) => id === selectedId) ?? models[0];
  if (selectedModel && selectedModel.id !== selectedId) {
    // Pins the default, so that adding a model does not replace one that is being edited.
    setSelectedId(selectedModel.id);
  }
  const form = useModelForm(selectedModel);
  const hasEdits = form?.hasUnsavedChanges ?? false;
  useDeviceStatus();

  const openModel = useCallback(
    async (modelId: string) => {
      if (!isWide) {
        navigation.navigate('ModelDetail', { modelId });
      } else if (
        modelId !== selectedId &&
        (!hasEdits || (await confirmDiscard(dialogs)))
      ) {
        setSelectedId(modelId);
      }
    },
    [dialogs, hasEdits, isWide, navigation, selectedId],
  );
  const openAddModel = () => navigation.navigate('AddModel');

  return (
    <Screen
      title="Models"
      onBack={navigation.goBack}
      trailingAction={
        form && (
          <IconButton icon={Plus} label="Add model" onPress={openAddModel} />
        )
      }
      footer={
        form?.hasUnsavedChanges && (
          <EqualColumns>
            <Button
              label="Revert"
              variant="secondary"
              onPress={form.discardChanges}
            />
            <Button label="Save" onPress={form.saveChanges} />
          </EqualColumns>
        )
      }
    >
      {form ? (
        // A window that narrows during an edit keeps the detail, so that the edit stays visible.
        <View style={styles.panes}>
          {(isWide || !hasEdits) && (
            <View style={styles.pane}>
              <ScreenList
                data={models}
                // A swipeable row is slow to mount, so rows render in small batches.
                initialNumToRender={4}
                maxToRenderPerBatch={2}
                windowSize={5}
                keyExtractor={model => model.id}
                contentContainerStyle={styles.list}
                ListHeaderComponent={<ModelListHeader models={models} />}
                renderItem={({ item }) => (
                  <ModelRow
                    model={item}
                    isSelected={isWide && item.id === form.model.id}
                    onOpen={openModel}
                  />
                )}
              />
            </View>
          )}
          {(isWide || hasEdits) && (
            <View style={styles.pane}>
              <ModelDetailPane key={form.model.id} form={form} />
            </View>
          )}
        </View>
      ) : (
        <ScreenScroll>
          <StatusMessage
            icon={Box}
            title="No models yet"
            message="Download a GGUF file from a link, or import one from this device."
          >
            <Button label="Add model" icon={Download} onPress={openAddModel} />
          </StatusMessage>
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH.wide,
    alignSelf: 'center',
  },
  pane: { flex: 1 },
  list: { gap: SPACE.md },
});
