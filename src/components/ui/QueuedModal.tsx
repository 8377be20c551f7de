import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Modal } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useContentVisibility } from '@/hooks/useContentVisibility';

import { ProtectedView } from './ProtectedView';
import { ToastOutlet } from './Toast';

function createModalQueue(): StoreApi<{ modalIds: string[] }> {
  return createStore(() => ({ modalIds: [] as string[] }));
}

const ModalQueueContext = createContext(createModalQueue());

/**
 * A transparent native modal. iOS refuses to present one beside another, so it waits until the
 * earlier ones have unmounted. A modal among its `children` is presented above it at once.
 */
export function QueuedModal({
  onClose,
  children,
}: PropsWithChildren<{ onClose(): void }>): ReactElement {
  const id = useId();
  const queue = use(ModalQueueContext);
  const [childQueue] = useState(createModalQueue);
  const isFirstInQueue = useStore(queue, ({ modalIds }) => modalIds[0] === id);
  const isLocked = useContentVisibility() === 'locked';

  useLayoutEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, id] }));
    return () =>
      queue.setState(({ modalIds }) => ({ modalIds: modalIds.filter((other) => other !== id) }));
  }, [id, queue]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFirstInQueue}
      onRequestClose={isLocked ? BackHandler.exitApp : onClose}
    >
      <ModalQueueContext value={childQueue}>
        {/* Locking does not dismiss the modal: iOS would dismiss only a sheet that is above it. */}
        <ProtectedView>
          {children}
          <ToastOutlet />
        </ProtectedView>
      </ModalQueueContext>
    </Modal>
  );
}
