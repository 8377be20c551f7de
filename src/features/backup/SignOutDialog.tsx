import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { countUnsyncedChanges } from '@/db/sync/queueQueries';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { signOutAccount } from '@/services/account/signOutAccount';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement | null {
  const platform = usePlatform();
  const services = useServices();
  const signOut = useAction(
    () => signOutAccount(platform, services),
    'Couldn’t sign out. Try again.',
  );
  // `useDatabaseQuery` needs a navigator, and this dialog also opens before there is one.
  const { data: unsyncedCount, isPending } = useQuery({
    queryKey: ['unsyncedCount'],
    meta: { tables: [members, readings] },
    queryFn: () => services.database.read(countUnsyncedChanges),
    gcTime: 0,
  });

  if (isPending) return null;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={`${describeReadings(unsyncedCount)}\n\nAlarms, the passcode and the link to Google Health are removed from this phone.`}
      confirmLabel="Sign out"
      isBusy={signOut.isPending}
      onConfirm={signOut.run}
      onCancel={onClose}
    />
  );
}

/** `unsyncedCount` is undefined when it could not be read. */
function describeReadings(unsyncedCount: number | undefined): string {
  if (unsyncedCount === undefined) return 'Anything that isn’t backed up stays on this phone.';
  if (unsyncedCount === 0) {
    return 'Everything is backed up. Your readings leave this phone and come back when you sign in.';
  }
  const verb = unsyncedCount === 1 ? 'isn’t' : 'aren’t';
  return `${formatCount(unsyncedCount, 'change')} ${verb} backed up yet, so your readings stay on this phone. Sign in here again to finish the backup.`;
}
