import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import type { Friendship } from '@/domain/friends/friendship';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { useFriendAction } from './useFriendAction';

interface RemoveFriendDialogProps {
  friend: Friendship;
  /** Called after `onClose`. */
  onRemoved?(): void;
  onClose(): void;
}

export function RemoveFriendDialog({
  friend: { friendId, displayName },
  onRemoved,
  onClose,
}: RemoveFriendDialogProps): ReactElement {
  const { friends } = useServices();
  const showToast = useToast();
  const removeFriend = useFriendAction(async () => {
    await friends.removeFriend(friendId);
    onClose();
    onRemoved?.();
    showToast(`${displayName} removed`);
  });

  return (
    <ConfirmDialog
      title={`Remove ${displayName}?`}
      message="You’ll stop seeing each other’s readings straight away. To be friends again, one of you sends a new request."
      confirmLabel="Remove"
      isDestructive
      isBusy={removeFriend.isPending}
      onConfirm={removeFriend.run}
      onCancel={onClose}
    >
      {removeFriend.error !== undefined && <Notice title={removeFriend.error} />}
    </ConfirmDialog>
  );
}
