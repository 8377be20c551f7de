import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';

import { useShareCode } from './useShareCode';

export function NoFriendsCard({ friendCode }: { friendCode: string }): ReactElement {
  const shareCode = useShareCode(friendCode);
  return (
    <Card>
      <EmptyState
        illustration="people-outline"
        title="No friends yet"
        message="Swap codes to follow each other’s progress. You choose which members your friends can see."
      >
        <Button label="Invite a friend" icon="share-outline" onPress={shareCode} />
      </EmptyState>
    </Card>
  );
}
