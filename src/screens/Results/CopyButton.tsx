import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../../components/ui';
import { useServices } from '../../hooks/useServices';

interface Props {
  label: string;
  text: string;
}

const CONFIRMATION_MS = 1500;

export function CopyButton({ label, text }: Props) {
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText() {
    clipboard.setText(text);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility('Copied');
  }

  return (
    <IconButton
      icon={isCopied ? Check : Copy}
      tone={isCopied ? 'accent' : undefined}
      label={label}
      onPress={copyText}
    />
  );
}
