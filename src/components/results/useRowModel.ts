import { useAppState } from '../../hooks/useAppState';
import type { ModelTarget } from '../../types/model';
import type { RunRow } from '../../types/run';

/** Returns the row's model as it is now, or undefined after its deletion. */
export function useRowModel(row: RunRow): ModelTarget | undefined {
  return useAppState('models', state =>
    state.models.find(model => model.id === row.targetId),
  );
}
