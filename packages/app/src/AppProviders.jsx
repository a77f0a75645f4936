import './i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ActionMenuProvider } from './components/ActionMenu';
import { RecoveryScreen } from './components/RecoveryScreen';
import { ToastHost } from './components/Toast';
import { ServicesContext } from './services';
import { applyTheme } from './theme/applyTheme';
import { useTheme } from './theme/useTheme';

export const AppProviders = ({
  services,
  queryClient,
  initialMetrics,
  children
}) => {
  const { preference, scheme, colors } = useTheme();

  // Before the paint, so that classes and `colors` change in the same frame.
  useLayoutEffect(
    () => applyTheme({ preference, scheme, colors }),
    [preference, scheme, colors]
  );

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ActionMenuProvider>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                {children}
              </ErrorBoundary>
            </ActionMenuProvider>
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
