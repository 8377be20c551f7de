import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import type { Dependencies } from '../accountContext';

/**
 * Makes Firestore reconnect now. On React Native the SDK gets no connectivity signal, so after a
 * failure it rejects every read until its own backoff of up to a minute ends.
 */
export async function restartNetwork(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** Passes each change of `network` on to Firestore. Returns the function that stops it. */
export function forwardConnectivity({
  firebase: { firestore },
  logError,
  network,
}: Dependencies<'firebase' | 'logError' | 'network'>): () => void {
  let isDisabled = false;
  const unsubscribe = network.subscribe(({ isOnline }, previous) => {
    if (isOnline === previous.isOnline) return;
    isDisabled = !isOnline;
    (isOnline ? restartNetwork(firestore) : disableNetwork(firestore)).catch(logError);
  });
  return () => {
    unsubscribe();
    // The next account that signs in uses the same client.
    if (isDisabled) enableNetwork(firestore).catch(logError);
    isDisabled = false;
  };
}
