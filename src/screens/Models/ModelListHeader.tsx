import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText, joinDetails } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { ModelTarget } from '../../types/model';
import { formatCount, formatFileSize } from '../../utils/formatQuantity';

interface Props {
  models: ModelTarget[];
}

export function ModelListHeader({ models }: Props) {
  const freeBytes = useAppState('models', state => state.freeStorageBytes);
  const refreshFreeStorage = useAppState(
    'models',
    state => state.refreshFreeStorage,
  );
  const gpuUnavailableReason = useAppState(
    'device',
    state => state.engineInfo.gpuUnavailableReason,
  );
  const readyModels = models.filter(model => model.state === 'ready');
  const usedBytes = readyModels.reduce(
    (sum, model) => sum + model.sizeBytes,
    0,
  );
  useEffect(() => {
    refreshFreeStorage();
  }, [refreshFreeStorage, usedBytes]);

  const parts = [
    formatCount(models.length, 'model'),
    usedBytes > 0 && `${formatFileSize(usedBytes)} used`,
    freeBytes !== null && `${formatFileSize(freeBytes)} free`,
  ];
  return (
    <View>
      <AppText variant="footnote" tone="neutral" isFigure>
        {joinDetails(parts)}
      </AppText>
      {gpuUnavailableReason !== null && readyModels.length > 0 && (
        <AppText variant="footnote" tone="neutral">
          {gpuUnavailableReason}
        </AppText>
      )}
    </View>
  );
}
