import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns whether this phone holds only a part of the account's readings so far. */
export function useIsRestorePending(): boolean {
  return useStore(useServices().sync, (state) => state.isRestorePending);
}
