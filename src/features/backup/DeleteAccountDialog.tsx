import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { AuthFailureNotice } from '@/components/AuthFailureNotice';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { PasswordField } from '@/components/PasswordField';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { deleteAccount } from '@/services/account/deleteAccount';
import { getAuthFailure } from '@/services/auth/authErrors';

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const services = useServices();
  const [password, setPassword] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services, password),
    onError(error) {
      if (getAuthFailure(error) === 'unknown') services.logError(error);
    },
    // Releases the password when the dialog closes.
    gcTime: 0,
  });

  function startDeletion(): void {
    if (password !== '' && !deletion.isPending) deletion.mutate();
  }

  /** A deletion cannot be cancelled, so closing the dialog during one would mislead. */
  function closeUnlessDeleting(): void {
    if (!deletion.isPending) onClose();
  }

  return (
    <Dialog
      title="Delete account?"
      onClose={closeUnlessDeleting}
      actions={
        <>
          <Button
            label="Delete everything"
            variant="destructive"
            disabled={password === ''}
            isBusy={deletion.isPending}
            onPress={startDeletion}
          />
          <Button label="Cancel" variant="plain" disabled={deletion.isPending} onPress={onClose} />
        </>
      }
    >
      <Text color="foregroundSecondary">
        This removes every member, reading and friend from your account and from this phone. It
        can’t be undone.
      </Text>
      <PasswordField
        hint="Enter your password to confirm"
        value={password}
        onChangeText={setPassword}
        enterKeyHint="done"
      />
      {deletion.isError && (
        <AuthFailureNotice failure={getAuthFailure(deletion.error)} onRetry={startDeletion} />
      )}
    </Dialog>
  );
}
