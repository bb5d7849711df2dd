import { useAppState } from '../../hooks/useAppState';
import type { ModelActivity } from '../../stores/models/modelsState';

export function useModelActivity(modelId: string): ModelActivity | undefined {
  return useAppState('models', state => state.activityByModelId[modelId]);
}
