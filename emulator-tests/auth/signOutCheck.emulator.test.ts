/** The phone runs no listener or sync pass, so only the sign-out can learn of a deletion. */
import { eraseHousehold } from '@/db/sync/householdQueries';
import { createDeletionService } from '@/services/account/deletionService';
import { signOutUnlessDeleted } from '@/services/account/signOutAccount';
import { isSignedIn } from '@/services/sync/passContext';
import { closePhones, createSecondPhone } from '@testing/signedInPhone';
import { addManualReading } from '@testing/testContext';

import { callFunction } from '../functions/testUsers';
import { createSyncedHousehold } from '../sync/syncPhone';

let phone, member, deletion;

beforeEach(async () => {
  ({ phone, member } = await createSyncedHousehold());
  deletion = createDeletionService(phone);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await closePhones();
});

it('signs out of an account that exists', async () => {
  await signOutUnlessDeleted(phone, deletion);
  expect(isSignedIn(phone)).toBe(false);
});

describe('after another phone has deleted the account', () => {
  beforeEach(async () => {
    await callFunction(await createSecondPhone(phone), 'deleteAccount');
    await signOutUnlessDeleted(phone, deletion);
  });

  it('reports the deletion', () => {
    expect(deletion.getState().status).toBe('reported');
  });

  it('does not sign out, which would erase the only copy', () => {
    expect(isSignedIn(phone)).toBe(true);
  });
});

describe('when the server does not answer', () => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
  });

  it('rejects on an online phone', async () => {
    await expect(signOutUnlessDeleted(phone, deletion)).rejects.toThrow('internal');
    expect(isSignedIn(phone)).toBe(true);
  });

  it('signs out an offline phone', async () => {
    phone.network.setState({ isOnline: false });
    await signOutUnlessDeleted(phone, deletion);
    expect(isSignedIn(phone)).toBe(false);
  });

  it('signs out a phone that keeps its household', async () => {
    await addManualReading(phone, member);
    await signOutUnlessDeleted(phone, deletion);
    expect(isSignedIn(phone)).toBe(false);
  });

  it('signs out a phone without a household', async () => {
    await phone.database.write('local', eraseHousehold);
    await signOutUnlessDeleted(phone, deletion);
    expect(isSignedIn(phone)).toBe(false);
  });
});
