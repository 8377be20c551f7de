import { disableNetwork, serverTimestamp } from 'firebase/firestore';
import { TimeoutError } from 'p-timeout';

import { readings } from '@/db/schema/readings';
import { isMemberRestored, needsRestore, updateAccountSync } from '@/db/sync/progressQueries';
import { getBackupCounts } from '@/db/sync/queueQueries';
import { MIN_PAGE_SIZE } from '@/domain/sync/pageSize';
import { REQUEST_TIMEOUT_MS } from '@/services/sync/passContext';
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

/** Returns the members and readings without `revision`, which each phone counts itself. */
async function listRows(phone) {
  const rows = [...(await listLocalMembers(phone)), ...(await listLocalReadings(phone))];
  return rows.map(({ revision, ...fields }) => fields);
}

describe('a household of more than one page', () => {
  const readingCount = MIN_PAGE_SIZE + 2;
  let oldPhone;

  beforeAll(async () => {
    const { phone, member } = await createSyncedHousehold({ targetWeightKg: 70 });
    await addMember(phone, { name: 'Without readings' });
    await addScaleReading(phone, member);
    await importWeights(phone, member, Array(MIN_PAGE_SIZE).fill(80));
    await synchronizeInOrder(phone);
    oldPhone = phone;
  });

  async function restoreFirstPage() {
    const phone = await createEmptyPhone(oldPhone);
    const { fetchAfter } = phone.server;
    jest.spyOn(phone.server, 'fetchAfter').mockImplementation(async (...parameters) => {
      const page = await fetchAfter(...parameters);
      if (page.length === MIN_PAGE_SIZE) phone.network.setState({ isOnline: false });
      return page;
    });
    await phone.sync.synchronize();
    return phone;
  }

  it('is restored with every field', async () => {
    const phone = await createEmptyPhone(oldPhone);
    await synchronizeInOrder(phone);
    expect(await listRows(phone)).toEqual(await listRows(oldPhone));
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

  it('does not count as backed up after an interruption', async () => {
    const phone = await restoreFirstPage();
    expect(await phone.database.read(getBackupCounts)).toMatchObject({ isRestorePending: true });
  });

  it('reports a member as restored once all of their readings have arrived', async () => {
    const phone = await createEmptyPhone(oldPhone);
    const memberIds = (await listLocalMembers(oldPhone)).map(({ id }) => id);
    const { fetchAfter } = phone.server;
    jest
      .spyOn(phone.server, 'fetchAfter')
      .mockImplementation((memberId, ...parameters) =>
        memberId === memberIds[1]
          ? Promise.reject(new TimeoutError())
          : fetchAfter(memberId, ...parameters),
      );
    await runFailingPass(phone);
    const restoredFlags = memberIds.map((id) =>
      phone.database.read((db) => isMemberRestored(db, id)),
    );
    expect(await Promise.all(restoredFlags)).toEqual([true, false]);
  });

  describe('when a page arrives without its first document', () => {
    async function restoreIncompletePage() {
      const phone = await createEmptyPhone(oldPhone);
      const { fetchAfter } = phone.server;
      jest
        .spyOn(phone.server, 'fetchAfter')
        .mockImplementationOnce(fetchAfter)
        .mockImplementationOnce(async (...parameters) =>
          (await fetchAfter(...parameters)).slice(1),
        );
      await phone.sync.synchronize();
      return phone;
    }

    it('does not count as restored', async () => {
      const phone = await restoreIncompletePage();
      expect(await phone.database.read(needsRestore)).toBe(true);
    });

    it('is completed by the next pass', async () => {
      const phone = await restoreIncompletePage();
      await synchronizeInOrder(phone);
      expect(await listLocalReadings(phone)).toHaveLength(readingCount);
    });
  });

  it('resumes after the last stored page', async () => {
    const phone = await restoreFirstPage();
    // Fetching the first page again would take the phone offline again.
    phone.network.setState({ isOnline: true });
    await synchronizeInOrder(phone);
    expect(await listLocalReadings(phone)).toHaveLength(readingCount);
  });
});

it('finishes a restore on a connection too slow for the largest page', async () => {
  const documentTransferMs = 150;
  const { phone: oldPhone, member } = await createSyncedHousehold();
  await importWeights(oldPhone, member, Array(299).fill(80));
  await synchronizeInOrder(oldPhone);
  const phone = await createEmptyPhone(oldPhone);
  const { fetchAfter } = phone.server;
  jest.spyOn(phone.server, 'fetchAfter').mockImplementation(async (...parameters) => {
    const page = await fetchAfter(...parameters);
    const durationMs = page.length * documentTransferMs;
    if (durationMs > REQUEST_TIMEOUT_MS) throw new TimeoutError();
    phone.clock.advanceTime(durationMs);
    return page;
  });
  await synchronizeInOrder(phone);
  expect(await listLocalReadings(phone)).toHaveLength(300);
});

it('finishes a restore during which release 1.0 queued a delete', async () => {
  const { phone, reading } = await createSyncedHousehold();
  await phone.readings.deleteReading(reading.id);
  await phone.database.write('local', async (db) => {
    await db.update(readings).set({ isUploaded: false });
    await updateAccountSync(db, { isRestored: false });
  });
  await synchronizeInOrder(phone);
  expect(await phone.database.read(needsRestore)).toBe(false);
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
