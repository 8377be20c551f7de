import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ErrorCard } from '@/components/ui/ErrorCard';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { describeReadingsOf } from '@/domain/friends/sharing';
import { useServices } from '@/hooks/useServices';

import { ConnectionNotice } from './ConnectionNotice';
import { FriendCodeCard } from './FriendCodeCard';
import { FriendList } from './FriendList';
import { FriendSearch } from './FriendSearch';
import { IncomingRequestCard } from './IncomingRequestCard';
import { NoFriendsCard } from './NoFriendsCard';
import { NotLoadedCard } from './NotLoadedCard';
import { OutgoingRequestRow } from './OutgoingRequestRow';
import { type FriendsOverview, useFriendsOverview } from './queries';
import { useFriendConnection } from './useFriendConnection';
import { useSharing } from './useSharing';

const SKELETON_HEIGHTS = [130, 48, 180];

export function FriendsScreen(): ReactElement {
  const query = useFriendsOverview();
  return (
    <Screen header={<ScreenHeader title="Friends" />}>
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(data) => <FriendsContent {...data} />}
      </QueryView>
    </Screen>
  );
}

function FriendsContent({ profile, friendships, serverMembers }: FriendsOverview): ReactElement {
  const { visibleNames, pendingUnshareNames } = useSharing(serverMembers);
  if (!profile) return <MissingProfileCard />;

  const sharedReadings = describeReadingsOf(visibleNames);
  const incomingRequests = friendships.filter(({ status }) => status === 'incoming');
  const outgoingRequests = friendships.filter(
    ({ status }) => status === 'outgoing' || status === 'declined',
  );
  const friends = friendships.filter(({ status }) => status === 'accepted');
  const hasFriends = friends.length > 0;
  const requestSection = incomingRequests.length > 0 && (
    <>
      <SectionHeader title="Requests" />
      {incomingRequests.map((request, index) => (
        <IncomingRequestCard
          key={request.friendId}
          request={request}
          sharedReadings={sharedReadings}
          isFirst={index === 0}
        />
      ))}
    </>
  );

  return (
    <>
      <ConnectionNotice />
      {hasFriends && (
        <>
          {pendingUnshareNames.length > 0 && (
            <Notice
              icon="eye"
              title="Not private yet"
              message={`Friends may still see ${describeReadingsOf(pendingUnshareNames)} until your change is backed up.`}
            />
          )}
          {requestSection}
          <FriendList friends={friends} sharedReadings={sharedReadings} />
          <SectionHeader title="Add friends" />
        </>
      )}
      <FriendCodeCard {...profile} isLeading={!hasFriends} />
      <FriendSearch sharedReadings={sharedReadings} />
      {friendships.length === 0 && <NoFriendsCard friendCode={profile.friendCode} />}
      {!hasFriends && requestSection}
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
