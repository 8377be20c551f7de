import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { BackupCounts } from '@/domain/sync/backupStatus';
import { useAction } from '@/hooks/useAction';

import { describeSignOut } from './signOutMessage';

interface SignOutDialogProps {
  /** Undefined if the database cannot be read. */
  counts: BackupCounts | undefined;
  onSignOut(): Promise<void>;
  onClose(): void;
}

export function SignOutDialog({ counts, onSignOut, onClose }: SignOutDialogProps): ReactElement {
  const signOut = useAction(onSignOut, 'Couldn’t sign out. Nothing was removed.');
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
