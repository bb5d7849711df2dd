import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Button } from '../../components/ui';

/** Run is at the same position on the previous screen, so its double tap would cancel the run. */
const ENABLE_DELAY_MS = 500;

interface Props {
  onPress: () => void;
}

export function CancelButton({ onPress }: Props) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      label="Cancel"
      icon={X}
      variant="secondary"
      isDisabled={!isEnabled}
      onPress={onPress}
    />
  );
}
