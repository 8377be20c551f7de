import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ErrorCard } from '@/components/ui/ErrorCard';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { findFriendProfile, listFriendships } from '@/db/friendQueries';
import { friendProfile, friendships } from '@/db/schema/friends';
import type { Friend, FriendProfile } from '@/domain/friends/friendship';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';

import { ConnectionNotice } from './ConnectionNotice';
import { FriendCodeCard } from './FriendCodeCard';
import { FriendList } from './FriendList';
import { FriendSearch } from './FriendSearch';
import { IncomingRequestCard } from './IncomingRequestCard';
import { NoFriendsCard } from './NoFriendsCard';
import { NotLoadedCard } from './NotLoadedCard';
import { OutgoingRequestRow } from './OutgoingRequestRow';
import { useFriendConnection } from './useFriendConnection';

const SKELETON_HEIGHTS = [130, 48, 180];

export function FriendsScreen(): ReactElement {
  const query = useDatabaseQuery(['friends'], [friendProfile, friendships], async (db) => ({
    profile: await findFriendProfile(db),
    friendships: await listFriendships(db),
  }));
  return (
    <Screen header={<ScreenHeader title="Friends" />}>
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(data) => <FriendsContent {...data} />}
      </QueryView>
    </Screen>
  );
}

interface FriendsContentProps {
  profile: FriendProfile | null;
  friendships: Friend[];
}

function FriendsContent({ profile, friendships }: FriendsContentProps): ReactElement {
  if (!profile) return <MissingProfileCard />;
  const incomingRequests = friendships.filter(({ status }) => status === 'incoming');
  const outgoingRequests = friendships.filter(({ status }) => status === 'outgoing');
  const friends = friendships.filter(({ status }) => status === 'accepted');

  return (
    <>
      <ConnectionNotice />
      <FriendCodeCard {...profile} />
      <FriendSearch />
      {friendships.length === 0 && <NoFriendsCard friendCode={profile.friendCode} />}
      {incomingRequests.length > 0 && <SectionHeader title="Requests" />}
      {incomingRequests.map((request, index) => (
        <IncomingRequestCard key={request.friendId} request={request} isFirst={index === 0} />
      ))}
      {friends.length > 0 && <FriendList friends={friends} />}
      {outgoingRequests.length > 0 && (
        <>
          <SectionHeader title="Sent requests" />
          <ListCard>
            {outgoingRequests.map((request) => (
              <OutgoingRequestRow key={request.friendId} request={request} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

/** A new account gets its friend code from the first sync pass that succeeds. */
function MissingProfileCard(): ReactElement {
  const { sync } = useServices();
  const hasSyncFailed = useStore(sync, (state) => state.hasLastPassFailed);
  const connection = useFriendConnection();

  if (connection === 'live' && hasSyncFailed) {
    return <ErrorCard title="Couldn’t get your friend code" onRetry={sync.synchronize} />;
  }
  return (
    <NotLoadedCard
      offlineMessage="Connect to the internet to get your friend code and add friends."
      skeletonHeights={SKELETON_HEIGHTS}
    />
  );
}
