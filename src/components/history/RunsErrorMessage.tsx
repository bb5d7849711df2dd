import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button, StatusMessage } from '../ui';

interface Props {
  message: string;
  onRetry: () => void;
}

export function RunsErrorMessage({ message, onRetry }: Props) {
  return (
    <StatusMessage
      icon={CircleAlert}
      tone="danger"
      title="Couldn't load the runs"
      message={message}
    >
      <Button label="Try again" onPress={onRetry} />
    </StatusMessage>
  );
}
