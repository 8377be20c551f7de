import { act, fireEvent, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';

import { AppShell } from '@/navigation/AppShell';
import { renderOnPhone } from '@testing/renderScreen';
import { createTestPlatform } from '@testing/testPlatform';

import { AUTH_MODES } from './authModes';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'sam@example.com';

function rejectSignIn(code: string): void {
  jest.spyOn(AUTH_MODES.signIn, 'submit').mockRejectedValueOnce(new FirebaseError(code, code));
}

function renderSignIn(outcome = null): void {
  renderOnPhone(
    createTestPlatform(),
    <AppShell appearance="light" themeColour="teal">
      <SignInScreen outcome={outcome} />
    </AppShell>,
  );
}

function fillField(label: string, text: string): Promise<void> {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function submitCredentials(buttonName: string, password: string): Promise<void> {
  await fillField('E-mail', EMAIL);
  await fillField('Password', password);
  await pressButton(buttonName);
}

it('marks both empty fields', async () => {
  renderSignIn();
  await pressButton('Sign in');
  expect(await screen.findByText('Enter your e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

it('reports a wrong password', async () => {
  rejectSignIn('auth/invalid-credential');
  renderSignIn();
  await submitCredentials('Sign in', 'wrong password');
  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
});

it('offers Retry without a connection', async () => {
  rejectSignIn('auth/network-request-failed');
  renderSignIn();
  await submitCredentials('Sign in', 'any password');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('refuses a short password for a new account', async () => {
  renderSignIn();
  await pressButton('Create an account');
  await submitCredentials('Create account', 'short');
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('does not show "Check your inbox" beside a later error', async () => {
  jest.spyOn(AUTH_MODES.resetPassword, 'submit').mockResolvedValueOnce();
  renderSignIn();
  await pressButton('Forgot password?');
  await fillField('E-mail', EMAIL);
  await pressButton('Send reset link');
  await screen.findByText('Check your inbox');

  await fillField('E-mail', 'sam@');

  expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
  expect(screen.queryByText('Check your inbox')).toBeNull();
});

it.each([
  ['forced', 'You were signed out'],
  ['unsynced', 'Backup not finished'],
  ['deleted', 'Account deleted'],
  ['cleanupFailed', 'Some of your data is still on this phone'],
])('explains the sign-out outcome %s', (type, expected) => {
  renderSignIn({ type, email: EMAIL });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('fills in the address after a forced sign-out', () => {
  renderSignIn({ type: 'forced', email: EMAIL });
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});
