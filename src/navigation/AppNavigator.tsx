import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AddModelScreen } from '../screens/AddModel/AddModelScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { MethodologyScreen } from '../screens/Methodology/MethodologyScreen';
import { ModelDetailScreen } from '../screens/ModelDetail/ModelDetailScreen';
import { ModelsScreen } from '../screens/Models/ModelsScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PlanEditorScreen } from '../screens/PlanEditor/PlanEditorScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { RunProgressScreen } from '../screens/RunProgress/RunProgressScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useColors } from '../theme';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const baseTheme = colors.scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page, card: colors.page },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => Keyboard.dismiss()}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="AddModel" component={AddModelScreen} />
        <Stack.Screen name="Models" component={ModelsScreen} />
        <Stack.Screen name="ModelDetail" component={ModelDetailScreen} />
        <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
        <Stack.Screen name="RunProgress" component={RunProgressScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Methodology" component={MethodologyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
