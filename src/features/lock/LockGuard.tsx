import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ContentVisibilityContext } from '@/components/contentVisibility';
import { PrivacyCover } from '@/components/PrivacyCover';
import { useServices, useSetting } from '@/hooks/useServices';

import { LockScreen } from './LockScreen';

/** Draws the lock screen and the app-switcher cover. `children` stay mounted, so no input is lost. */
export function LockGuard({ children }: PropsWithChildren): ReactElement {
  const { lock, logError, screenCapture } = useServices();
  const lockEnabled = useSetting('lockEnabled');
  const { isLocked, isCovered, timeoutCount } = useStore(lock);
  const visibility = isCovered ? 'covered' : 'visible';

  useEffect(() => {
    if (!lockEnabled) return undefined;
    screenCapture.setBlocked(true).catch(logError);
    return () => void screenCapture.setBlocked(false).catch(logError);
  }, [lockEnabled, logError, screenCapture]);

  return (
    <>
      <ContentVisibilityContext value={isLocked ? 'locked' : visibility}>
        {/* A view that is flattened only while unlocked would reattach its native children. */}
        <View
          collapsable={false}
          aria-hidden={isLocked}
          style={[styles.content, isLocked && styles.hidden]}
        >
          {children}
        </View>
      </ContentVisibilityContext>
      <ContentVisibilityContext value={visibility}>
        {/* The key discards an abandoned passcode reset. */}
        {isLocked && <LockScreen key={timeoutCount} />}
      </ContentVisibilityContext>
      {isCovered && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
