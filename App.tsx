import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DialogProvider } from './src/components/dialogs';
import { useAppLaunch, type AppLaunch } from './src/hooks/useAppLaunch';
import { useAppState } from './src/hooks/useAppState';
import { AppStoresContext } from './src/hooks/useAppStores';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ErrorBoundary } from './src/screens/FatalError/ErrorBoundary';
import { FatalErrorScreen } from './src/screens/FatalError/FatalErrorScreen';
import { ColorsProvider, useColors } from './src/theme';
import type { AppServices } from './src/types/services';

interface Props {
  services: AppServices;
}

export function App({ services }: Props) {
  const launch = useAppLaunch(services);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {launch.status === 'ready' ? (
              <AppStoresContext value={launch.stores}>
                <LaunchedContent />
              </AppStoresContext>
            ) : (
              <ColorsProvider preference="system">
                <PendingContent launch={launch} />
              </ColorsProvider>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchedContent() {
  const themePreference = useAppState(
    'preferences',
    state => state.preferences.theme,
  );
  return (
    <ColorsProvider preference={themePreference}>
      <ErrorBoundary>
        <DialogProvider>
          <AppNavigator />
        </DialogProvider>
      </ErrorBoundary>
    </ColorsProvider>
  );
}

/** Continues the native launch screen's background until the stores have loaded. */
function PendingContent({ launch }: { launch: AppLaunch }) {
  const colors = useColors();
  return launch.status === 'failed' ? (
    <FatalErrorScreen error={launch.error} onRetry={launch.retry} />
  ) : (
    <View style={[styles.fill, { backgroundColor: colors.page }]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
