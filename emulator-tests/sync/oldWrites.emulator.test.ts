/** Writes that reach the server after a later edit from another phone. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getBackupCounts } from '@/db/sync/queueQueries';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading } from '@testing/testContext';

import {
  createTwoPhoneHousehold,
  holdWrite,
  listLocalMembers,
  listLocalReadings,
  listServerDocuments,
  listServerReadings,
  synchronizeInOrder,
} from './syncPhone';

afterEach(closePhones);

async function setSharing(phone, member, ...values) {
  for (const sharedWithFriends of values) {
    await phone.members.editMember(member.id, { sharedWithFriends });
  }
}

async function expectPrivateMember(phone) {
  expect(await listServerDocuments(phone, 'members')).toMatchObject([{ sharedWithFriends: false }]);
  expect(await listServerDocuments(phone, 'memberSummaries')).toEqual([]);
  expect(await listLocalMembers(phone)).toMatchObject([
    { sharedWithFriends: false, syncState: 'synced' },
  ]);
}

/** Makes `otherPhone` sync between the download and the next `requestName` of `phone`. */
function synchronizeBeforeWrite(phone, requestName, otherPhone) {
  const sendRequest = phone.server[requestName];
  jest.spyOn(phone.server, requestName).mockImplementationOnce(async (...parameters) => {
    await synchronizeInOrder(otherPhone);
    await sendRequest(...parameters);
  });
}

describe.each([
  ['a correct clock', 0],
  ['a clock that is a year ahead', 365 * millisecondsInDay],
])('sharing from a phone with %s', (_name, clockErrorMs) => {
  /** Returns a household in which `phone` has just turned sharing on, without syncing. */
  async function shareOnFirstPhone() {
    const household = await createTwoPhoneHousehold();
    household.phone.clock.advanceTime(clockErrorMs);
    await setSharing(household.phone, household.member, true);
    household.otherPhone.clock.advanceTime(millisecondsInMinute);
    return household;
  }

  it('takes effect despite a concurrent edit of another field', async () => {
    const { phone, otherPhone, member } = await shareOnFirstPhone();
    await otherPhone.members.editMember(member.id, { name: 'Samuel' });
    await synchronizeInOrder(otherPhone, phone);
    expect(await listServerDocuments(phone, 'memberSummaries')).toMatchObject([{ name: 'Samuel' }]);
  });

  it('does not reverse a later unshare when the SDK resends it', async () => {
    const { phone, otherPhone, member } = await shareOnFirstPhone();
    const sendHeldWrite = await holdWrite(phone, 'writeMember');
    await setSharing(otherPhone, member, true, false);
    await synchronizeInOrder(otherPhone);
    await sendHeldWrite();
    await synchronizeInOrder(phone);
    await expectPrivateMember(phone);
  });

  it('does not reverse a later unshare that syncs first', async () => {
    const { phone, otherPhone, member } = await shareOnFirstPhone();
    await setSharing(otherPhone, member, true, false);
    await synchronizeInOrder(otherPhone, phone);
    await expectPrivateMember(phone);
  });

  it('does not reverse a later unshare that syncs last', async () => {
    const { phone, otherPhone, member } = await shareOnFirstPhone();
    await setSharing(otherPhone, member, true, false);
    await synchronizeInOrder(phone, otherPhone, phone);
    await expectPrivateMember(phone);
  });
});

describe('after an edit from a clock that is a year ahead', () => {
  it('lets the other phone edit the member field', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold();
    phone.clock.advanceTime(365 * millisecondsInDay);
    await phone.members.editMember(member.id, { name: 'Samuel' });
    await synchronizeInOrder(phone, otherPhone);
    await otherPhone.members.editMember(member.id, { name: 'Sammy' });
    await synchronizeInOrder(otherPhone, phone);
    expect(await listLocalMembers(phone)).toMatchObject([{ name: 'Sammy' }]);
  });

  it('lets the other phone edit the reading', async () => {
    const { phone, otherPhone, reading } = await createTwoPhoneHousehold();
    phone.clock.advanceTime(365 * millisecondsInDay);
    await phone.readings.editManualReading(reading.id, { weightKg: 70 });
    await synchronizeInOrder(phone, otherPhone);
    await otherPhone.readings.editManualReading(reading.id, { weightKg: 71 });
    await synchronizeInOrder(otherPhone, phone);
    expect(await listLocalReadings(phone)).toMatchObject([{ weightKg: 71 }]);
  });
});

