import { signOut } from 'firebase/auth';

import { closePhones, createSignedInPhone } from '@testing/signedInPhone';

import { callFunction } from './testUsers';

afterEach(closePhones);

it.each([
  'createAccount',
  'deleteAccount',
  'checkFriendRequest',
  'sendFriendRequest',
  'respondFriendRequest',
  'removeFriend',
])('%s refuses a signed-out caller', async (name) => {
  const phone = await createSignedInPhone();
  await signOut(phone.firebase.auth);

  await expect(callFunction(phone, name)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it.each([
  ['createAccount', { friendCode: 'ABCD2345' }],
  ['deleteAccount', { accountId: 'other' }],
  ['getAccountStatus', { accountId: 'sam@example.com' }],
  ['checkFriendRequest', { friendCode: 'ABCD' }],
  ['sendFriendRequest', null],
  ['sendFriendRequest', { friendCode: 'ABCD' }],
  ['sendFriendRequest', { friendCode: 'ABCD2345', status: 'accepted' }],
  ['respondFriendRequest', { requesterId: 'other', status: 'pending' }],
  ['removeFriend', { friendId: '' }],
  ['removeFriend', { friendId: 'with/slash' }],
])('%s refuses the input %j', async (name, input) => {
  const phone = await createSignedInPhone();

  await expect(callFunction(phone, name, input)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

it('sendFriendRequest refuses a caller without an account', async () => {
  const phone = await createSignedInPhone();

  await expect(
    callFunction(phone, 'sendFriendRequest', { friendCode: 'ABCD2345' }),
  ).rejects.toMatchObject({ details: { reason: 'accountMissing' } });
});
