import { FirebaseError } from 'firebase/app';
import { disableNetwork } from 'firebase/firestore';
import { TimeoutError } from 'p-timeout';

import { getBackupCounts } from '@/db/sync/queueQueries';
import { UPLOAD_BATCH_SIZE } from '@/services/sync/upload';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading, addMember, addScaleReading } from '@testing/testContext';

import {
  createSyncedHousehold,
  createSyncPhone,
  importWeights,
  listLocalMembers,
  listLocalReadings,
  listServerDocuments,
  listServerReadings,
  synchronizeInOrder,
} from './syncPhone';

const REFUSED_WEIGHT_KG = 251;
const PERMISSION_DENIED = new FirebaseError('permission-denied', 'Denied by the test');
const TOMBSTONE_FIELDS = ['createdAt', 'deleted', 'id', 'serverUpdatedAt', 'updatedAt'];

afterEach(closePhones);

async function listSyncStates(phone) {
  return (await listLocalReadings(phone)).map(({ syncState }) => syncState);
}

describe('a reading', () => {
  it('reaches the server with its values', async () => {
    const { phone, member } = await createSyncedHousehold();
    const { memberId, revision, isUploaded, needsConfirmation, ...values } = await addScaleReading(
      phone,
      member,
    );
    await synchronizeInOrder(phone);
    expect((await listServerReadings(phone, member))[1]).toMatchObject({
      ...values,
      syncState: 'synced',
    });
  });

  it('is marked synced after its upload', async () => {
    const { phone } = await createSyncedHousehold();
    expect(await listSyncStates(phone)).toEqual(['synced']);
  });

  it('stays on the phone while it is unconfirmed', async () => {
    const { phone, member } = await createSyncedHousehold();
    await addScaleReading(phone, member, { needsConfirmation: true });
    await synchronizeInOrder(phone);
    expect(await listServerReadings(phone, member)).toHaveLength(1);
  });

  it('stays pending when it is edited while its upload is in flight', async () => {
    const { phone, reading } = await createSyncedHousehold();
    await phone.readings.editManualReading(reading.id, { ...reading, weightKg: 70 });
    const { writeReadings } = phone.server;
    jest.spyOn(phone.server, 'writeReadings').mockImplementationOnce(async (rows) => {
      await phone.readings.editManualReading(reading.id, { ...reading, weightKg: 71 });
      await writeReadings(rows);
      phone.network.setState({ isOnline: false });
    });
    await phone.sync.synchronize();
    expect(await listLocalReadings(phone)).toMatchObject([{ weightKg: 71, syncState: 'local' }]);
  });

  it('is stored once when its timed-out write arrives later', async () => {
    const { phone, member } = await createSyncedHousehold();
    await addManualReading(phone, member);
    const { writeReadings } = phone.server;
    jest.spyOn(phone.server, 'writeReadings').mockImplementationOnce(async (rows) => {
      await disableNetwork(phone.firebase.firestore);
      void writeReadings(rows);
      throw new TimeoutError();
    });
    await phone.sync.synchronize();
    await synchronizeInOrder(phone);
    expect(await listServerReadings(phone, member)).toHaveLength(2);
  });

  it('is purged from the phone after its deletion is uploaded', async () => {
    const { phone, reading } = await createSyncedHousehold();
    await phone.readings.deleteReading(reading.id);
    await synchronizeInOrder(phone);
    expect(await listLocalReadings(phone)).toEqual([]);
  });

  it('leaves a tombstone without values when it is deleted', async () => {
    const { phone, member, reading } = await createSyncedHousehold();
    await phone.readings.deleteReading(reading.id);
    await synchronizeInOrder(phone);
    const [tombstone] = await listServerReadings(phone, member);
    expect(Object.keys(tombstone).sort()).toEqual(TOMBSTONE_FIELDS);
  });
});

