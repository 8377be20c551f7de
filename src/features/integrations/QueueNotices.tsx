import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

import type { Integration } from './useIntegration';

export function PendingNotice({ integration }: { integration: Integration }): ReactElement {
  const { isOnline } = useStore(usePlatform().network);
  return (
    <Notice
      icon="time"
      color="info"
      title={`${formatCount(integration.pendingCount, 'change')} waiting`}
      message={getPendingMessage(integration, isOnline)}
    />
  );
}

function getPendingMessage({ destination, status }: Integration, isOnline: boolean): string {
  if (status === 'off') return 'Deleted readings stay there until you connect it again.';
  if (destination === 'fitness' && !isOnline) return 'Will be sent when you’re online.';
  return status === 'connected'
    ? 'Barefoot keeps trying by itself.'
    : 'Will be sent when access is back.';
}

export function FailedNotice({ integration }: { integration: Integration }): ReactElement {
  const { destination, name, failedCount, refusedRemovalCount } = integration;
  const { exports } = useServices();
  const retry = useAction(() => exports.retryFailedJobs(destination), 'Couldn’t retry. Try again.');
  const dismiss = useAction(
    () => exports.dismissFailedJobs(destination),
    'Couldn’t dismiss this. Try again.',
  );
  return (
    <>
      <Notice
        icon="alert-circle"
        color="danger"
        title={`${name} refused ${formatCount(failedCount, 'change')}`}
        message={
          refusedRemovalCount > 0
            ? `It may still hold the old values of ${formatCount(refusedRemovalCount, 'reading')} that you deleted or changed, perhaps in an account that you connected earlier. If you dismiss this, they stay until you remove them there.`
            : 'Your readings in Barefoot aren’t affected.'
        }
      />
      <Row gap={8}>
        <Column fills>
          <Button label="Dismiss" variant="plain" onPress={dismiss.run} />
        </Column>
        <Column fills>
          <Button label="Retry" variant="tinted" isSmall onPress={retry.run} />
        </Column>
      </Row>
    </>
  );
}
