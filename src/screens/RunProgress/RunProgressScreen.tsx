import { usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDialogs } from '../../components/dialogs';
import {
  AppText,
  Button,
  Screen,
  ScreenScroll,
  SplitColumns,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { MeasurementCard } from './MeasurementCard';
import { OverallProgress } from './OverallProgress';
import { RowStatusList } from './RowStatusList';
import { getStageAnnouncement } from './stageText';

/** Renders on stage changes only; the live figures subscribe on their own. */
export function RunProgressScreen({ navigation }: ScreenProps<'RunProgress'>) {
  const dialogs = useDialogs();
  const progress = useAppState('run', state => state.progress);
  const isActive = useAppState('run', state => state.activeRun !== null);
  const cancelRun = useAppState('run', state => state.cancelRun);
  const isCancelling = progress?.stage === 'cancelling';
  const runId = progress?.run.id;
  const announcement =
    progress && getStageAnnouncement(progress, progress.run.rows);

  usePreventRemove(isActive && !isCancelling, async () => {
    const shouldCancel = await dialogs.confirm({
      title: 'Cancel this run?',
      message: 'Finished measurements are kept, and the rest are skipped.',
      confirmLabel: 'Cancel run',
      cancelLabel: 'Keep running',
      isDestructive: true,
    });
    if (shouldCancel) {
      cancelRun();
    }
  });

  useEffect(() => {
    if (!isActive && runId) {
      navigation.replace('Results', { runId });
    }
  }, [isActive, navigation, runId]);

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  if (!progress) {
    return null;
  }
  const { run } = progress;
  return (
    <Screen
      title={run.planNameSnapshot}
      width="wide"
      footer={
        isCancelling ? (
          <Button
            key="leave"
            label="Leave this screen"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        ) : (
          <Button
            key="cancel"
            label="Cancel"
            icon={X}
            variant="secondary"
            onPress={cancelRun}
          />
        )
      }
    >
      <ScreenScroll>
        <OverallProgress run={run} isCancelling={isCancelling} />
        <SplitColumns
          first={<MeasurementCard run={run} progress={progress} />}
          second={
            <>
              <RowStatusList run={run} progress={progress} />
              {!isCancelling && (
                <AppText variant="footnote" tone="neutral" align="center">
                  Keep the app open. The screen stays on.
                </AppText>
              )}
            </>
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
