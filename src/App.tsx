import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/launch/CrashScreen';
import type { Services } from './services/Services';
import { createRuntime, RuntimeContext } from './state/runtime';
import { DARK_COLORS, LIGHT_COLORS } from './theme/colors';
import { ThemeContext } from './theme/useTheme';

interface AppProps {
  services: Services;
}

/** Mounted inside the error boundary, so recovering from a crash reloads all state from storage. */
function AppContent({ services }: AppProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <RootNavigator />
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function App({ services }: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: colors.background }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeContext value={colors}>
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={error => services.logger.logError('Rendering failed', error)}
        >
          <AppContent services={services} />
        </ErrorBoundary>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