describe('a large import', () => {
  const weightsKg = Array(UPLOAD_BATCH_SIZE + 1).fill(80);

  it('is uploaded in batches', async () => {
    const { phone, member } = await createSyncedHousehold();
    await importWeights(phone, member, weightsKg);
    const writeReadings = jest.spyOn(phone.server, 'writeReadings');
    await synchronizeInOrder(phone);
    expect(writeReadings.mock.calls.map(([rows]) => rows.length)).toEqual([UPLOAD_BATCH_SIZE, 1]);
  });
});

describe('a refusal', () => {
  it('fails only the refused reading of a batch', async () => {
    const { phone, member } = await createSyncedHousehold();
    await importWeights(phone, member, [70, REFUSED_WEIGHT_KG, 72]);
    await synchronizeInOrder(phone);
    expect(await listSyncStates(phone)).toEqual(['synced', 'synced', 'failed', 'synced']);
  });

  it('is not sent again by later passes', async () => {
    const { phone, member } = await createSyncedHousehold();
    await importWeights(phone, member, [REFUSED_WEIGHT_KG]);
    await synchronizeInOrder(phone);
    const writeReadings = jest.spyOn(phone.server, 'writeReadings');
    await synchronizeInOrder(phone);
    expect(writeReadings).not.toHaveBeenCalled();
  });

  it('is sent again by retry', async () => {
    const { phone, member } = await createSyncedHousehold();
    await addManualReading(phone, member);
    const writeReadings = jest
      .spyOn(phone.server, 'writeReadings')
      .mockRejectedValue(PERMISSION_DENIED);
    await synchronizeInOrder(phone);
    writeReadings.mockRestore();
    await phone.sync.retry();
    expect(await listSyncStates(phone)).toEqual(['synced', 'synced']);
  });

  it('leaves the reading pending when the sign-in has expired', async () => {
    const { phone, member } = await createSyncedHousehold();
    await addManualReading(phone, member);
    jest.spyOn(phone.server, 'writeReadings').mockRejectedValue(PERMISSION_DENIED);
    jest
      .spyOn(phone.server, 'refreshIdToken')
      .mockRejectedValue(new FirebaseError('auth/user-token-expired', 'Expired'));
    await phone.sync.synchronize();
    await phone.sync.stop();
    expect(await listSyncStates(phone)).toEqual(['synced', 'local']);
  });

  it('of a new member blocks that member’s readings only', async () => {
    const { phone, member } = await createSyncedHousehold();
    await addManualReading(phone, await addMember(phone, { name: '' }));
    await addManualReading(phone, member);
    await synchronizeInOrder(phone);
    expect(await listSyncStates(phone)).toEqual(['synced', 'local', 'synced']);
  });
});

describe('a member', () => {
  it('leaves a tombstone without values when it is deleted', async () => {
    const { phone, member } = await createSyncedHousehold();
    await addMember(phone);
    await phone.members.deleteMember(member.id);
    await synchronizeInOrder(phone);
    const [tombstone] = await listServerDocuments(phone, 'members');
    expect(Object.keys(tombstone).sort()).toEqual(TOMBSTONE_FIELDS);
  });

  it('is purged when it is deleted before its first upload', async () => {
    const { phone, member } = await createSyncedHousehold();
    await phone.members.deleteMember((await addMember(phone)).id);
    await synchronizeInOrder(phone);
    expect(await listLocalMembers(phone)).toMatchObject([{ id: member.id }]);
  });

  it('uploads with its readings in a household of 50', async () => {
    const phone = await createSyncPhone();
    for (let index = 0; index < 50; index++) await addManualReading(phone, await addMember(phone));
    await synchronizeInOrder(phone);
    expect(await phone.database.read(getBackupCounts)).toMatchObject({
      pendingCount: 0,
      failedCount: 0,
    });
  });
});

describe('the display name', () => {
  it('is taken from the first member', async () => {
    const { phone } = await createSyncedHousehold({ name: 'Maya' });
    expect(await phone.server.createAccount()).toBe('Maya');
  });

  it('is kept when the account has one', async () => {
    const phone = await createSyncPhone();
    await synchronizeInOrder(phone);
    await phone.server.writeDisplayName('The Parkers');
    await addMember(phone);
    await synchronizeInOrder(phone);
    expect(await phone.server.createAccount()).toBe('The Parkers');
  });
});
