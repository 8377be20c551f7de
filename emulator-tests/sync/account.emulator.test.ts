import { signOut } from 'firebase/auth';

import { deleteAccount } from '@/services/account/deleteAccount';
import { signOutAccount } from '@/services/account/signOutAccount';
import { signIn } from '@/services/auth/authentication';
import { closePhones, startPhoneServices, TEST_PASSWORD } from '@testing/signedInPhone';
import { addManualReading, addScaleReading } from '@testing/testContext';

import {
  createSyncedHousehold,
  listLocalMembers,
  listLocalReadings,
  listServerReadings,
} from './syncPhone';
import { countDocuments } from '../functions/serverData';

afterEach(closePhones);

async function openSyncedAccount() {
  const household = await createSyncedHousehold();
  return { ...household, services: await startPhoneServices(household.phone) };
}

async function signInAndSynchronize({ account, firebase, network }, { sync }) {
  network.setState({ isOnline: true });
  await signIn(firebase.auth, { email: account.email, password: TEST_PASSWORD });
  await sync.synchronize();
}

describe('sign-out', () => {
  it('erases a household that is fully synced', async () => {
    const { phone, services } = await openSyncedAccount();
    await signOutAccount(phone, services);
    expect([await listLocalMembers(phone), await listLocalReadings(phone)]).toEqual([[], []]);
  });

  it('is followed by a restore at the next sign-in', async () => {
    const { phone, services, reading } = await openSyncedAccount();
    await signOutAccount(phone, services);
    await signInAndSynchronize(phone, services);
    expect(await listLocalReadings(phone)).toMatchObject([{ id: reading.id }]);
  });

  it('keeps a pending reading for upload at the next sign-in', async () => {
    const { phone, services, member } = await openSyncedAccount();
    phone.network.setState({ isOnline: false });
    await addManualReading(phone, member);
    await signOutAccount(phone, services);
    await signInAndSynchronize(phone, services);
    expect(await listServerReadings(phone, member)).toHaveLength(2);
  });

  it('keeps the household while a reading is unconfirmed', async () => {
    const { phone, services, member } = await openSyncedAccount();
    await addScaleReading(phone, member, { needsConfirmation: true });
    await signOutAccount(phone, services);
    expect(await listLocalReadings(phone)).toHaveLength(2);
  });

  it.each(['alarms', 'exports', 'friends', 'lock', 'scale'])(
    'clears the %s service',
    async (name) => {
      const { phone, services } = await openSyncedAccount();
      const clear = jest.spyOn(services[name], 'clear');
      await signOutAccount(phone, services);
      expect(clear).toHaveBeenCalled();
    },
  );

  it('deletes nothing when it is forced', async () => {
    const { phone, services } = await openSyncedAccount();
    await signOut(phone.firebase.auth);
    await services.sync.synchronize();
    expect(await listLocalReadings(phone)).toHaveLength(1);
  });
});

describe('account deletion', () => {
  it('removes the household from the server', async () => {
    const { phone, services } = await openSyncedAccount();
    await deleteAccount(phone, services, TEST_PASSWORD);
    expect(await countDocuments(`accounts/${phone.account.id}/members`)).toBe(0);
  });

  it('removes the database and the settings from the phone', async () => {
    const { phone, services } = await openSyncedAccount();
    await services.settings.update({ massUnit: 'lb' });
    await deleteAccount(phone, services, TEST_PASSWORD);
    expect([...phone.sqlite.databases.keys(), ...phone.keyValueStore.values.keys()]).toEqual([]);
  });

  it('signs out', async () => {
    const { phone, services } = await openSyncedAccount();
    await deleteAccount(phone, services, TEST_PASSWORD);
    expect(phone.firebase.auth.currentUser).toBeNull();
  });

  it('deletes nothing with a wrong password', async () => {
    const { phone, services, member } = await openSyncedAccount();
    await expect(deleteAccount(phone, services, 'wrong password')).rejects.toThrow('auth/');
    expect(await listServerReadings(phone, member)).toHaveLength(1);
  });

  it('deletes nothing until the fitness token is revoked', async () => {
    const { phone, services, member } = await openSyncedAccount();
    jest.spyOn(services.exports, 'unlinkFitness').mockRejectedValue(new Error('Not revoked'));
    await expect(deleteAccount(phone, services, TEST_PASSWORD)).rejects.toThrow('Not revoked');
    expect(await listServerReadings(phone, member)).toHaveLength(1);
  });
});
