import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDialogs } from '../../components/dialogs';
import { useAppState } from '../../hooks/useAppState';

/** While `isRunning`, Back asks whether to cancel the run. The question closes when the run ends behind it. */
export function useCancelConfirmation(isRunning: boolean): void {
  const dialogs = useDialogs();
  const cancelRun = useAppState('run', state => state.cancelRun);
  const signalRef = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    signalRef.current = controller.signal;
    return () => controller.abort();
  }, [isRunning]);

  usePreventRemove(isRunning, async () => {
    const shouldCancel = await dialogs.confirm({
      title: 'Cancel this run?',
      message: 'Finished measurements are kept, and the rest are skipped.',
      confirmLabel: 'Cancel run',
      cancelLabel: 'Keep running',
      isDestructive: true,
      signal: signalRef.current,
    });
    if (shouldCancel) {
      cancelRun();
    }
  });
}
