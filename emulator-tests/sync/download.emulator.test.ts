import { Timestamp } from 'firebase/firestore';

import { closePhones } from '@testing/signedInPhone';
import { addManualReading, addMember } from '@testing/testContext';

import {
  createSyncedHousehold,
  createTwoPhoneHousehold,
  listLocalMembers,
  listLocalReadings,
  listServerReadings,
  synchronizeInOrder,
} from './syncPhone';
import { mergeDocument } from '../functions/serverData';
import { READING_DOCUMENT } from '../rules/fixtures';

afterEach(closePhones);

function editWeight(phone, reading, weightKg) {
  return phone.readings.editManualReading(reading.id, { ...reading, weightKg });
}

describe('a reading on two phones', () => {
  it('keeps the later edit, even when the earlier one syncs last', async () => {
    const { phone, otherPhone, reading } = await createTwoPhoneHousehold();
    await editWeight(phone, reading, 70);
    otherPhone.clock.advanceTime(60_000);
    await editWeight(otherPhone, reading, 71);
    await synchronizeInOrder(otherPhone, phone);
    expect(await listLocalReadings(phone)).toMatchObject([{ weightKg: 71, syncState: 'synced' }]);
  });

  it('stays deleted despite a later edit', async () => {
    const { phone, otherPhone, reading } = await createTwoPhoneHousehold();
    await phone.readings.deleteReading(reading.id);
    otherPhone.clock.advanceTime(60_000);
    await editWeight(otherPhone, reading, 71);
    await synchronizeInOrder(otherPhone, phone, otherPhone);
    expect(await listLocalReadings(otherPhone)).toEqual([]);
  });

  it('is purged, not failed, when its deletion overtakes an edit in flight', async () => {
    const { phone, otherPhone, reading } = await createTwoPhoneHousehold();
    await editWeight(phone, reading, 70);
    await otherPhone.readings.deleteReading(reading.id);
    const { writeReadings } = phone.server;
    jest.spyOn(phone.server, 'writeReadings').mockImplementationOnce(async (rows) => {
      await synchronizeInOrder(otherPhone);
      await writeReadings(rows);
    });
    await synchronizeInOrder(phone);
    expect(await listLocalReadings(phone)).toEqual([]);
  });

  it('arrives with the next change when it was committed behind the cursor', async () => {
    const { phone, member } = await createSyncedHousehold();
    const [{ serverUpdatedAt }] = await listServerReadings(phone, member);
    await mergeDocument(`accounts/${phone.account.id}/members/${member.id}/readings/late`, {
      ...READING_DOCUMENT,
      serverUpdatedAt: Timestamp.fromMillis(serverUpdatedAt.toMillis() - 1000),
    });
    await addManualReading(phone, member);
    await synchronizeInOrder(phone);
    expect((await listLocalReadings(phone)).map(({ id }) => id)).toContain('late');
  });
});

describe('a member on two phones', () => {
  it('stays unshared when a stale phone uploads another field', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold({
      sharedWithFriends: true,
    });
    await otherPhone.members.editMember(member.id, { name: 'Samuel' });
    await phone.members.editMember(member.id, { sharedWithFriends: false });
    await synchronizeInOrder(phone);
    await otherPhone.server.writeMembers(await listLocalMembers(otherPhone));
    await synchronizeInOrder(phone);
    expect(await listLocalMembers(phone)).toMatchObject([
      { name: 'Samuel', sharedWithFriends: false },
    ]);
  });

  it('takes its pending readings with it when the other phone deletes it', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold();
    await addManualReading(otherPhone, member);
    await addMember(phone);
    await phone.members.deleteMember(member.id);
    await synchronizeInOrder(phone, otherPhone);
    expect(await listLocalReadings(otherPhone)).toEqual([]);
  });

  it('is gone from both when each phone deletes one of the last two', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold();
    const otherMember = await addMember(phone);
    await synchronizeInOrder(phone, otherPhone);
    await phone.members.deleteMember(member.id);
    await otherPhone.members.deleteMember(otherMember.id);
    await synchronizeInOrder(phone, otherPhone, phone);
    expect([await listLocalMembers(phone), await listLocalMembers(otherPhone)]).toEqual([[], []]);
  });
});
