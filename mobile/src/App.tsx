import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastHost } from './components/feedback/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { EnvironmentContext, type Environment } from './providers/environment';
import { SessionProvider } from './providers/SessionProvider';
import { ThemeProvider } from './providers/ThemeProvider';

export function App({ device, settings }: Environment) {
  const environment = useMemo(() => ({ device, settings }), [device, settings]);
  return (
    <EnvironmentContext value={environment}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary onError={(error) => device.crashReporter.reportError(error)}>
              <SessionProvider>
                <StatusBar style="light" />
                <RootNavigator />
              </SessionProvider>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </EnvironmentContext>
  );
}
