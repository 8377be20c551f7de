import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';

import { useFriendConnection } from './useFriendConnection';

/** Says so when the friend data on the screen may be out of date. */
export function ConnectionNotice(): ReactElement | null {
  const { friends } = useServices();
  const connection = useFriendConnection();

  if (connection === 'offline') {
    return <Notice icon="cloud-offline" title="Offline" message="Showing the last saved copy" />;
  }
  if (connection === 'failed') {
    const action = { label: 'Retry', onPress: friends.reconnect };
    return <Notice title="Couldn’t update your friends" action={action} />;
  }
  return null;
}
