import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

import { DeletedAccountScreen } from './DeletedAccountScreen';
import { DeletionProgressCard } from './DeletionProgressCard';

/** Replaces `children` while this phone deletes the account, and after another phone has. */
export function DeletionGuard({ children }: PropsWithChildren): ReactElement {
  const { deletion } = useServices();
  const { status } = useStore(deletion);
  const [isInBackground, setIsInBackground] = useState(false);

  if (status === 'confirmed') return <ScreenBackground />;
  if (status === 'reported') return <DeletedAccountScreen />;
  if (status === 'requested' && !isInBackground) {
    return (
      <Screen>
        <Column fills justify="center">
          <DeletionProgressCard>
            <Button
              label="Finish in the background"
              variant="tinted"
              isSmall
              onPress={() => setIsInBackground(true)}
            />
          </DeletionProgressCard>
        </Column>
      </Screen>
    );
  }
  return (
    <>
      {children}
      {status === 'expired' && (
        <Dialog
          title="Account not deleted"
          onClose={deletion.dismissExpiredRequest}
          actions={<Button label="OK" onPress={deletion.dismissExpiredRequest} />}
        >
          <Text color="foregroundSecondary">
            Your request took too long to arrive, so your readings are all still here. Any link to
            Google Health was switched off. To delete your account, start again from Backup on the
            Account tab.
          </Text>
        </Dialog>
      )}
    </>
  );
}
