import { updateAccountSync, upsertMemberSync } from '@/db/sync/progressQueries';
import { signOutAccount } from '@/services/account/signOutAccount';
import { signIn } from '@/services/auth/authentication';
import { waitForSession } from '@testing/sessionState';
import { closePhones, TEST_PASSWORD } from '@testing/signedInPhone';
import { addManualReading, addScaleReading } from '@testing/testContext';

import { launchApp, updateAuthUser } from './sessionPhone';
import { createSyncedHousehold, listLocalReadings, listServerReadings } from '../sync/syncPhone';

let phone, member, reading, session;

beforeEach(async () => {
  ({ phone, member, reading } = await createSyncedHousehold({ sharedWithFriends: true }));
  phone.network.setState({ isOnline: false });
  session = launchApp(phone);
  await waitForSession(session, 'open');
});
afterEach(closePhones);

async function signOut() {
  await signOutAccount(phone);
  await waitForSession(session, 'signedOut');
}

async function signInAndSynchronize() {
  phone.network.setState({ isOnline: true });
  await signIn(phone.firebase.auth, { email: phone.account.email, password: TEST_PASSWORD });
  await (await waitForSession(session, 'open')).services.sync.synchronize();
}

it('erases a household that is fully synced', async () => {
  await signOut();
  expect(await listLocalReadings(phone)).toEqual([]);
});

it('is followed by a restore at the next sign-in', async () => {
  await signOut();
  await signInAndSynchronize();
  expect(await listLocalReadings(phone)).toMatchObject([{ id: reading.id }]);
});

it('keeps a pending reading for upload at the next sign-in', async () => {
  await addManualReading(phone, member);
  await signOut();
  await signInAndSynchronize();
  expect(await listServerReadings(phone, member)).toHaveLength(2);
});

it('keeps the household while a reading is unconfirmed', async () => {
  await addScaleReading(phone, member, { needsConfirmation: true });
  await signOut();
  expect(await listLocalReadings(phone)).toHaveLength(2);
});

it('keeps the household while a summary is outstanding', async () => {
  await phone.database.write('sync', (db) =>
    upsertMemberSync(db, { memberId: member.id, isSummaryStale: true }),
  );
  await signOut();
  expect(await listLocalReadings(phone)).toHaveLength(1);
});

it('keeps the only copy of an account that was deleted', async () => {
  await phone.database.write('sync', (db) => updateAccountSync(db, { isAccountDeleted: true }));
  await signOut();
  expect(await listLocalReadings(phone)).toHaveLength(1);
});

it('stays signed in when Firebase cannot remove its stored user', async () => {
  const { auth } = phone.firebase;
  jest
    .spyOn(auth.persistenceManager, 'removeCurrentUser')
    .mockRejectedValue(new Error('I/O error'));
  await expect(signOutAccount(phone)).rejects.toThrow('I/O error');
  expect(auth.currentUser.uid).toBe(phone.account.id);
});

it('keeps the household and gives the reason when the server ends the sign-in', async () => {
  await updateAuthUser(phone.account.id, { disableUser: true });
  await expect(phone.firebase.auth.currentUser.reload()).rejects.toThrow('auth/user-disabled');
  expect((await waitForSession(session, 'signedOut')).outcome.type).toBe('forced');
  expect(await listLocalReadings(phone)).toHaveLength(1);
});
