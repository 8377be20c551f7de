import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { ListRow } from '@/components/ui/ListRow';
import {
  createAccountAvatar,
  type Friendship,
  type RequestResponse,
} from '@/domain/friends/friendship';
import { Avatar } from '@/features/members';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { useFriendAction } from './useFriendAction';

interface IncomingRequestCardProps {
  request: Friendship;
  /** What a friend can see, such as "Sam’s readings". */
  sharedReadings: string;
  /** Only the first request has the screen's filled button. */
  isFirst: boolean;
}

export function IncomingRequestCard({
  request,
  sharedReadings,
  isFirst,
}: IncomingRequestCardProps): ReactElement {
  const { friendId, displayName } = request;
  const { friends } = useServices();
  const showToast = useToast();
  const [lastResponse, setLastResponse] = useState<RequestResponse>();
  const sendResponse = useFriendAction(async (response: RequestResponse) => {
    setLastResponse(response);
    await friends.respondToRequest(friendId, response);
    showToast(response === 'accepted' ? `You and ${displayName} are friends` : 'Request declined');
  });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar member={createAccountAvatar(displayName)} />}
        title={displayName}
        subtitle={`Would see ${sharedReadings}`}
      />
      <Column gap={8}>
        <Grid columnCount={2} gap={8}>
          <Button
            label="Decline"
            aria-label={`Decline ${displayName}`}
            variant="tinted"
            isSmall
            isBusy={sendResponse.isPending && lastResponse === 'declined'}
            onPress={() => sendResponse.run('declined')}
          />
          <Button
            label="Accept"
            aria-label={`Accept ${displayName}`}
            variant={isFirst ? 'filled' : 'tinted'}
            isSmall
            isBusy={sendResponse.isPending && lastResponse === 'accepted'}
            onPress={() => sendResponse.run('accepted')}
          />
        </Grid>
        <FieldMessage error={sendResponse.error} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4, paddingBottom: 14 } });
