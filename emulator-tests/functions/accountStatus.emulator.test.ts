import { signOut } from 'firebase/auth';

import { fetchAccountStatus } from '@/services/account/accountFunctions';
import { closePhones, createSignedInPhone } from '@testing/signedInPhone';

import { updateAuthUser } from '../auth/sessionPhone';

let owner;

const fetchOwnerStatus = (caller) =>
  fetchAccountStatus(caller.firebase.functions, owner.account.id);

beforeEach(async () => {
  owner = await createSignedInPhone();
});
afterEach(closePhones);

it('does not report a disabled user as deleted', async () => {
  await signOut(owner.firebase.auth);
  await updateAuthUser(owner.account.id, { disableUser: true });
  expect(await fetchOwnerStatus(owner)).toBe('active');
});

describe('an unfinished deletion', () => {
  beforeEach(() =>
    updateAuthUser(owner.account.id, { customAttributes: '{"deletionStarted":true}' }),
  );

  it('is reported to the owner', async () => {
    expect(await fetchOwnerStatus(owner)).toBe('deleting');
  });

  it('is not revealed to another user', async () => {
    expect(await fetchOwnerStatus(await createSignedInPhone())).toBe('active');
  });

  it('is not revealed to a signed-out caller', async () => {
    await signOut(owner.firebase.auth);
    expect(await fetchOwnerStatus(owner)).toBe('active');
  });
});
