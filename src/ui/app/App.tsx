import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { type AppData, AppDataContext, loadAppData, startAppData } from '@data/appData';
import { useMatchPolling } from '@data/queries/tournament';
import type { AppServices } from '@domain/services';
import { useAlerts } from '@ui/features/alerts/hooks/useAlerts';
import { usePermissionPrompt } from '@ui/features/alerts/hooks/usePermissionPrompt';
import { DiscardedEditNotice } from '@ui/features/predictions/components/DiscardedEditNotice';
import { usePreferenceSynchronization } from '@ui/features/settings/hooks/usePreferenceSynchronization';
import { AppSizeProvider } from '@ui/shared/components/AppSizeProvider';
import { ToastProvider } from '@ui/shared/components/ToastProvider';
import { LocaleProvider } from '@ui/shared/i18n/LocaleProvider';
import { FONT_FILES } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

import { ErrorBoundary } from './ErrorBoundary';
import { RootStack } from './RootStack';

export function App({ services }: { services: AppServices }): ReactNode {
  const { colors, isDark } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const appData = useStartedAppData(services);
  // A font that fails to load falls back to the system's.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppSizeProvider device={services.device}>
          {appData && canRenderText && <LoadedApp appData={appData} />}
        </AppSizeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp({ appData }: { appData: AppData }): ReactNode {
  return (
    <AppDataContext value={appData}>
      <QueryClientProvider client={appData.queryClient}>
        <LocaleProvider>
          <ErrorBoundary>
            <BackgroundTasks />
            <ToastProvider>
              <RootStack />
              <DiscardedEditNotice />
            </ToastProvider>
          </ErrorBoundary>
        </LocaleProvider>
      </QueryClientProvider>
    </AppDataContext>
  );
}

function useStartedAppData(services: AppServices): AppData | undefined {
  const [appData, setAppData] = useState<AppData>();
  useEffect(() => void loadAppData(services).then(setAppData), [services]);
  useEffect(() => appData && startAppData(appData), [appData]);
  return appData;
}

function BackgroundTasks(): ReactNode {
  useMatchPolling();
  usePreferenceSynchronization();
  useAlerts();
  usePermissionPrompt();
  return null;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
