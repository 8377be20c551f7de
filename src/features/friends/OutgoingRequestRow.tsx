import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { createAccountAvatar, type Friendship } from '@/domain/friends/friendship';
import { Avatar } from '@/features/members';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTheme } from '@/theme/theme';

import { useFriendAction } from './useFriendAction';

export function OutgoingRequestRow({ request }: { request: Friendship }): ReactElement {
  const { friendId, displayName } = request;
  const isDeclined = request.status === 'declined';
  const actionLabel = isDeclined ? 'Dismiss' : 'Withdraw';
  const { friends } = useServices();
  const { colors } = useTheme();
  const showToast = useToast();
  const removeRequest = useFriendAction(async () => {
    await friends.removeRequest(friendId);
    if (!isDeclined) showToast('Request withdrawn');
  });

  return (
    <View>
      <ListRow
        leading={<Avatar member={createAccountAvatar(displayName)} />}
        title={displayName}
        subtitle={isDeclined ? 'Declined your request' : 'Waiting for a reply'}
        trailing={
          removeRequest.isPending ? (
            <ActivityIndicator aria-label="Removing" color={colors.accent} />
          ) : (
            <TextButton
              label={actionLabel}
              aria-label={`${actionLabel} request to ${displayName}`}
              onPress={removeRequest.run}
            />
          )
        }
      />
      {removeRequest.error !== undefined && (
        <View style={styles.error}>
          <FieldMessage error={removeRequest.error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: 12 } });
