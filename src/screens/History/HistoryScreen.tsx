import History from 'lucide-react-native/icons/history';
import { HistoryLockedMessage } from '../../components/history/HistoryLockedMessage';
import {
  Button,
  Screen,
  ScreenScroll,
  StatusMessage,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { RunBrowser } from './RunBrowser';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const isPremium = useAppState('premium', premium => premium.isPremium);
  const hasRuns = useAppState(
    'history',
    ({ overview }) => overview.runCount > 0,
  );
  if (isPremium && hasRuns) {
    return <RunBrowser navigation={navigation} />;
  }
  return (
    <Screen title="History" onBack={navigation.goBack}>
      {isPremium ? (
        <ScreenScroll>
          <StatusMessage
            icon={History}
            title="No runs yet"
            message="Every run is saved here, ready to compare and export."
          >
            <Button label="Choose a plan" onPress={navigation.goBack} />
          </StatusMessage>
        </ScreenScroll>
      ) : (
        <HistoryLockedMessage />
      )}
    </Screen>
  );
}
