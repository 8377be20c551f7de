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
  const { friends } = useServices();
  const { colors } = useTheme();
  const showToast = useToast();
  const withdrawRequest = useFriendAction(async () => {
    await friends.removeFriend(friendId);
    showToast('Request withdrawn');
  });

  return (
    <View>
      <ListRow
        leading={<Avatar member={createAccountAvatar(displayName)} />}
        title={displayName}
        subtitle="Waiting for a reply"
        trailing={
          withdrawRequest.isPending ? (
            <ActivityIndicator aria-label="Withdrawing" color={colors.accent} />
          ) : (
            <TextButton
              label="Withdraw"
              aria-label={`Withdraw request to ${displayName}`}
              onPress={withdrawRequest.run}
            />
          )
        }
      />
      {withdrawRequest.error !== undefined && (
        <View style={styles.error}>
          <FieldMessage error={withdrawRequest.error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: 12 } });
