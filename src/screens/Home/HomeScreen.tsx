import Box from 'lucide-react-native/icons/box';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { displayName } from '../../../app.json';
import {
  Button,
  EqualColumns,
  IconButton,
  Screen,
  ScreenScroll,
  SectionLabel,
  SplitColumns,
  StatusMessage,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceCard } from './DeviceCard';
import { HomeNotices } from './HomeNotices';
import { LatestResults } from './LatestResults';
import { PlanList } from './PlanList';
import { RecentModels } from './RecentModels';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { requirePremium } = usePremiumGate();
  const isWide = useIsWideLayout();
  const hasModels = useAppState('models', state => state.models.length > 0);
  const hasPlans = useAppState('plans', state => state.plans.length > 0);
  const hasRuns = useAppState('history', state => state.latestRun !== null);
  const isEmpty = !hasModels && !hasPlans && !hasRuns;
  const addModelProps = {
    label: 'Add model',
    icon: Download,
    onPress: () => navigation.navigate('AddModel'),
  };

  const noModelsMessage = (
    <StatusMessage
      icon={Box}
      title="Add a model to start"
      message="Import a GGUF file or paste a link to one, then measure how it runs on this device."
    />
  );
  return (
    <Screen
      title={displayName}
      width={isEmpty ? 'form' : 'wide'}
      leadingAction={
        <IconButton
          icon={History}
          label="History"
          onPress={() =>
            requirePremium('history', () => navigation.navigate('History'))
          }
        />
      }
      trailingAction={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        hasModels ? (
          <EqualColumns>
            <Button {...addModelProps} variant="secondary" />
            <Button
              label="New plan"
              icon={Plus}
              onPress={() => navigation.navigate('PlanEditor')}
            />
          </EqualColumns>
        ) : (
          <Button {...addModelProps} />
        )
      }
    >
      <ScreenScroll>
        <HomeNotices />
        {isEmpty ? (
          <>
            <DeviceCard />
            {noModelsMessage}
          </>
        ) : (
          <SplitColumns
            first={
              <>
                {isWide && <SectionLabel title="This device" />}
                <DeviceCard />
                {hasModels ? <RecentModels /> : noModelsMessage}
              </>
            }
            second={
              <>
                {(hasModels || hasPlans) && <PlanList />}
                <LatestResults />
              </>
            }
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
