import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from '../components/toast';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useIsOnboarded, useSettingsStatus } from '../hooks/useSettings';
import { LaunchFailureScreen } from '../screens/launch/LaunchFailureScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { LogDayScreen } from '../screens/logDay/LogDayScreen';
import { RemindersScreen } from '../screens/onboarding/RemindersScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { BRAND_COLORS } from '../theme/colors';
import { BUTTON_HEIGHT, GAP } from '../theme/layout';
import { ThemeContext, useTheme } from '../theme/useTheme';
import type { RootStackParamList } from '../types/navigation';
import { MainNavigator } from './MainNavigator';
import { useReminderPressNavigation } from './useReminderPressNavigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Clears both the tab bar and the button at the bottom of Onboarding. */
const TOAST_OFFSET = BUTTON_HEIGHT + GAP + 6;

function useNavigationTheme(): Theme {
  const dark = useColorScheme() === 'dark';
  const colors = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    }),
    [colors, dark],
  );
}

/** Holds the screens that have no ad slot, beside MainNavigator, which has it. */
export function RootNavigator(): ReactElement {
  useAppLifecycle();
  const settingsStatus = useSettingsStatus();
  const isOnboarded = useIsOnboarded();
  const insets = useSafeAreaInsets();
  const colors = useTheme();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useReminderPressNavigation(navigationRef, isReady && isOnboarded);

  if (settingsStatus === 'loading') {
    return <LaunchScreen />;
  }
  if (settingsStatus === 'failed') {
    return <LaunchFailureScreen />;
  }
  return (
    <>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Main" component={MainNavigator} options={{ animation: 'fade' }} />
              <Stack.Screen
                name="LogDay"
                component={LogDayScreen}
                // A reminder for another day opens its own form instead of reusing an open one.
                getId={({ params }) => params.dayKey}
                options={{ presentation: 'modal' }}
              />
            </>
          ) : (
            <>
              <Stack.Screen name="Onboarding" component={WelcomeScreen} />
              <Stack.Screen name="OnboardingReminders" component={RemindersScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
      <ThemeContext value={isOnboarded ? colors : BRAND_COLORS}>
        <ToastHost bottomOffset={insets.bottom + TOAST_OFFSET} />
      </ThemeContext>
    </>
  );
}
