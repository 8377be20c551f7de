import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import { AuthFailureNotice, useAuthAction } from '@/features/auth';
import { useIsMounted } from '@/hooks/useIsMounted';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { verifyPassword } from '@/services/auth/authentication';

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const { firebase } = usePlatform();
  const { deletion } = useServices();
  const isMounted = useIsMounted();
  const [password, setPassword] = useState('');
  const {
    run: deleteAccount,
    isPending,
    failure,
  } = useAuthAction(async () => {
    await verifyPassword(firebase.auth, password);
    // Closing the dialog during the password check cancels the deletion.
    if (!isMounted()) return;
    await deletion.requestDeletion();
    onClose();
  });

  return (
    <Dialog
      title="Delete account?"
      onClose={onClose}
      actions={
        <>
          <Button
            label="Delete everything"
            variant="destructive"
            disabled={password === ''}
            isBusy={isPending}
            onPress={deleteAccount}
          />
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </>
      }
    >
      <Text color="foregroundSecondary">
        This removes every member, reading and friend from your account and from this phone. It
        can’t be undone.
      </Text>
      <PasswordField
        hint="Enter your password to confirm"
        error={failure === 'wrongCredentials' ? 'Wrong password' : undefined}
        value={password}
        onChangeText={setPassword}
        enterKeyHint="done"
      />
      {failure && failure !== 'wrongCredentials' && (
        <AuthFailureNotice failure={failure} onRetry={deleteAccount} />
      )}
    </Dialog>
  );
}
