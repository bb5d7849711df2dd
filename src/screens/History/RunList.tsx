import { isSameDay } from 'date-fns/isSameDay';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RunsErrorMessage } from '../../components/history/RunsErrorMessage';
import { LoadingMessage, ScreenList, SectionLabel } from '../../components/ui';
import { SPACE } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { formatDay } from '../../utils/formatDate';
import { RunListItem } from './RunListItem';
import type { RunPages } from './useRunPages';

interface Props extends Pick<
  ComponentProps<typeof RunListItem>,
  'onOpen' | 'onToggle' | 'onDelete'
> {
  pages: RunPages;
  header: ReactElement;
  selectedRuns: BenchmarkRun[];
  highlightedRuns: BenchmarkRun[];
  activeRunId: string | undefined;
}

export function RunList({
  pages: { runs, isComplete, errorMessage, loadNextPage },
  header,
  selectedRuns,
  highlightedRuns,
  activeRunId,
  ...itemCallbacks
}: Props) {
  function renderFooter() {
    if (errorMessage !== null) {
      return <RunsErrorMessage message={errorMessage} onRetry={loadNextPage} />;
    }
    return isComplete ? null : <LoadingMessage message="Loading runs…" />;
  }

  return (
    <ScreenList
      aria-label="Saved runs"
      data={runs}
      // A swipeable row is costly to mount, so rows mount in small batches and few are kept.
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyExtractor={run => run.id}
      onEndReached={errorMessage === null ? loadNextPage : null}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: run, index }) => {
        const previousRun = runs[index - 1];
        const isFirstOfDay =
          !previousRun || !isSameDay(previousRun.startedAt, run.startedAt);
        return (
          <View style={styles.item}>
            {isFirstOfDay && <SectionLabel title={formatDay(run.startedAt)} />}
            <RunListItem
              {...itemCallbacks}
              run={run}
              isSelected={selectedRuns.includes(run)}
              isHighlighted={highlightedRuns.includes(run)}
              isActive={run.id === activeRunId}
            />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACE.sm, paddingTop: SPACE.sm },
  footer: { flexGrow: 1 },
});
