import { formatInvitation } from '@/domain/friends/friendCode';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';

/** Returns the function that opens the system share sheet with an invitation. */
export function useShareCode(friendCode: string): () => void {
  const { systemActions } = usePlatform();
  const invitation = formatInvitation(friendCode);
  return useAction(() => systemActions.shareText(invitation), 'Couldn’t share. Try again.').run;
}
