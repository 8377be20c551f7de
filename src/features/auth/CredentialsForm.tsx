import { useForm } from '@tanstack/react-form';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { getTextFieldProps } from '@/components/ui/formFields';
import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/PasswordField';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useFormStatus } from '@/hooks/useFormStatus';
import { usePlatform } from '@/hooks/usePlatform';
import { type AuthFailure, getAuthFailure } from '@/services/auth/authErrors';

import { AuthFailureNotice } from './AuthFailureNotice';
import { AUTH_MODES, type AuthMode, MIN_PASSWORD_LENGTH } from './authModes';

interface CredentialsFormProps {
  mode: AuthMode;
  initialEmail: string;
  onChangeEmail(email: string): void;
  onForgotPassword(): void;
}

export function CredentialsForm({
  mode,
  initialEmail,
  onChangeEmail,
  onForgotPassword,
}: CredentialsFormProps): ReactElement {
  const { firebase, logError } = usePlatform();
  const { schema, submit, submitLabel } = AUTH_MODES[mode];
  const passwordRef = useRef<TextInputHandle>(null);
  const [outcome, setOutcome] = useState<AuthFailure | 'succeeded' | null>(null);
  const hasPassword = mode !== 'resetPassword';

  const form = useForm({
    defaultValues: { email: initialEmail, password: '' },
    validators: { onChange: schema },
    canSubmitWhenInvalid: true,
    listeners: {
      onChange({ formApi }) {
        // The outcome describes the values that were submitted.
        setOutcome(null);
        onChangeEmail(formApi.state.values.email);
      },
    },
    async onSubmit({ value }) {
      setOutcome(null);
      try {
        await submit(firebase.auth, value);
        setOutcome('succeeded');
      } catch (error) {
        const failure = getAuthFailure(error);
        if (failure === 'unknown') logError(error);
        setOutcome(failure);
      }
    },
  });
  const { isSubmitting, submitForm } = useFormStatus(form);

  return (
    <Card isLeading gap={14} style={styles.card}>
      <form.Field name="email">
        {(field) => (
          <TextField
            label="E-mail"
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint={hasPassword ? 'next' : 'send'}
            submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={hasPassword ? () => passwordRef.current?.focus() : submitForm}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      {hasPassword && (
        <form.Field name="password">
          {(field) => (
            <PasswordField
              ref={passwordRef}
              autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
              hint={mode === 'signUp' ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
              enterKeyHint="go"
              onSubmitEditing={submitForm}
              {...getTextFieldProps(field)}
            />
          )}
        </form.Field>
      )}
      {mode === 'signIn' && (
        <TextButton
          label="Forgot password?"
          onPress={onForgotPassword}
          style={styles.forgotPassword}
        />
      )}
      {outcome === 'succeeded' && !hasPassword && (
        <Notice
          icon="mail"
          color="success"
          title="Check your inbox"
          message="If this address has an account, a link is on its way."
        />
      )}
      {outcome !== null && outcome !== 'succeeded' && (
        <AuthFailureNotice failure={outcome} onRetry={submitForm} />
      )}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -12 },
});
