import { disableNetwork, serverTimestamp } from 'firebase/firestore';

import { needsRestore } from '@/db/sync/progressQueries';
import { getBackupCounts } from '@/db/sync/queueQueries';
import { DOWNLOAD_PAGE_SIZE } from '@/services/sync/downloadCollection';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading, addMember, addScaleReading } from '@testing/testContext';

import {
  createEmptyPhone,
  createSyncedHousehold,
  createSyncPhone,
  importWeights,
  listLocalMembers,
  listLocalReadings,
  synchronizeInOrder,
} from './syncPhone';
import { mergeDocument } from '../functions/serverData';

afterAll(closePhones);

/** Runs one pass that is expected to fail, and cancels its retry. */
async function runFailingPass({ sync }) {
  await sync.synchronize();
  await sync.stop();
}

describe('a household of more than one page', () => {
  const readingCount = DOWNLOAD_PAGE_SIZE + 2;
  let oldPhone;

  beforeAll(async () => {
    const { phone, member } = await createSyncedHousehold({ targetWeightKg: 70 });
    await addMember(phone, { name: 'Without readings' });
    await addScaleReading(phone, member);
    await importWeights(phone, member, Array(DOWNLOAD_PAGE_SIZE).fill(80));
    await synchronizeInOrder(phone);
    oldPhone = phone;
  });

  async function restoreFirstPage() {
    const phone = await createEmptyPhone(oldPhone);
    const { fetchAfter } = phone.server;
    jest.spyOn(phone.server, 'fetchAfter').mockImplementation(async (...parameters) => {
      const page = await fetchAfter(...parameters);
      if (page.length === DOWNLOAD_PAGE_SIZE) phone.network.setState({ isOnline: false });
      return page;
    });
    await phone.sync.synchronize();
    return phone;
  }

  it('is restored with every field', async () => {
    const phone = await createEmptyPhone(oldPhone);
    await synchronizeInOrder(phone);
    expect(await listLocalMembers(phone)).toEqual(await listLocalMembers(oldPhone));
    expect(await listLocalReadings(phone)).toEqual(await listLocalReadings(oldPhone));
  });

  it('is counted for the progress display', async () => {
    const phone = await restoreFirstPage();
    await phone.sync.stop();
    expect(phone.sync.getState().restoreReadingCount).toBe(readingCount);
  });

  it('still needs its restore after an interruption', async () => {
    const phone = await restoreFirstPage();
    await phone.sync.stop();
    expect(await phone.database.read(needsRestore)).toBe(true);
  });

  it('resumes after the last stored page', async () => {
    const phone = await restoreFirstPage();
    // Fetching the first page again would take the phone offline again.
    phone.network.setState({ isOnline: true });
    await synchronizeInOrder(phone);
    expect(await listLocalReadings(phone)).toHaveLength(readingCount);
  });
});

describe('an account without members', () => {
  it('needs no restore once the server has confirmed it', async () => {
    const phone = await createSyncPhone();
    await synchronizeInOrder(phone);
    expect(await phone.database.read(needsRestore)).toBe(false);
  });

  it('is not assumed when the server is unreachable', async () => {
    const phone = await createSyncPhone();
    await disableNetwork(phone.firebase.firestore);
    await runFailingPass(phone);
    expect(await phone.database.read(needsRestore)).toBe(true);
  });
});

describe('an unreadable document', () => {
  async function restoreWithUnreadableReading() {
    const { phone: oldPhone, member, reading } = await createSyncedHousehold();
    const path = `accounts/${oldPhone.account.id}/members/${member.id}/readings/${reading.id}`;
    await mergeDocument(path, { source: 'watch' });
    await addManualReading(oldPhone, member, { weightKg: 70 });
    const phone = await createEmptyPhone(oldPhone);
    await synchronizeInOrder(oldPhone, phone);
    return { phone, path };
  }

  it('does not stop the restore', async () => {
    const { phone } = await restoreWithUnreadableReading();
    expect(await listLocalReadings(phone)).toMatchObject([{ weightKg: 70 }]);
  });

  it('is counted for the Backup screen', async () => {
    const { phone } = await restoreWithUnreadableReading();
    expect(await phone.database.read(getBackupCounts)).toMatchObject({ unreadableCount: 1 });
  });

  it('is fetched again by retry', async () => {
    const { phone, path } = await restoreWithUnreadableReading();
    await mergeDocument(path, { source: 'manual' });
    await phone.sync.retry();
    expect(await listLocalReadings(phone)).toHaveLength(2);
  });

  it('is no longer counted after its deletion', async () => {
    const { phone, path } = await restoreWithUnreadableReading();
    await mergeDocument(path, { deleted: true, serverUpdatedAt: serverTimestamp() });
    await synchronizeInOrder(phone);
    expect(await phone.database.read(getBackupCounts)).toMatchObject({ unreadableCount: 0 });
  });

  it('of the only member is not mistaken for an empty account', async () => {
    const { phone: oldPhone, member } = await createSyncedHousehold();
    await mergeDocument(`accounts/${oldPhone.account.id}/members/${member.id}`, { sex: null });
    const phone = await createEmptyPhone(oldPhone);
    await runFailingPass(phone);
    expect(await phone.database.read(needsRestore)).toBe(true);
  });
});
