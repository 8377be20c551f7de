import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { ProtectedView } from '@/components/ui/ProtectedView';
import { type Protection, ProtectionContext } from '@/hooks/useContentVisibility';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices, useSetting } from '@/hooks/useServices';

import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

const VISIBLE: Protection = { visibility: 'visible' };
const COVERED: Protection = { visibility: 'covered', overlay: <PrivacyCover /> };

/** Puts the lock screen and the app-switcher cover above `children` and their dialogs. */
export function LockGuard({ children }: PropsWithChildren): ReactElement {
  const { logError, screenCapture } = usePlatform();
  const { lock } = useServices();
  const lockEnabled = useSetting('lockEnabled');
  const { isLocked, isCovered, timeoutCount } = useStore(lock);

  useEffect(() => {
    if (!lockEnabled) return undefined;
    screenCapture.setBlocked(true).catch(logError);
    return () => void screenCapture.setBlocked(false).catch(logError);
  }, [lockEnabled, logError, screenCapture]);

  const switcherProtection = isCovered ? COVERED : VISIBLE;
  const lockScreen = (
    <ProtectionContext value={switcherProtection}>
      {/* The key discards an abandoned passcode reset. */}
      <LockScreen key={timeoutCount} />
      {switcherProtection.overlay}
    </ProtectionContext>
  );

  return (
    <ProtectionContext
      value={isLocked ? { visibility: 'locked', overlay: lockScreen } : switcherProtection}
    >
      <ProtectedView>{children}</ProtectedView>
    </ProtectionContext>
  );
}
