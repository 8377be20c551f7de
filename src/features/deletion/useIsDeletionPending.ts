import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

/** Returns whether this phone has asked to delete the account and waits for the server. */
export function useIsDeletionPending(): boolean {
  return useStore(useServices().deletion, ({ status }) => status === 'requested');
}
