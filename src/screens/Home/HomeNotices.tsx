import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Banner, TextButton } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { AppNavigation } from '../../navigation/routes';
import { formatCount } from '../../utils/formatQuantity';

export function HomeNotices() {
  const navigation = useNavigation<AppNavigation>();
  const activePlanName = useAppState(
    'run',
    state => state.activeRun?.planNameSnapshot,
  );
  const interruptedRun = useAppState('run', state => state.interruptedRun);
  const dismissInterruptedRun = useAppState(
    'run',
    state => state.dismissInterruptedRun,
  );
  const unsavedRun = useAppState('run', state => state.unsavedRun?.run);
  const { corruptRecordCount, dismissCorruptRecords } = useAppState(
    'storageHealth',
    state => state,
  );
  const openResults = (runId: string) =>
    navigation.navigate('Results', { runId });
  return (
    <>
      {activePlanName !== undefined && (
        <Banner
          tone="neutral"
          icon={Hourglass}
          title={`“${activePlanName}” is still active`}
          message="Another run can start once its model is released."
        >
          <TextButton
            label="View progress"
            onPress={() => navigation.navigate('RunProgress')}
          />
        </Banner>
      )}
      {interruptedRun && (
        <Banner
          tone="warning"
          title={`“${interruptedRun.planNameSnapshot}” was interrupted`}
          message={
            interruptedRun.stopMessage ?? 'The app closed during the run.'
          }
        >
          <TextButton
            label="View results"
            tone="warning"
            onPress={() => openResults(interruptedRun.id)}
          />
          <TextButton
            label="Dismiss"
            tone="warning"
            onPress={dismissInterruptedRun}
          />
        </Banner>
      )}
      {unsavedRun && (
        <Banner
          tone="danger"
          title={`“${unsavedRun.planNameSnapshot}” is not saved`}
          message="Open its results and save them again before you close the app."
        >
          <TextButton
            label="Open results"
            tone="danger"
            onPress={() => openResults(unsavedRun.id)}
          />
        </Banner>
      )}
      {corruptRecordCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(corruptRecordCount, 'saved item')} could not be read`}
          message="Damaged items are hidden, not deleted. Everything else is intact."
        >
          <TextButton
            label="Dismiss"
            tone="warning"
            onPress={dismissCorruptRecords}
          />
        </Banner>
      )}
    </>
  );
}
