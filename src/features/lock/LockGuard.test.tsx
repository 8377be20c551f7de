import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/hooks/useToast';
import { getStoredDeletion } from '@/services/auth/sessionStorage';
import { createLockService } from '@/services/lock/lockService';
import { enterPasscode } from '@testing/passcodeInput';
import { renderWithServices } from '@testing/renderScreen';
import { createTestContext, type TestContext } from '@testing/testContext';

import { LockGuard } from './LockGuard';

const PASSCODE = '2580';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await createLockService(context).enableLock(PASSCODE);
});

afterEach(() => jest.restoreAllMocks());

function renderGuard(content = <TextField label="Weight" />) {
  return renderWithServices(context, <LockGuard>{content}</LockGuard>);
}

function ToastButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved for Sam')} />;
}

function reopenAfterTwoMinutes() {
  act(() => context.appState.setState({ status: 'background' }));
  context.clock.advanceTime(120_000);
  act(() => context.appState.setState({ status: 'active' }));
}

it('hides the content until the passcode is entered', async () => {
  await renderGuard();
  expect(screen.queryByLabelText('Weight')).toBeNull();
  await enterPasscode(PASSCODE);
  expect(screen.getByLabelText('Weight')).toBeVisible();
});

it('keeps typed text while locked', async () => {
  await renderGuard();
  await enterPasscode(PASSCODE);
  fireEvent.changeText(screen.getByLabelText('Weight'), '76.4');
  reopenAfterTwoMinutes();
  await enterPasscode(PASSCODE);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('76.4');
});

it('draws the lock screen inside the native modal of an open dialog', async () => {
  await renderGuard(<Dialog title="Is this Sam?" onClose={jest.fn()} />);
  const modal = within(screen.UNSAFE_getByType(Modal));
  // The query treats the modal as hidden with its parent, but a phone gives it its own window.
  expect(modal.getByText('Enter your passcode', { includeHiddenElements: true })).toBeDefined();
});

it('hides a toast while locked', async () => {
  await renderGuard(<ToastButton />);
  await enterPasscode(PASSCODE);
  fireEvent.press(screen.getByLabelText('Save'));
  expect(screen.getByText('Saved for Sam')).toBeOnTheScreen();
  reopenAfterTwoMinutes();
  expect(screen.queryByText('Saved for Sam')).toBeNull();
});

it('dismisses the keyboard when it locks', async () => {
  await renderGuard();
  await enterPasscode(PASSCODE);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  reopenAfterTwoMinutes();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('consumes Android Back while locked', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderGuard();
  const [, handleBack] = addListener.mock.lastCall;
  expect(handleBack()).toBe(true);
});

it('deletes the last digit', async () => {
  await renderGuard();
  await enterPasscode('25');
  fireEvent.press(screen.getByLabelText('Delete digit'));
  expect(screen.getByLabelText('1 of 4 digits entered')).toBeVisible();
});

it('discards partial input after the background timeout', async () => {
  await renderGuard();
  await enterPasscode('258');
  reopenAfterTwoMinutes();
  expect(screen.getByLabelText('0 of 4 digits entered')).toBeVisible();
});

it('shows the remaining attempts after a wrong passcode', async () => {
  await renderGuard();
  await enterPasscode('1111');
  expect(screen.getByText('Wrong passcode. 4 tries left.')).toBeVisible();
});

it('disables the keypad with a countdown after five wrong passcodes', async () => {
  await renderGuard();
  await enterPasscode('1111'.repeat(5));
  expect(screen.getByText('Try again in 30 seconds')).toBeVisible();
  expect(screen.getByLabelText('1')).toBeDisabled();
});

it('reports a storage failure during verification', async () => {
  await renderGuard();
  jest.spyOn(context.secureStore, 'getItem').mockRejectedValue(new Error('unavailable'));
  await enterPasscode(PASSCODE);
  expect(screen.getByText('Couldn’t check your passcode. Try again.')).toBeVisible();
  expect(context.loggedErrors.splice(0)).toEqual([new Error('unavailable')]);
});

it('offers a retry when secure storage fails at launch', async () => {
  const getItem = jest.spyOn(context.secureStore, 'getItem').mockRejectedValue(new Error('locked'));
  await renderGuard();
  getItem.mockRestore();
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(await screen.findByText('Enter your passcode')).toBeVisible();
  expect(context.loggedErrors.splice(0)).toEqual([new Error('locked')]);
});

it('offers to erase a deleted account whose passcode is forgotten', async () => {
  await getStoredDeletion(context.keyValueStore, context.account.id).save('reported');
  await renderGuard();
  fireEvent.press(screen.getByLabelText('Forgot passcode?'));
  expect(screen.getByLabelText('Erase everything')).toBeOnTheScreen();
});

describe('app switcher', () => {
  it('shows a cover while the passcode is on', async () => {
    await renderGuard();
    await enterPasscode(PASSCODE);
    act(() => context.appState.setState({ status: 'inactive' }));
    expect(screen.getByTestId('privacy-cover')).toBeVisible();
  });

  it('shows no cover while the passcode is off', async () => {
    await context.settings.update({ lockEnabled: false });
    await renderGuard();
    act(() => context.appState.setState({ status: 'inactive' }));
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  it('blocks screen capture only while the passcode is on', async () => {
    const setBlocked = jest.spyOn(context.screenCapture, 'setBlocked');
    const { lock } = await renderGuard();
    await act(lock.disableLock);
    expect(setBlocked.mock.calls).toEqual([[true], [false]]);
  });
});
