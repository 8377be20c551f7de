import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { SignOutOutcome } from '@/services/auth/session';

import { AUTH_MODES, type AuthMode } from './authModes';
import { CredentialsForm } from './CredentialsForm';
import { SignOutNotice } from './SignOutNotice';

/** The distance from the e-mail field to the bottom of the submit button. */
const SUBMIT_BUTTON_CLEARANCE = 220;

export function SignInScreen({ outcome }: { outcome: SignOutOutcome | null }): ReactElement {
  const [mode, setMode] = useState<AuthMode>('signIn');
  const canSignInAgain = outcome?.type === 'forced' || outcome?.type === 'unsynced';
  const [email, setEmail] = useState(canSignInAgain ? outcome.email : '');
  const { tagline, alternative } = AUTH_MODES[mode];

  useEffect(() => {
    if (mode === 'signIn') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setMode('signIn');
      return true;
    });
    return () => subscription.remove();
  }, [mode]);

  return (
    <Screen keyboardClearance={SUBMIT_BUTTON_CLEARANCE}>
      <Column align="center" style={outcome ? styles.compactBrand : styles.brand}>
        <AppIcon size={84} />
        <Text role="heading" variant="brand" color="accent" style={styles.name}>
          Barefoot
        </Text>
        <Text color="foregroundSecondary" align="center">
          {tagline}
        </Text>
      </Column>
      {outcome && mode === 'signIn' && <SignOutNotice outcome={outcome} />}
      <CredentialsForm
        key={mode}
        mode={mode}
        initialEmail={email}
        onChangeEmail={setEmail}
        onForgotPassword={() => setMode('resetPassword')}
      />
      <Row justify="center" gap={5} wraps>
        <Text variant="callout" color="foregroundSecondary">
          {alternative.prompt}
        </Text>
        <TextButton
          label={alternative.label}
          color="accentOnGlow"
          onPress={() => setMode(alternative.mode)}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 46, paddingBottom: 22 },
  compactBrand: { paddingTop: 12, paddingBottom: 8 },
  name: { marginTop: 18 },
});
