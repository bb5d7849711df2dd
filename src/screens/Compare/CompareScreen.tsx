import ChartBar from 'lucide-react-native/icons/chart-bar';
import { isComparableCount } from '../../benchmark/compare/compareRuns';
import { ComparisonView } from '../../components/history/compare/ComparisonView';
import { ExportButton } from '../../components/history/ExportButton';
import { HistoryLockedMessage } from '../../components/history/HistoryLockedMessage';
import { RunsErrorMessage } from '../../components/history/RunsErrorMessage';
import {
  Button,
  LoadingMessage,
  Screen,
  ScreenScroll,
  StatusMessage,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { useStoredRuns } from './useStoredRuns';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>) {
  const isPremium = useAppState('premium', premium => premium.isPremium);
  const { state, loadRuns } = useStoredRuns(route.params.runIds);
  const runs = state.status === 'loaded' ? state.runs : [];
  const canCompare = isPremium && isComparableCount(runs.length);

  function renderContent() {
    if (state.status === 'loading') {
      return <LoadingMessage message="Loading runs…" />;
    }
    if (state.status === 'error') {
      return <RunsErrorMessage message={state.message} onRetry={loadRuns} />;
    }
    return canCompare ? (
      <ComparisonView runs={runs} />
    ) : (
      <StatusMessage
        icon={ChartBar}
        title="Nothing to compare"
        message="A selected run is no longer saved. Choose 2 to 4 runs in History."
      >
        <Button label="Choose runs" onPress={navigation.goBack} />
      </StatusMessage>
    );
  }

  return (
    <Screen
      title="Compare"
      width="wide"
      onBack={navigation.goBack}
      trailingAction={
        canCompare && (
          <ExportButton
            label="Export compared runs"
            selection={{ runIds: runs.map(run => run.id) }}
          />
        )
      }
    >
      {isPremium ? (
        <ScreenScroll>{renderContent()}</ScreenScroll>
      ) : (
        <HistoryLockedMessage />
      )}
    </Screen>
  );
}
