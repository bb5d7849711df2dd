import Lock from 'lucide-react-native/icons/lock';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { Button, ScreenScroll, StatusMessage } from '../ui';

export function HistoryLockedMessage() {
  const { openPaywall } = usePremiumGate();
  return (
    <ScreenScroll>
      <StatusMessage
        icon={Lock}
        title="History is part of Premium"
        message="Your runs stay saved on this device. Unlock Premium to browse, compare and export them."
      >
        <Button label="Unlock Premium" onPress={() => openPaywall('history')} />
      </StatusMessage>
    </ScreenScroll>
  );
}
