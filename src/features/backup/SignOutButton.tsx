import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { SignOutDialog } from './SignOutDialog';

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Sign out" variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
