import { Screen, ScreenScroll, SplitColumns } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { AboutSection } from './AboutSection';
import { PreferencesSection } from './PreferencesSection';
import { PremiumSection } from './PremiumSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen title="Settings" width="wide" onBack={navigation.goBack}>
      <ScreenScroll>
        <SplitColumns
          first={
            <>
              <PremiumSection />
              <PreferencesSection />
              <StorageSection />
            </>
          }
          second={<AboutSection />}
        />
      </ScreenScroll>
    </Screen>
  );
}
