import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { Skeleton } from '@/components/ui/QueryView';
import { useServices } from '@/hooks/useServices';

import { useFriendConnection } from './useFriendConnection';

interface NotLoadedCardProps {
  offlineMessage: string;
  skeletonHeights: number[];
}

/** The loading, offline or failed state of friend data that has no cached copy. */
export function NotLoadedCard({
  offlineMessage,
  skeletonHeights,
}: NotLoadedCardProps): ReactElement {
  const { friends } = useServices();
  const connection = useFriendConnection();

  if (connection === 'failed') {
    return <ErrorCard title="Couldn’t load this" onRetry={friends.reconnect} />;
  }
  if (connection !== 'offline') return <Skeleton heights={skeletonHeights} />;
  return (
    <Card isLeading>
      <EmptyState illustration="cloud-offline-outline" title="Offline" message={offlineMessage}>
        <Button label="Try again" icon="refresh" variant="tinted" onPress={friends.reconnect} />
      </EmptyState>
    </Card>
  );
}
