import { fireEvent, screen } from '@testing-library/react-native';

import { createLockService } from '@/services/lock/lockService';
import { enterPasscode } from '@testing/passcodeInput';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext, type TestContext } from '@testing/testContext';

import { PasscodeScreen } from './PasscodeScreen';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await addMember(context);
});

const isLockEnabled = () => context.settings.getState().lockEnabled;

describe('without a passcode', () => {
  it('enables the lock after the second matching entry', async () => {
    await renderScreen(context, PasscodeScreen, { action: 'enable' });
    await enterPasscode('2580');
    expect(isLockEnabled()).toBe(false);
    await enterPasscode('2580');
    expect(isLockEnabled()).toBe(true);
  });

  it('starts again when the entries differ', async () => {
    await renderScreen(context, PasscodeScreen, { action: 'enable' });
    await enterPasscode('2580');
    await enterPasscode('2581');
    expect(screen.getByText('Those didn’t match. Try again.')).toBeVisible();
    expect(isLockEnabled()).toBe(false);
  });

  it('accepts a passcode of six digits', async () => {
    const { services } = await renderScreen(context, PasscodeScreen, { action: 'enable' });
    fireEvent.press(screen.getByText('6 digits'));
    await enterPasscode('258013');
    await enterPasscode('258013');
    expect(services.lock.passcode.getState().digitCount).toBe(6);
  });
});

describe('with a passcode', () => {
  beforeEach(() => createLockService(context).enableLock('2580'));

  it.each(['change', 'disable'])('refuses to %s it without the current one', async (action) => {
    await renderScreen(context, PasscodeScreen, { action });
    await enterPasscode('1111');
    expect(screen.getByText('Enter your passcode')).toBeVisible();
    expect(isLockEnabled()).toBe(true);
  });

  it('changes it after the current one', async () => {
    const { services } = await renderScreen(context, PasscodeScreen, { action: 'change' });
    await enterPasscode('2580');
    await enterPasscode('1397');
    await enterPasscode('1397');
    expect(await services.lock.submitPasscode('1397')).toBe(true);
  });

  it('disables it and closes after the current one', async () => {
    const { isClosed } = await renderScreen(context, PasscodeScreen, { action: 'disable' });
    await enterPasscode('2580');
    expect(isLockEnabled()).toBe(false);
    expect(isClosed()).toBe(true);
  });
});
