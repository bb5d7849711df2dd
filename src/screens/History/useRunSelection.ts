import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { BenchmarkRun } from '../../types/run';

/** Only runs that are in `runs` count as selected, so no action applies to a hidden run. */
export function useRunSelection(runs: BenchmarkRun[]) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedRuns = useMemo(
    () => runs.filter(run => selectedIds.includes(run.id)),
    [runs, selectedIds],
  );
  const toggleRun = useCallback(({ id }: BenchmarkRun) => {
    setSelectedIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }, []);
  const clearSelection = () => setSelectedIds([]);
  // Back ends the selection. A screen above must still be able to close History.
  const navigation = useNavigation();
  usePreventRemove(selectedRuns.length > 0, ({ data }) =>
    navigation.isFocused()
      ? clearSelection()
      : navigation.dispatch(data.action),
  );
  return { selectedRuns, toggleRun, clearSelection };
}
