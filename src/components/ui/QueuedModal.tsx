import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useContentVisibility } from '@/hooks/useContentVisibility';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { ProtectedView } from './ProtectedView';
import { ToastOutlet } from './Toast';

/** iOS dismisses asynchronously, and React Native sends no `onDismiss` to an unmounted modal. */
const IOS_DISMISSAL_MS = 250;

type ModalQueue = StoreApi<{ modalIds: string[] }>;

const ModalQueueContext = createContext<ModalQueue | null>(null);

/** Holds the queue of the modals that one view controller presents. */
export function ModalQueueProvider({ children }: PropsWithChildren): ReactElement {
  const [queue] = useState<ModalQueue>(() => createStore(() => ({ modalIds: [] as string[] })));
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/**
 * A transparent native modal. iOS refuses to present one beside another, so it waits until the
 * earlier ones are dismissed. A modal among its `children` is presented above it at once.
 */
export function QueuedModal({
  onClose,
  children,
}: PropsWithChildren<{ onClose(): void }>): ReactElement {
  const id = useId();
  const queue = useRequiredContext(ModalQueueContext, 'ModalQueueContext');
  const isFirstInQueue = useStore(queue, ({ modalIds }) => modalIds[0] === id);
  const isLocked = useContentVisibility() === 'locked';
  const isFocused = useIsScreenFocused();

  useLayoutEffect(() => {
    // iOS presents no modal from a covered screen, so that one would block the queue.
    if (!isFocused) return undefined;
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, id] }));
    function leaveQueue(): void {
      queue.setState(({ modalIds }) => ({ modalIds: modalIds.filter((other) => other !== id) }));
    }
    return () => {
      const wasPresented = queue.getState().modalIds[0] === id;
      if (wasPresented && Platform.OS === 'ios') setTimeout(leaveQueue, IOS_DISMISSAL_MS);
      else leaveQueue();
    };
  }, [id, isFocused, queue]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFirstInQueue}
      onRequestClose={isLocked ? BackHandler.exitApp : onClose}
    >
      <ModalQueueProvider>
        {/* Locking does not dismiss the modal: iOS would dismiss only a sheet that is above it. */}
        <ProtectedView>
          {children}
          <ToastOutlet />
        </ProtectedView>
      </ModalQueueProvider>
    </Modal>
  );
}
