import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { deleteAccount } from '@/services/account/deleteAccount';
import {
  AUTH_FAILURE_MESSAGES,
  type AuthFailure,
  getAuthFailure,
} from '@/services/auth/authErrors';

const PASSWORD_ERRORS: Partial<Record<AuthFailure, string>> = {
  wrongCredentials: 'Wrong password',
  tooManyRequests: AUTH_FAILURE_MESSAGES.tooManyRequests,
};

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const platform = usePlatform();
  const services = useServices();
  const [password, setPassword] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteAccount(platform, services, password),
    onError(error) {
      if (getAuthFailure(error) === 'unknown') platform.logError(error);
    },
    // Releases the password when the dialog closes.
    gcTime: 0,
  });
  const failure = deletion.isError ? getAuthFailure(deletion.error) : null;
  const passwordError = failure ? PASSWORD_ERRORS[failure] : undefined;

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
            onPress={deletion.mutate}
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
        error={passwordError}
        value={password}
        onChangeText={setPassword}
        enterKeyHint="done"
      />
      {failure && passwordError === undefined && (
        <Notice
          title="Couldn’t finish deleting"
          message="Check your connection, or try again in a few minutes."
        />
      )}
    </Dialog>
  );
}
