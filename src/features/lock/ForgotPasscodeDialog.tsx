import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import { AuthFailureNotice, useAuthAction } from '@/features/auth';
import { useIsMounted } from '@/hooks/useIsMounted';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { requestPasswordReset, verifyPassword } from '@/services/auth/authentication';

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
  const { firebase } = usePlatform();
  const { account } = useServices();
  const isMounted = useIsMounted();
  const [password, setPassword] = useState('');
  const [lastRequest, setLastRequest] = useState<AuthRequest>();
  const [isLinkSent, setIsLinkSent] = useState(false);
  const request = useAuthAction(async (type: AuthRequest) => {
    setLastRequest(type);
    setIsLinkSent(false);
    if (type === 'signIn') {
      await verifyPassword(firebase.auth, password);
      if (isMounted()) onVerified();
    } else {
      await requestPasswordReset(firebase.auth, account);
      setIsLinkSent(true);
    }
  });

  function submitPassword(): void {
    if (password !== '') request.run('signIn');
  }

  function sendResetLink(): void {
    request.run('resetPassword');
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
            isBusy={request.isPending && lastRequest === 'signIn'}
            onPress={submitPassword}
          />
          <Button
            label="Forgot password too?"
            variant="plain"
            isBusy={request.isPending && lastRequest === 'resetPassword'}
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
      {request.failure && (
        <AuthFailureNotice
          failure={request.failure}
          onRetry={lastRequest === 'signIn' ? submitPassword : sendResetLink}
        />
      )}
      {isLinkSent && (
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
