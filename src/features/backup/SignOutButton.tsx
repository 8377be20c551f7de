import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { useBackupCounts } from './queries';
import { SignOutDialog } from './SignOutDialog';

export function SignOutButton(): ReactElement {
  const { data: counts } = useBackupCounts();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Sign out" variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutDialog counts={counts} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
