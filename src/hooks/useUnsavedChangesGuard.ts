import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs, type Dialogs } from '../components/dialogs';

export function confirmDiscard(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before Back, Android Back or the back swipe discards an edit. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard(dialogs)) {
      navigation.dispatch(data.action);
    }
  });
}
