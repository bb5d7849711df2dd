import { useShallow } from 'zustand/react/shallow';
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

/**
 * Renders the caller again only when the estimate changes, not on each reading of free RAM.
 * `loadSettings` defaults to the model's own, or to the app's for a file that is not added yet.
 */
export function useMemoryEstimate(
  model: EstimatedModel & Partial<LoadSettings>,
  loadSettings: LoadSettings = { ...DEFAULT_LOAD_SETTINGS, ...model },
): MemoryEstimate {
  return useAppState(
    'device',
    useShallow(({ status: { freeRamBytes }, device: { totalRamMB } }) =>
      estimateMemory(model, loadSettings, { freeRamBytes, totalRamMB }),
    ),
  );
}
