import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';

import { AppProviders } from './src/AppProviders';
import { setApiUrl } from './src/api/client';
import { restoreOfflineCache } from './src/api/offlineCache';
import { createQueryClient } from './src/api/queryClient';
import { useServerConnection } from './src/api/useServerConnection';
import { AppNavigator } from './src/navigation/AppNavigator';
import { useBotHost } from './src/platform/host/useBotHost';
import { useUploadUnsentDrafts } from './src/screens/editor/draft/useUploadUnsentDrafts';
import { usePreferences } from './src/store/preferences';
import { restoreSession } from './src/store/session';
import { useAppFonts } from './src/theme/useAppFonts';
import { useSessionCleanup } from './src/useSessionCleanup';

SplashScreen.preventAutoHideAsync();

const ConnectedApp = () => {
  useServerConnection();
  useSessionCleanup();
  useBotHost();
  useUploadUnsentDrafts();
  useEffect(() => SplashScreen.hide(), []);
  return <AppNavigator />;
};

/** @param {{services: import('./src/services').Services}} props */
export const App = ({ services }) => {
  const areFontsReady = useAppFonts();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  // A layout effect runs before any query starts, also after a Fast Refresh.
  useLayoutEffect(() => setApiUrl(services.apiUrl), [services]);

  useEffect(() => {
    // Unreadable storage leaves the defaults: signed out, system theme.
    Promise.allSettled([
      restoreSession().then(() => restoreOfflineCache(queryClient)),
      usePreferences.persist.rehydrate()
    ]).then(() => setIsRestored(true));
  }, [queryClient]);

  if (!areFontsReady || !isRestored) return null;

  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ConnectedApp />
    </AppProviders>
  );
};
