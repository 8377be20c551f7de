import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ScreenBackground } from './components/ui/ScreenBackground';
import { DEFAULT_SETTINGS } from './domain/settings/settings';
import { PrivacyLinkModal } from './features/about';
import { SignInScreen } from './features/auth';
import { RecoveryScreen } from './features/backup';
import { PlatformContext } from './hooks/usePlatform';
import { AccountProviders } from './navigation/AccountProviders';
import { AccountRoot } from './navigation/AccountRoot';
import { AppShell } from './navigation/AppShell';
import type { Platform } from './platform/platform';
import type { Session } from './services/auth/session';
import { FONT_FILES } from './theme/fontFiles';

interface AppProps {
  platform: Platform;
  session: Session;
}

/** The entry point supplies the props and the safe-area context. */
export function App({ platform, session }: AppProps): ReactElement | null {
  const state = useStore(session);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    session.start();
    return () => void session.stop();
  }, [session]);
  useEffect(() => {
    if (canRender && state.status !== 'loading') SplashScreen.hide();
  }, [canRender, state.status]);

  if (!canRender) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PlatformContext value={platform}>
          {state.status === 'open' ? (
            <AccountProviders key={state.services.account.id} services={state.services}>
              <AccountRoot />
            </AccountProviders>
          ) : (
            <AppShell
              appearance={DEFAULT_SETTINGS.appearance}
              themeColour={DEFAULT_SETTINGS.themeColour}
            >
              {state.status === 'loading' && <ScreenBackground />}
              {state.status === 'signedOut' && <SignInScreen outcome={state.outcome} />}
              {(state.status === 'failed' || state.status === 'damaged') && (
                <RecoveryScreen
                  isDatabaseDamaged={state.status === 'damaged'}
                  onRetry={session.retry}
                  onRestore={session.restoreDatabase}
                />
              )}
              {state.status !== 'loading' && <PrivacyLinkModal />}
            </AppShell>
          )}
        </PlatformContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
