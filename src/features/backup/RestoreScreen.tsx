import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeInView } from '@/components/ui/FadeInView';
import { Column } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useHouseholdSize } from '@/hooks/useHouseholdSize';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { CARD_GAP } from '@/theme/layout';

import { RestoreProgress } from './RestoreProgress';
import { SignOutButton } from './SignOutButton';

const TEXTS = {
  checking: { title: 'One moment', message: 'Checking your account for earlier readings.' },
  restoring: { title: 'Welcome back', message: 'Bringing your household to this phone.' },
  offline: {
    title: 'You’re offline',
    message: 'Connect to the internet to bring your household to this phone.',
  },
  failed: {
    title: 'Couldn’t get your backup',
    message: 'Nothing is lost. Check your connection, and update Barefoot if it keeps happening.',
  },
};

export function RestoreScreen({ onContinue }: { onContinue(): void }): ReactElement {
  const { network } = usePlatform();
  const { sync } = useServices();
  const { isOnline } = useStore(network);
  const { hasLastPassFailed, restoreReadingCount } = useStore(sync);
  const retry = useAction(sync.retry, 'Couldn’t start the restore. Try again.');
  const { memberCount = 0, readingCount = 0 } = useHouseholdSize().data ?? {};
  // Weighing needs only the members; their readings keep arriving in the background.
  const continueButton = memberCount > 0 && (
    <Button label="Finish in the background" variant="tinted" isSmall onPress={onContinue} />
  );

  return (
    <Screen>
      <Column fills justify="center" gap={CARD_GAP}>
        <FadeInView>
          <Card isLeading>
            {isOnline && !hasLastPassFailed ? (
              <EmptyState
                illustration={<AppIcon size={64} />}
                {...TEXTS[memberCount > 0 ? 'restoring' : 'checking']}
              >
                <RestoreProgress restoredCount={readingCount} totalCount={restoreReadingCount} />
                {continueButton}
              </EmptyState>
            ) : (
              <EmptyState
                illustration="cloud-offline-outline"
                color="warning"
                {...TEXTS[isOnline ? 'failed' : 'offline']}
              >
                <Button label="Retry" icon="refresh" isBusy={retry.isPending} onPress={retry.run} />
                {continueButton}
              </EmptyState>
            )}
          </Card>
        </FadeInView>
        <SignOutButton />
      </Column>
    </Screen>
  );
}
