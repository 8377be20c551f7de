import type { ReactElement } from 'react';

import { PrivacyLinkModal } from '@/features/about';
import { RestoreGuard } from '@/features/backup';
import { DeletionGuard } from '@/features/deletion';
import { LockGuard } from '@/features/lock';
import { HouseholdGuard } from '@/features/members';

import { RootNavigator } from './RootNavigator';

/** The guards that a signed-in user passes, in order, before any other screen opens. */
export function AccountRoot(): ReactElement {
  return (
    <LockGuard>
      <DeletionGuard>
        <RestoreGuard>
          <HouseholdGuard>
            <RootNavigator />
          </HouseholdGuard>
        </RestoreGuard>
      </DeletionGuard>
      <PrivacyLinkModal />
    </LockGuard>
  );
}