it('keeps a corrected weight when the SDK repeats the original write', async () => {
  const { phone, otherPhone, member } = await createTwoPhoneHousehold();
  const { id } = await addManualReading(phone, member, { weightKg: 38.2 });
  const sendHeldWrite = await holdWrite(phone, 'writeReadings');
  await sendHeldWrite();
  await synchronizeInOrder(otherPhone);
  await otherPhone.readings.editManualReading(id, { weightKg: 83.2 });
  await synchronizeInOrder(otherPhone);
  await sendHeldWrite();
  expect((await listServerReadings(phone, member))[1]).toMatchObject({ id, weightKg: 83.2 });
});

it('does not mark a new goal as reached when the SDK resends the old goal’s success', async () => {
  const { phone, otherPhone, member } = await createTwoPhoneHousehold({ targetWeightKg: 75 });
  await phone.members.editMember(member.id, { goalReachedAt: phone.clock.getTime() });
  const sendHeldWrite = await holdWrite(phone, 'writeMember');
  await otherPhone.members.editMember(member.id, { targetWeightKg: 70 });
  await synchronizeInOrder(otherPhone);
  await sendHeldWrite();
  expect(await listServerDocuments(phone, 'members')).toMatchObject([
    { targetWeightKg: 70, goalReachedAt: null },
  ]);
});

describe('an edit that is superseded while its write is in flight', () => {
  it('never counts as failed', async () => {
    const { phone, otherPhone, reading } = await createTwoPhoneHousehold();
    await phone.readings.editManualReading(reading.id, { weightKg: 70 });
    otherPhone.clock.advanceTime(millisecondsInMinute);
    await otherPhone.readings.editManualReading(reading.id, { weightKg: 71 });
    synchronizeBeforeWrite(phone, 'writeReadings', otherPhone);
    const countsAfterCommits = [];
    phone.database.subscribe(() => countsAfterCommits.push(phone.database.read(getBackupCounts)));
    await synchronizeInOrder(phone);
    const failedCounts = (await Promise.all(countsAfterCommits)).map(
      (counts) => counts.failedCount,
    );
    expect(Math.max(...failedCounts)).toBe(0);
  });

  it('still uploads the member’s other fields', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold();
    await phone.members.editMember(member.id, { name: 'Samuel', colour: 'green' });
    otherPhone.clock.advanceTime(millisecondsInMinute);
    await otherPhone.members.editMember(member.id, { name: 'Sammy' });
    synchronizeBeforeWrite(phone, 'writeMember', otherPhone);
    await synchronizeInOrder(phone);
    expect(await listServerDocuments(phone, 'members')).toMatchObject([
      { name: 'Sammy', colour: 'green' },
    ]);
  });

  it('still uploads the reading’s note', async () => {
    const { phone, otherPhone, member, reading } = await createTwoPhoneHousehold();
    await phone.readings.saveNote(reading.id, 'After the run');
    await otherPhone.readings.editManualReading(reading.id, { weightKg: 71 });
    synchronizeBeforeWrite(phone, 'writeReadings', otherPhone);
    await synchronizeInOrder(phone);
    expect(await listServerReadings(phone, member)).toMatchObject([
      { weightKg: 71, note: 'After the run' },
    ]);
  });
});

describe('a summary', () => {
  it('does not bring back a reading that the other phone has deleted', async () => {
    const { phone, otherPhone, member, reading } = await createTwoPhoneHousehold({
      sharedWithFriends: true,
    });
    const { id } = await addManualReading(phone, member, { weightKg: 99 });
    const sendHeldWrite = await holdWrite(phone, 'writeSummary');
    await synchronizeInOrder(otherPhone);
    await otherPhone.readings.deleteReading(id);
    await synchronizeInOrder(otherPhone);
    await sendHeldWrite();
    expect(await listServerDocuments(phone, 'memberSummaries')).toMatchObject([
      { latestReading: { weightKg: reading.weightKg } },
    ]);
  });

  it('that is superseded in flight does not fail the pass', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold({
      sharedWithFriends: true,
    });
    await addManualReading(phone, member, { weightKg: 70 });
    otherPhone.clock.advanceTime(millisecondsInMinute);
    await addManualReading(otherPhone, member, { weightKg: 71 });
    synchronizeBeforeWrite(phone, 'writeSummary', otherPhone);
    await synchronizeInOrder(phone);
    expect(await listServerDocuments(phone, 'memberSummaries')).toMatchObject([
      { latestReading: { weightKg: 71 } },
    ]);
  });
});
