import { useDialogs } from '../../components/dialogs';
import { useAppState } from '../../hooks/useAppState';

/** Returns a function that stores the unsaved run, shows any error and resolves whether it succeeded. */
export function useRetrySave(): () => Promise<boolean> {
  const dialogs = useDialogs();
  const retrySave = useAppState('run', state => state.retrySave);
  return () => dialogs.runAction("Couldn't save this run", retrySave);
}
