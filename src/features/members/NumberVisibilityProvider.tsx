import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { NumberVisibilityContext } from '@/hooks/useNumberVisibility';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

export function NumberVisibilityProvider({ children }: PropsWithChildren): ReactElement {
  const { appState } = usePlatform();
  const { settings } = useServices();
  const [revealedMemberId, setRevealedMemberId] = useState<string | null>(null);

  useEffect(
    () =>
      appState.subscribe(({ status }) => {
        if (status === 'background') setRevealedMemberId(null);
      }),
    [appState],
  );
  useEffect(
    () =>
      settings.subscribe((current, previous) => {
        if (current.selectedMemberId !== previous.selectedMemberId) setRevealedMemberId(null);
      }),
    [settings],
  );

  return (
    <NumberVisibilityContext
      value={{
        areNumbersHidden: ({ id, hidesNumbers }) => hidesNumbers && id !== revealedMemberId,
        showNumbers: setRevealedMemberId,
      }}
    >
      {children}
    </NumberVisibilityContext>
  );
}
