import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import {
  findPrimaryMember,
  type Friend,
  MAX_SHARED_MEMBER_COUNT,
  type SharedMember,
} from '@/domain/friends/friendship';
import { MemberDropdown } from '@/features/members';
import type { StackScreenProps } from '@/routes';

import { ConnectionNotice } from './ConnectionNotice';
import { NotLoadedCard } from './NotLoadedCard';
import { useFriend } from './queries';
import { RemoveFriendDialog } from './RemoveFriendDialog';
import { SharedMemberResults } from './SharedMemberResults';

const SKELETON_HEIGHTS = [100, 250, 280];

export function FriendDetailScreen({
  navigation,
  route,
}: StackScreenProps<'FriendDetail'>): ReactElement {
  const { friendId } = route.params;
  const query = useFriend(friendId);
  const [memberId, setMemberId] = useState<string>();
  // The dialog holds its own copy, because the friend leaves the cache before the removal resolves.
  const [friendToRemove, setFriendToRemove] = useState<Friend | null>(null);

  const members = query.data?.sharedMembers ?? [];
  const primaryMember = query.data ? findPrimaryMember(query.data) : undefined;
  const member = members.find(({ id }) => id === memberId) ?? primaryMember;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={query.data?.displayName ?? 'Friend'} onBack={navigation.goBack}>
          {member && members.length > 1 && (
            <MemberDropdown member={member} members={members} onSelect={setMemberId} />
          )}
        </ScreenHeader>
      }
    >
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(friend) =>
          friend ? (
            <>
              <FriendResults friend={friend} member={member} />
              <ListCard>
                <ListRow
                  title="Remove friend"
                  icon="person-remove-outline"
                  color="danger"
                  trailing={null}
                  onPress={() => setFriendToRemove(friend)}
                />
              </ListCard>
            </>
          ) : (
            <FriendshipEndedCard onBack={navigation.goBack} />
          )
        }
      </QueryView>
      {friendToRemove && (
        <RemoveFriendDialog
          friend={friendToRemove}
          onRemoved={closeScreen}
          onClose={() => setFriendToRemove(null)}
        />
      )}
    </Screen>
  );
}

interface FriendResultsProps {
  friend: Friend;
  member: SharedMember | undefined;
}

function FriendResults({ friend, member }: FriendResultsProps): ReactElement {
  if (friend.sharedMembers === null) {
    return (
      <NotLoadedCard
        offlineMessage={`Connect to the internet to see what ${friend.displayName} shares.`}
        skeletonHeights={SKELETON_HEIGHTS}
      />
    );
  }
  return (
    <>
      <ConnectionNotice />
      {member ? (
        <SharedMemberResults key={member.id} friendName={friend.displayName} member={member} />
      ) : (
        <Card isLeading>
          <EmptyState
            illustration="eye-off-outline"
            title="Nothing shared yet"
            message={`Readings appear here when ${friend.displayName} turns on “Share with friends” for a member.`}
          />
        </Card>
      )}
      {friend.sharedMembers.length >= MAX_SHARED_MEMBER_COUNT && (
        <Footnote>Barefoot shows up to {MAX_SHARED_MEMBER_COUNT} of a friend’s members.</Footnote>
      )}
    </>
  );
}

function FriendshipEndedCard({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Card isLeading>
      <EmptyState
        illustration="people-outline"
        title="No longer friends"
        message="Their readings are gone from this phone, and they can’t see yours."
      >
        <Button label="Back to Friends" onPress={onBack} />
      </EmptyState>
    </Card>
  );
}
