import { useEffect } from 'react';
import {
  AppText,
  Button,
  Card,
  Screen,
  ScreenScroll,
  SplitColumns,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { ScreenProps } from '../../navigation/routes';
import { CancelButton } from './CancelButton';
import { MeasurementCard } from './MeasurementCard';
import { OverallProgress } from './OverallProgress';
import { RowStatusList } from './RowStatusList';
import { StagePanel } from './StagePanel';
import { getStageAnnouncement } from './stageText';
import { useCancelConfirmation } from './useCancelConfirmation';

/** Renders on stage changes only; the live figures subscribe on their own. */
export function RunProgressScreen({ navigation }: ScreenProps<'RunProgress'>) {
  const isWide = useIsWideLayout();
  const progress = useAppState('run', state => state.progress);
  const isActive = useAppState('run', state => state.activeRun !== null);
  const cancelRun = useAppState('run', state => state.cancelRun);
  const isCancelling = progress?.stage === 'cancelling';
  const runId = progress?.run.id;
  useAnnouncement(
    progress && getStageAnnouncement(progress, progress.run.rows),
  );
  useCancelConfirmation(isActive && !isCancelling);

  useEffect(() => {
    if (!isActive && runId) {
      navigation.replace('Results', { runId });
    }
  }, [isActive, navigation, runId]);

  if (!progress) {
    return null;
  }
  const { run } = progress;
  const stagePanel = <StagePanel stage={progress.stage} />;
  return (
    <Screen
      title={run.planNameSnapshot}
      width="wide"
      onBack={navigation.goBack}
      footer={
        isCancelling ? (
          <Button
            label="Leave this screen"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        ) : (
          <CancelButton onPress={cancelRun} />
        )
      }
    >
      <ScreenScroll isTextOnly>
        <OverallProgress run={run} isCancelling={isCancelling} />
        <SplitColumns
          first={
            <>
              <MeasurementCard run={run} progress={progress}>
                {!isWide && stagePanel}
              </MeasurementCard>
              <RowStatusList run={run} progress={progress} />
            </>
          }
          second={
            <>
              {isWide && <Card>{stagePanel}</Card>}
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
