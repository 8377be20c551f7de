import { expect, test } from '../support/fixtures';

test('sign-in', async ({ phone }) => {
  await phone.launchApp();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.saveScreenshot('auth-sign-in');

  await phone.signIn(phone.credentials);
  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();
  await phone.saveScreenshot('auth-wrong-password');

  await phone.tapButton('Forgot password?');
  await phone.tapButton('Send reset link');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await phone.saveScreenshot('auth-reset-sent');

  await phone.tapButton('Sign in');
  await phone.tapButton('Create an account');
  await phone.tapButton('Create account');
  await phone.saveScreenshot('auth-sign-up-invalid');

  await phone.setOnline(false);
  await phone.getField('Password').fill(phone.credentials.password);
  await phone.tapButton('Create account');
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.saveScreenshot('auth-offline');
});
