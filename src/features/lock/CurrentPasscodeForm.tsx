import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { MAX_FAILED_ATTEMPTS } from '@/domain/lock/lock';
import { formatCount } from '@/domain/units/quantity';
import { EraseCopyDialog } from '@/features/deletion';
import { useServices } from '@/hooks/useServices';
import type { PasscodeState } from '@/services/lock/passcodeStore';

import { ForgotPasscodeDialog } from './ForgotPasscodeDialog';
import { PasscodeInput, type PasscodePrompt } from './PasscodeInput';

interface CurrentPasscodeFormProps {
  onPasscodeVerified(): void;
  /** Called when the user gave the account's password instead. */
  onPasswordVerified(): void;
}

export function CurrentPasscodeForm({
  onPasscodeVerified,
  onPasswordVerified,
}: CurrentPasscodeFormProps): ReactElement {
  const { deletion, lock } = useServices();
  const state = useStore(lock.passcode);
  const isAccountDeleted = useStore(deletion, ({ status }) => status === 'reported');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function submitPasscode(passcode: string): Promise<boolean> {
    const isCorrect = await lock.submitPasscode(passcode);
    if (isCorrect) onPasscodeVerified();
    return isCorrect;
  }

  return (
    <>
      {state.digitCount === null ? (
        <Card>
          <EmptyState
            illustration="lock-closed-outline"
            color="warning"
            title="Couldn’t read your passcode"
            message="Your readings are safe. Try again, or sign in to choose a new passcode."
          >
            <Button label="Try again" icon="refresh" onPress={lock.loadPasscode} />
            <Button label="Reset passcode" variant="tinted" onPress={() => setIsDialogOpen(true)} />
          </EmptyState>
        </Card>
      ) : (
        <Column align="center" gap={20}>
          <PasscodeInput
            {...getPrompt(state)}
            digitCount={state.digitCount}
            disabled={state.lockoutSecondsLeft > 0}
            onSubmit={submitPasscode}
            failureMessage="Couldn’t check your passcode. Try again."
          />
          <Button label="Forgot passcode?" variant="plain" onPress={() => setIsDialogOpen(true)} />
        </Column>
      )}
      {isDialogOpen && isAccountDeleted && (
        <EraseCopyDialog
          reason="This account was deleted, so the passcode can’t be reset."
          onClose={() => setIsDialogOpen(false)}
        />
      )}
      {isDialogOpen && !isAccountDeleted && (
        <ForgotPasscodeDialog
          onVerified={onPasswordVerified}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function getPrompt({ failedAttemptCount, lockoutSecondsLeft }: PasscodeState): PasscodePrompt {
  if (lockoutSecondsLeft > 0) {
    const hint = `Try again in ${formatCount(lockoutSecondsLeft, 'second')}`;
    return { title: 'Too many tries', hint };
  }
  const title = 'Enter your passcode';
  if (failedAttemptCount === 0) return { title };
  const attemptsLeft = MAX_FAILED_ATTEMPTS - failedAttemptCount;
  const noun = attemptsLeft === 1 ? 'try' : 'tries';
  return { title, error: `Wrong passcode. ${attemptsLeft} ${noun} left.` };
}
