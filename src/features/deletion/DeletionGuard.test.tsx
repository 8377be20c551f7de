import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';
import { useState } from 'react';

import { Text } from '@/components/ui/Text';
import * as authentication from '@/services/auth/authentication';
import { getStoredDeletion, getStoredSignOut } from '@/services/auth/sessionStorage';
import { renderWithServices } from '@testing/renderScreen';
import {
  addManualReading,
  addMember,
  createTestContext,
  type TestContext,
} from '@testing/testContext';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { DeletionGuard } from './DeletionGuard';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function Household() {
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  return isDialogOpen ? (
    <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />
  ) : (
    <Text>Household</Text>
  );
}

function renderGuard() {
  return renderWithServices(
    context,
    <DeletionGuard>
      <Household />
    </DeletionGuard>,
  );
}

function pressButton(label: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

const getStoredStatus = () => getStoredDeletion(context.keyValueStore, context.account.id);

describe('the Delete account dialog', () => {
  let verifyPassword: jest.SpyInstance;

  beforeEach(async () => {
    verifyPassword = jest.spyOn(authentication, 'verifyPassword').mockResolvedValue();
    await renderGuard();
    fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  });

  afterEach(() => verifyPassword.mockRestore());

  it('requests nothing with a wrong password', async () => {
    verifyPassword.mockRejectedValue(new FirebaseError('auth/wrong-password', 'Wrong password'));
    await pressButton('Delete everything');
    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
    expect(await getStoredStatus().load()).toBeNull();
  });

  it('acts once on a double tap', async () => {
    const button = screen.getByLabelText('Delete everything');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await getStoredStatus().load()).toBe('requested');
    expect(verifyPassword).toHaveBeenCalledTimes(1);
  });

  it('requests nothing when it is cancelled during the password check', async () => {
    let acceptPassword;
    verifyPassword.mockReturnValue(new Promise((resolve) => (acceptPassword = resolve)));
    await pressButton('Delete everything');
    await pressButton('Cancel');
    await act(async () => acceptPassword());
    expect(await getStoredStatus().load()).toBeNull();
  });

  it('can be left while the server has not answered', async () => {
    await pressButton('Delete everything');
    await pressButton('Finish in the background');
    expect(screen.queryByText('Deletion not finished')).toBeNull();
    expect(await getStoredStatus().load()).toBe('requested');
  });
});

it('shows an unfinished deletion again after a restart', async () => {
  await getStoredStatus().save('requested');
  await renderGuard();
  expect(screen.getByText('Deletion not finished')).toBeOnTheScreen();
});

describe('a request that expired before a restart', () => {
  beforeEach(async () => {
    await getStoredStatus().save('expired');
    await renderWithServices(context, <DeletionGuard />);
  });

  it('is reported', () => {
    expect(screen.getByText('Account not deleted')).toBeOnTheScreen();
  });

  it('is removed when the user dismisses the message', async () => {
    await pressButton('OK');
    expect(await getStoredStatus().load()).toBeNull();
  });
});

it('offers no export of a deleted account on a phone where the user had signed out', async () => {
  await addManualReading(context, await addMember(context));
  await getStoredSignOut(context.keyValueStore).save('unsynced');
  await getStoredStatus().save('reported');

  await renderGuard();

  await screen.findByText('This account was deleted');
  expect(screen.queryByLabelText('Export readings')).toBeNull();
});

describe('after another phone deleted the account', () => {
  beforeEach(async () => {
    await addManualReading(context, await addMember(context));
    await getStoredStatus().save('reported');
    await renderGuard();
    await screen.findByText('This account was deleted');
  });

  it('states what this phone still has', () => {
    expect(screen.getByText(/still has 1 member and 1 reading\./)).toBeOnTheScreen();
  });

  it('exports the readings', async () => {
    await pressButton('Export readings');
    await waitFor(() => expect(context.files.store.getState().sharedFile?.text).toContain('76.4'));
  });

  it('erases only after a confirmation', async () => {
    await pressButton('Erase from this phone');
    expect(await getStoredStatus().load()).toBe('reported');
    await pressButton('Erase everything');
    expect(await getStoredStatus().load()).toBe('confirmed');
  });
});
