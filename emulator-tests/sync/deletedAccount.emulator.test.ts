import { httpsCallable } from 'firebase/functions';

import { createSyncService } from '@/services/sync/syncService';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading } from '@testing/testContext';

import { createTwoPhoneHousehold, listLocalReadings } from './syncPhone';

let phone, member;

beforeEach(async () => {
  const household = await createTwoPhoneHousehold();
  ({ phone, member } = household);
  await httpsCallable(household.otherPhone.firebase.functions, 'deleteAccount')({});
});
afterEach(closePhones);

it('is detected by a pass with nothing to upload', async () => {
  await phone.sync.synchronize();
  expect(phone.sync.getState()).toMatchObject({ isAccountDeleted: true, hasLastPassFailed: false });
});

it('is detected by a refused upload', async () => {
  await addManualReading(phone, member);
  await phone.sync.synchronize();
  expect(phone.sync.getState().isAccountDeleted).toBe(true);
});

it('leaves this phone’s readings as they were', async () => {
  await addManualReading(phone, member);
  const readings = await listLocalReadings(phone);
  await phone.sync.synchronize();
  expect(await listLocalReadings(phone)).toEqual(readings);
});

it('is still known after a restart without a connection', async () => {
  await phone.sync.synchronize();
  phone.network.setState({ isOnline: false });
  const sync = createSyncService(phone);
  await sync.start();
  await sync.stop();
  expect(sync.getState().isAccountDeleted).toBe(true);
});
