import type NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonlyStore';

export type NetworkStore = ReadonlyStore<{ isOnline: boolean }>;

/** An unknown connection counts as online, so that a request is tried. */
export function createNetworkStore(library: typeof NetInfo): NetworkStore {
  const store = createStore(() => ({ isOnline: true }));
  library.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );
  return store;
}
