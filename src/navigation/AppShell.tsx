import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FailureScreen } from '@/components/ui/FailureScreen';
import { ModalQueueProvider } from '@/components/ui/QueuedModal';
import { ToastProvider } from '@/components/ui/Toast';
import { usePlatform } from '@/hooks/usePlatform';
import { ThemeProvider, useTheme } from '@/theme/theme';

interface AppShellProps extends ComponentProps<typeof ThemeProvider> {
  /** True under the lock screen and the app-switcher cover. */
  isContentHidden?: boolean;
}

/** What every screen needs, signed in or not: the theme, toasts and recovery from a render error. */
export function AppShell({
  children,
  appearance,
  themeColour,
  isContentHidden = false,
}: AppShellProps): ReactElement {
  const { logError, systemUi } = usePlatform();
  useEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);

  return (
    <ThemeProvider appearance={appearance} themeColour={themeColour}>
      <SystemBars />
      <ToastProvider isSuspended={isContentHidden}>
        <ErrorBoundary
          onError={logError}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen title="Something went wrong" onRetry={resetErrorBoundary} />
          )}
        >
          <ModalQueueProvider>{children}</ModalQueueProvider>
        </ErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  );
}

function SystemBars(): ReactElement {
  const { logError, systemUi } = usePlatform();
  const { scheme, colors } = useTheme();
  useEffect(() => {
    systemUi.setRootBackgroundColor(colors.background).catch(logError);
  }, [colors.background, logError, systemUi]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
