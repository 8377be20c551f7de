import { disableNetwork } from 'firebase/firestore';

import { getBackupCounts } from '@/db/sync/queueQueries';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading } from '@testing/testContext';
import { waitForData } from '@testing/waitForData';

import { createSyncedHousehold, listServerReadings } from './syncPhone';

afterEach(closePhones);

it('reconnects Firestore for Retry when the SDK still considers itself offline', async () => {
  const { phone, member } = await createSyncedHousehold();
  await addManualReading(phone, member);
  await disableNetwork(phone.firebase.firestore);
  await phone.sync.synchronize();
  await phone.sync.retry();
  expect(await listServerReadings(phone, member)).toHaveLength(2);
});

describe('after the phone goes offline', () => {
  let phone, member;

  beforeEach(async () => {
    ({ phone, member } = await createSyncedHousehold());
    await phone.sync.start();
    phone.network.setState({ isOnline: false });
  });

  it('makes Firestore reject a read at once', async () => {
    await expect(phone.server.hasAccount()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('uploads when the phone is online again', async () => {
    await addManualReading(phone, member);
    phone.network.setState({ isOnline: true });
    await waitForData(phone.database, async (db) => (await getBackupCounts(db)).pendingCount === 0);
    expect(await listServerReadings(phone, member)).toHaveLength(2);
  });

  it('leaves Firestore usable for the next account when sync stops', async () => {
    await phone.sync.stop();
    expect(await phone.server.hasAccount()).toBe(true);
  });
});
