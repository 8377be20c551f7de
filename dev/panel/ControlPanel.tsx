import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Flex';
import { ModalQueueProvider } from '@/components/ui/QueuedModal';
import { ToastProvider } from '@/components/ui/Toast';
import { PlatformContext } from '@/hooks/usePlatform';
import type { Platform } from '@/platform/platform';
import { CARD_GAP, SCREEN_MARGIN } from '@/theme/layout';

interface ControlPanelProps extends PropsWithChildren {
  platform: Platform;
  /** Hides the controls behind a handle in the screen's margin, where the app has no control. */
  isCollapsed: boolean;
}

export function ControlPanel({ platform, isCollapsed, children }: ControlPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PlatformContext value={platform}>
      <ToastProvider isSuspended={false}>
        <ModalQueueProvider>
          {isCollapsed ? (
            <Pressable
              testID="control-panel-handle"
              role="button"
              aria-label="Open the control panel"
              onPress={() => setIsOpen(true)}
              style={styles.handle}
            />
          ) : (
            <Column gap={CARD_GAP}>{children}</Column>
          )}
          {isOpen && (
            <Dialog title="Control panel" onClose={() => setIsOpen(false)}>
              {children}
            </Dialog>
          )}
        </ModalQueueProvider>
      </ToastProvider>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: SCREEN_MARGIN - 3,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#80808099',
  },
});
