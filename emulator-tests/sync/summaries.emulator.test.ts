import { millisecondsInDay } from 'date-fns/constants';
import { TimeoutError } from 'p-timeout';

import { countUnsyncedChanges } from '@/db/sync/queueQueries';
import { EMPTY_COMPOSITION } from '@/domain/metrics/metrics';
import { getLocalDay } from '@/domain/time/localTime';
import { UPLOAD_BATCH_SIZE } from '@/services/sync/upload';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading, addMember } from '@testing/testContext';

import {
  createSyncedHousehold,
  holdWrite,
  importWeights,
  listLocalReadings,
  listServerDocuments,
  synchronizeInOrder,
} from './syncPhone';

const SHARED = { sharedWithFriends: true };

afterEach(closePhones);

async function listSummariesAfterPass(phone) {
  await synchronizeInOrder(phone);
  return listServerDocuments(phone, 'memberSummaries');
}

it('holds only the name, color, latest reading and daily weights', async () => {
  const { phone, member, reading } = await createSyncedHousehold(SHARED);
  await phone.readings.saveNote(reading.id, 'Private');
  const { takenAt, utcOffsetMinutes, weightKg, bmi } = reading;
  expect(await listSummariesAfterPass(phone)).toEqual([
    {
      id: member.id,
      name: 'Sam',
      colour: 'blue',
      readingsUpdatedAt: expect.any(Number),
      latestReading: { takenAt, utcOffsetMinutes, weightKg, bmi, ...EMPTY_COMPOSITION },
      dailyWeights: [{ day: getLocalDay(reading), weightKg }],
    },
  ]);
});

it('covers the 365 days that end with the latest reading', async () => {
  const { phone, member, reading } = await createSyncedHousehold(SHARED);
  await addManualReading(phone, member, {
    weightKg: 65,
    takenAt: reading.takenAt - 365 * millisecondsInDay,
  });
  await addManualReading(phone, member, {
    weightKg: 64,
    takenAt: reading.takenAt - 364 * millisecondsInDay,
  });
  const [{ dailyWeights }] = await listSummariesAfterPass(phone);
  expect(dailyWeights).toMatchObject([{ weightKg: 64 }, { weightKg: 76.4 }]);
});

it('is emptied when the only reading is deleted', async () => {
  const { phone, reading } = await createSyncedHousehold(SHARED);
  await phone.readings.deleteReading(reading.id);
  expect(await listSummariesAfterPass(phone)).toMatchObject([
    { latestReading: null, dailyWeights: [] },
  ]);
});

it('counts as an unsynced change while it still holds a deleted reading', async () => {
  const { phone, reading } = await createSyncedHousehold(SHARED);
  await phone.readings.deleteReading(reading.id);
  const { writeReadings } = phone.server;
  jest.spyOn(phone.server, 'writeReadings').mockImplementationOnce(async (rows) => {
    await writeReadings(rows);
    phone.network.setState({ isOnline: false });
  });
  await phone.sync.synchronize();
  expect(await listLocalReadings(phone)).toEqual([]);
  expect(await phone.database.read(countUnsyncedChanges)).toBe(1);
});

it('is written by the next pass after a timeout', async () => {
  const { phone, reading } = await createSyncedHousehold(SHARED);
  await phone.readings.deleteReading(reading.id);
  await holdWrite(phone, 'writeSummary');
  expect(await listSummariesAfterPass(phone)).toMatchObject([{ latestReading: null }]);
});

it('omits a reading from a clock that is still a year ahead', async () => {
  const { phone, member, reading } = await createSyncedHousehold(SHARED);
  phone.clock.advanceTime(365 * millisecondsInDay);
  await addManualReading(phone, member, { weightKg: 70 });
  const { weightKg } = reading;
  expect(await listSummariesAfterPass(phone)).toMatchObject([
    { latestReading: { weightKg }, dailyWeights: [{ weightKg }] },
  ]);
});

it('does not exist for an unshared member', async () => {
  const { phone } = await createSyncedHousehold();
  expect(await listSummariesAfterPass(phone)).toEqual([]);
});

it('is written when sharing is turned on', async () => {
  const { phone, member } = await createSyncedHousehold();
  await phone.members.editMember(member.id, SHARED);
  expect(await listSummariesAfterPass(phone)).toHaveLength(1);
});

it('is removed when sharing is turned off', async () => {
  const { phone, member } = await createSyncedHousehold(SHARED);
  await phone.members.editMember(member.id, { sharedWithFriends: false });
  expect(await listSummariesAfterPass(phone)).toEqual([]);
});

it('is removed by an unshare while the readings cannot be downloaded', async () => {
  const { phone, member } = await createSyncedHousehold(SHARED);
  await phone.members.editMember(member.id, { sharedWithFriends: false });
  const { fetchAfter } = phone.server;
  jest
    .spyOn(phone.server, 'fetchAfter')
    .mockImplementation((memberId, ...parameters) =>
      memberId ? Promise.reject(new TimeoutError()) : fetchAfter(memberId, ...parameters),
    );
  await phone.sync.synchronize();
  expect(await listServerDocuments(phone, 'memberSummaries')).toEqual([]);
});

it('is removed by an unshare before a large upload has finished', async () => {
  const { phone, member } = await createSyncedHousehold(SHARED);
  await importWeights(phone, member, Array(UPLOAD_BATCH_SIZE + 1).fill(80));
  const { writeReadings } = phone.server;
  jest
    .spyOn(phone.server, 'writeReadings')
    .mockRejectedValue(new TimeoutError())
    .mockImplementationOnce(async (rows) => {
      await phone.members.editMember(member.id, { sharedWithFriends: false });
      await writeReadings(rows);
    });
  await phone.sync.synchronize();
  expect(await listServerDocuments(phone, 'memberSummaries')).toEqual([]);
});

it('is removed when the member is deleted', async () => {
  const { phone, member } = await createSyncedHousehold(SHARED);
  await addMember(phone);
  await phone.members.deleteMember(member.id);
  expect(await listSummariesAfterPass(phone)).toEqual([]);
});
