import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton, Screen, ScreenScroll } from '../../components/ui';

interface Props {
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ footer, children }: Props) {
  const navigation = useNavigation();
  return (
    <Screen
      title="Premium"
      leadingAction={
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      }
      footer={footer}
    >
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
