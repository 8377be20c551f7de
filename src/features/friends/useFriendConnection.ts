import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { FriendConnection } from '@/services/friends/friendService';

export function useFriendConnection(): FriendConnection {
  return useStore(useServices().friends, (state) => state.connection);
}
