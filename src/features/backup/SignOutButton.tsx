import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { useBackupCounts } from './queries';
import { SignOutDialog } from './SignOutDialog';
import { useSignOut } from './useSignOut';

export function SignOutButton(): ReactElement {
  const { data: counts } = useBackupCounts();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Sign out" variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <SignOutDialog counts={counts} onSignOut={signOut} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
