import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlatform } from '@/hooks/usePlatform';
import { getMaxFontScale } from '@/theme/typography';

import { Keypad } from './Keypad';
import { PasscodeDots } from './PasscodeDots';

/** Two lines at the standard text size are reserved, so that a message never moves the keys. */
const MESSAGE_HEIGHT = 38;

export interface PasscodePrompt {
  title: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface PasscodeInputProps extends PasscodePrompt {
  digitCount: number;
  disabled?: boolean;
  /** Called with the last digit. Resolves to whether `passcode` was accepted. */
  onSubmit(passcode: string): Promise<boolean>;
  /** Shown when `onSubmit` rejects. */
  failureMessage: string;
}

export function PasscodeInput({
  title,
  hint,
  error,
  digitCount,
  disabled = false,
  onSubmit,
  failureMessage,
}: PasscodeInputProps): ReactElement {
  const { haptics, logError } = usePlatform();
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('callout'));
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const errorMessage = hasFailed ? failureMessage : error;

  useAnnouncement(errorMessage ?? title);

  async function submitPasscode(passcode: string): Promise<void> {
    setHasFailed(false);
    try {
      if (await onSubmit(passcode)) return;
      haptics.playWarning();
      setRejectionCount((count) => count + 1);
    } catch (failure) {
      logError(failure);
      setHasFailed(true);
    } finally {
      setDigits('');
    }
  }

  function appendDigit(digit: string): void {
    if (digits.length === digitCount) return;
    haptics.playSelection();
    const passcode = digits + digit;
    setDigits(passcode);
    if (passcode.length === digitCount) void submitPasscode(passcode);
  }

  return (
    <Column align="center">
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <PasscodeDots
        digitCount={digitCount}
        enteredCount={digits.length}
        rejectionCount={rejectionCount}
      />
      <Column justify="center" style={[styles.message, { minHeight: MESSAGE_HEIGHT * fontScale }]}>
        <Text
          variant={errorMessage ? 'labelStrong' : 'callout'}
          color={errorMessage ? 'danger' : 'foregroundSecondary'}
          align="center"
        >
          {errorMessage ?? hint}
        </Text>
      </Column>
      <Keypad
        disabled={disabled}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 20 },
  message: { marginVertical: 8 },
});
