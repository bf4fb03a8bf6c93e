import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { connectQueryManagers } from '../api/queryClient';
import { FEATURES } from '../navigation/features';
import { createSessionStore } from '../store/sessionStore';
import { FONT_ASSETS } from '../theme/fonts';
import { useEnvironment } from './environment';
import { SessionContext } from './sessionContext';
import { useLanguageSetup } from './useLanguageSetup';

/** Keeps the splash screen up while the fonts, the language, the session and its cache load in parallel. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const environment = useEnvironment();
  const { network } = environment.device;
  const [sessionStore] = useState(() => createSessionStore(environment, FEATURES));
  const { scope, restoreSession } = useStore(sessionStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLanguageReady = useLanguageSetup();
  const isReady = scope !== null && isLanguageReady && (areFontsLoaded || fontError !== null);

  useEffect(() => connectQueryManagers(network), [network]);

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  useEffect(() => {
    // The cleanup also runs when the first screen throws, and then uncovers the error boundary.
    if (!isReady) return () => SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SessionContext key={scope.session?.accountId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
