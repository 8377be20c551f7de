import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatFriendCode } from '@/domain/friends/friendCode';
import { createAccountAvatar, type FriendProfile } from '@/domain/friends/friendship';
import { Avatar } from '@/features/members';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { useFriendAction } from './useFriendAction';

interface SendRequestDialogProps {
  addressee: FriendProfile;
  /** What a friend can see, such as "Sam’s readings". */
  sharedReadings: string;
  onSent(): void;
  onClose(): void;
}

export function SendRequestDialog({
  addressee: { friendCode, displayName },
  sharedReadings,
  onSent,
  onClose,
}: SendRequestDialogProps): ReactElement {
  const { friends } = useServices();
  const showToast = useToast();
  const sendRequest = useFriendAction(async () => {
    await friends.sendRequest(friendCode);
    onSent();
    showToast(`Request sent to ${displayName}`);
  });

  return (
    <Dialog
      title="Add a friend"
      onClose={onClose}
      actions={
        <Button label="Send request" isBusy={sendRequest.isPending} onPress={sendRequest.run} />
      }
    >
      <ListRow
        leading={<Avatar member={createAccountAvatar(displayName)} size={48} />}
        title={displayName}
        subtitle={formatFriendCode(friendCode)}
      />
      <Text color="foregroundSecondary">
        If they accept, they’ll see {sharedReadings}, and you’ll see the readings they share.
      </Text>
      {sendRequest.error !== undefined && <Notice title={sendRequest.error} />}
    </Dialog>
  );
}
