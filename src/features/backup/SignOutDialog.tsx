import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { signOutAccount } from '@/services/account/signOutAccount';

import { describeSignOut } from './signOutMessage';

interface SignOutDialogProps {
  /** Undefined if the database cannot be read. */
  counts: BackupCounts | undefined;
  onClose(): void;
}

export function SignOutDialog({ counts, onClose }: SignOutDialogProps): ReactElement {
  const platform = usePlatform();
  const signOut = useAction(
    () => signOutAccount(platform),
    'Couldn’t sign out. Nothing was removed.',
  );
  return (
    <ConfirmDialog
      title="Sign out?"
      message={`${describeSignOut(counts)}\n\nAlarms, the passcode and the link to Google Health are removed from this phone.`}
      confirmLabel="Sign out"
      isBusy={signOut.isPending}
      onConfirm={signOut.run}
      onCancel={onClose}
    />
  );
}
