import { useEffect } from 'react';

import { getSharing, type ServerSharedMember, type Sharing } from '@/domain/friends/sharing';
import { useMembers } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';

/** Returns what friends can see. It starts a download if another phone has changed that. */
export function useSharing(serverMembers: ServerSharedMember[]): Sharing {
  const { sync } = useServices();
  const sharing = getSharing(useMembers(), serverMembers);
  const { isPhoneOutdated } = sharing;

  useEffect(() => {
    if (isPhoneOutdated) void sync.synchronize();
  }, [isPhoneOutdated, sync]);

  return sharing;
}
