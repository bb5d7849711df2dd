import { useCallback } from 'react';
import {
  estimateMemory,
  type EstimatedModel,
} from '../models/memory/estimateMemory';
import {
  DEFAULT_LOAD_SETTINGS,
  type LoadSettings,
} from '../types/loadSettings';
import type { MemoryEstimate } from '../types/model';
import { useAppState } from './useAppState';

/** `loadSettings` defaults to the model's own, or to the app's for a file that is not added yet. */
export type MemoryEstimator = (
  model: EstimatedModel & Partial<LoadSettings>,
  loadSettings?: LoadSettings,
) => MemoryEstimate;

export function useMemoryEstimator(): MemoryEstimator {
  const freeRamBytes = useAppState(
    'device',
    state => state.status.freeRamBytes,
  );
  const totalRamMB = useAppState('device', state => state.device.totalRamMB);
  return useCallback(
    (model, loadSettings = { ...DEFAULT_LOAD_SETTINGS, ...model }) =>
      estimateMemory(model, loadSettings, { freeRamBytes, totalRamMB }),
    [freeRamBytes, totalRamMB],
  );
}
