import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import { AuthFailureNotice } from '@/features/auth';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { requestPasswordReset, verifyPassword } from '@/services/auth/authentication';
import { getAuthFailure } from '@/services/auth/authErrors';

type AuthRequest = 'signIn' | 'resetPassword';

interface ForgotPasscodeDialogProps {
  onVerified(): void;
  onClose(): void;
}

/** Verifies the signed-in account's password in place of the passcode. */
export function ForgotPasscodeDialog({
  onVerified,
  onClose,
}: ForgotPasscodeDialogProps): ReactElement {
  const { firebase, logError } = usePlatform();
  const { account } = useServices();
  const [password, setPassword] = useState('');
  const request = useMutation({
    mutationFn: (type: AuthRequest) =>
      type === 'signIn'
        ? verifyPassword(firebase.auth, password)
        : requestPasswordReset(firebase.auth, account),
    onError(error) {
      if (getAuthFailure(error) === 'unknown') logError(error);
    },
    // Releases the password when the dialog closes.
    gcTime: 0,
  });

  function submitPassword(): void {
    if (password !== '') request.mutate('signIn', { onSuccess: onVerified });
  }

  function sendResetLink(): void {
    request.mutate('resetPassword');
  }

  return (
    <Dialog
      title="Reset passcode"
      onClose={onClose}
      actions={
        <>
          <Button
            label="Sign in"
            disabled={password === ''}
            isBusy={request.isPending && request.variables === 'signIn'}
            onPress={submitPassword}
          />
          <Button
            label="Forgot password too?"
            variant="plain"
            isBusy={request.isPending && request.variables === 'resetPassword'}
            onPress={sendResetLink}
          />
        </>
      }
    >
      <Text color="foregroundSecondary">
        Sign in again as <Text variant="headline">{account.email}</Text>. All your readings stay.
      </Text>
      <PasswordField
        value={password}
        onChangeText={setPassword}
        enterKeyHint="go"
        onSubmitEditing={submitPassword}
      />
      {request.isError && (
        <AuthFailureNotice
          failure={getAuthFailure(request.error)}
          onRetry={request.variables === 'signIn' ? submitPassword : sendResetLink}
        />
      )}
      {request.isSuccess && request.variables === 'resetPassword' && (
        <Notice
          icon="mail"
          color="success"
          title="Check your inbox"
          message="Your reset link is on its way."
        />
      )}
    </Dialog>
  );
}
