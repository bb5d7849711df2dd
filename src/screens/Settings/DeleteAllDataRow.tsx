import { usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDialogs } from '../../components/dialogs';
import { IconTile, ListRow } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { getErrorMessage } from '../../utils/errors';

const OUTCOME_MESSAGES = {
  deleted: [
    'All data deleted',
    'Your models, plans, runs and exports were removed from this device.',
  ],
  runInProgress: [
    'A run is in progress',
    'Nothing was deleted. Wait for the run to end, then try again.',
  ],
} as const;

interface Props {
  /** Also called after a failure, which can leave part of the data deleted. */
  onFinished: () => void;
}

export function DeleteAllDataRow({ onFinished }: Props) {
  const dialogs = useDialogs();
  const deleteAllData = useAppState('data', state => state.deleteAllData);
  const [isDeleting, setIsDeleting] = useState(false);
  // Leaving would let the user add a model or start a run during the deletion.
  usePreventRemove(isDeleting, () => {});

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete all data?',
      message:
        "This removes every model, plan, run and export from this device, and can't be undone. Your purchase and settings stay, and a used free run stays used.",
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    const [title, message] = await deleteAllData().then(
      outcome => OUTCOME_MESSAGES[outcome],
      error => ["Couldn't delete all data", getErrorMessage(error)] as const,
    );
    setIsDeleting(false);
    onFinished();
    dialogs.showMessage(title, message);
  }

  return (
    <ListRow
      title="Delete all data"
      titleTone="danger"
      subtitle={isDeleting ? 'Deleting…' : 'Models, plans, runs and exports'}
      leading={<IconTile icon={Trash} tone="danger" />}
      aria-busy={isDeleting}
      disabled={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
