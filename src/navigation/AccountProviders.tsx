import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { invalidateQueries } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { ServicesContext } from '@/hooks/useServices';
import type { AccountServices } from '@/services/accountServices';

import { AppShell } from './AppShell';

export function AccountProviders({
  services,
  children,
}: PropsWithChildren<{ services: AccountServices }>): ReactElement {
  const { logError } = usePlatform();
  const [queryClient] = useState(() => createQueryClient(logError));
  const appearance = useStore(services.settings, (settings) => settings.appearance);
  const themeColour = useStore(services.settings, (settings) => settings.themeColour);
  const isContentHidden = useStore(services.lock, (lock) => lock.isLocked || lock.isCovered);

  useEffect(() => {
    const unsubscribe = services.database.subscribe(
      (commit) => void invalidateQueries(queryClient, commit),
    );
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [queryClient, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AppShell
          appearance={appearance}
          themeColour={themeColour}
          isContentHidden={isContentHidden}
        >
          {children}
        </AppShell>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** The queries read SQLite: they run offline, and only a commit makes them stale. */
function createQueryClient(logError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
