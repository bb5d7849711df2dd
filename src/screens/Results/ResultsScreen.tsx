import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  Button,
  LoadingMessage,
  Screen,
  ScreenScroll,
  StatusMessage,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { ResultsContext } from './resultsContext';
import { RunResults } from './RunResults';
import { useRunDetail } from './useRunDetail';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>) {
  const { state, isUnsaved, reload } = useRunDetail(route.params.runId);
  if (state.status === 'loaded') {
    return (
      <ResultsContext value={state.results}>
        <RunResults
          run={state.run}
          isUnsaved={isUnsaved}
          onBack={navigation.goBack}
        />
      </ResultsContext>
    );
  }
  return (
    <Screen title="Results" onBack={navigation.goBack}>
      <ScreenScroll>
        {state.status === 'loading' && (
          <LoadingMessage message="Loading results…" />
        )}
        {state.status === 'missing' && (
          <StatusMessage
            icon={SearchX}
            tone="neutral"
            title="Run not found"
            message="It was deleted, or its record can no longer be read."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </StatusMessage>
        )}
        {state.status === 'error' && (
          <StatusMessage
            icon={CircleAlert}
            tone="danger"
            title="Couldn't load this run"
            message={state.message}
          >
            <Button label="Try again" onPress={reload} />
          </StatusMessage>
        )}
      </ScreenScroll>
    </Screen>
  );
}
