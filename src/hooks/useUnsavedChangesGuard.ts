import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../components/dialogs';

/** Asks before Back, Android Back or the back swipe discards an edit. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });
}
