import { useAppState } from '../../hooks/useAppState';

export function useHasGpu(): boolean {
  return useAppState(
    'device',
    state => state.engineInfo.gpuUnavailableReason === null,
  );
}
