import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isComparableCount } from '../../benchmark/compare/compareRuns';
import { ComparisonView } from '../../components/history/compare/ComparisonView';
import { ExportButton } from '../../components/history/ExportButton';
import { IconButton, Screen, ScreenScroll } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { AppNavigation } from '../../navigation/routes';
import type { BenchmarkRun } from '../../types/run';
import { PlanFilter } from './PlanFilter';
import { RunList } from './RunList';
import { RunSummary } from './RunSummary';
import { SelectionFooter } from './SelectionFooter';
import { useRunDeletion } from './useRunDeletion';
import { useRunPages } from './useRunPages';
import { useRunSelection } from './useRunSelection';

interface Props {
  navigation: Pick<AppNavigation, 'navigate' | 'goBack'>;
}

/** History with at least one run: the list, and in a wide window a detail pane. */
export function RunBrowser({ navigation }: Props) {
  const isWide = useIsWideLayout();
  const overview = useAppState('history', history => history.overview);
  const activeRunId = useAppState('run', run => run.activeRun?.id);
  const [filterId, setFilterId] = useState<string | null>(null);
  const [detailRunId, setDetailRunId] = useState<string | null>(null);
  // Deleting a plan's last run removes that plan from the filter.
  const planId = overview.plans.some(plan => plan.planId === filterId)
    ? filterId
    : null;
  const pages = useRunPages(planId);
  const { selectedRuns, toggleRun, clearSelection } = useRunSelection(
    pages.runs,
  );
  const deleteRuns = useRunDeletion(pages.removeRuns);

  const runIds = selectedRuns.map(run => run.id);
  const hasSelection = runIds.length > 0;
  const isComparing = isComparableCount(runIds.length);
  const detailRun =
    selectedRuns[0] ??
    pages.runs.find(run => run.id === detailRunId) ??
    pages.runs[0];
  const detailRuns = isComparing ? selectedRuns : detailRun ? [detailRun] : [];

  const openRun = useCallback(
    ({ id }: BenchmarkRun) =>
      id === activeRunId
        ? navigation.navigate('RunProgress')
        : navigation.navigate('Results', { runId: id }),
    [activeRunId, navigation],
  );
  // A ref keeps `pressRun` stable, so that starting a selection renders one row again and not all.
  const hasSelectionRef = useRef(false);
  useEffect(() => {
    hasSelectionRef.current = hasSelection;
  }, [hasSelection]);
  const pressRun = useCallback(
    (run: BenchmarkRun) => {
      if (hasSelectionRef.current) {
        toggleRun(run);
      } else if (isWide) {
        setDetailRunId(run.id);
      } else {
        openRun(run);
      }
    },
    [isWide, openRun, toggleRun],
  );

  return (
    <Screen
      title={hasSelection ? `${runIds.length} selected` : 'History'}
      width="wide"
      onBack={navigation.goBack}
      leadingAction={
        hasSelection ? (
          <IconButton
            icon={X}
            label="Clear selection"
            onPress={clearSelection}
          />
        ) : undefined
      }
      trailingAction={
        <ExportButton
          label={hasSelection ? 'Export selected runs' : 'Export listed runs'}
          selection={hasSelection ? { runIds } : { planId }}
        />
      }
      footer={
        pages.runs.length > 0 && (
          <SelectionFooter
            selectedCount={runIds.length}
            onCompare={() => navigation.navigate('Compare', { runIds })}
            onDelete={() => deleteRuns(selectedRuns)}
          />
        )
      }
    >
      <View style={styles.panes}>
        <View style={styles.listPane}>
          <RunList
            key={planId}
            pages={pages}
            header={<PlanFilter planId={planId} onChange={setFilterId} />}
            selectedRuns={selectedRuns}
            highlightedRuns={isWide ? detailRuns : []}
            activeRunId={activeRunId}
            onOpen={pressRun}
            onToggle={toggleRun}
            onDelete={deleteRuns}
          />
        </View>
        {isWide && detailRun && (
          <View style={styles.detailPane}>
            <ScreenScroll>
              {isComparing ? (
                <ComparisonView runs={selectedRuns} isSingleColumn />
              ) : (
                <RunSummary run={detailRun} onOpen={openRun} />
              )}
            </ScreenScroll>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 4 },
  detailPane: { flex: 5 },
});
