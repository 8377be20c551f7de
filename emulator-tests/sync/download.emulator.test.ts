import { Timestamp } from 'firebase/firestore';

import { closePhones } from '@testing/signedInPhone';
import { addManualReading, addMember } from '@testing/testContext';

import {
  createSyncedHousehold,
  createTwoPhoneHousehold,
  importWeights,
  listLocalMembers,
  listLocalReadings,
  listServerReadings,
  synchronizeInOrder,
} from './syncPhone';
import { mergeDocument, readDocument } from '../functions/serverData';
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

  it('is purged, not failed, when it is deleted while an edit is in flight', async () => {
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

  it.each([1, 30])(
    'arrives with the next change when it was committed behind an upload of %i',
    async (uploadSize) => {
      const { phone, member } = await createSyncedHousehold();
      await importWeights(phone, member, Array(uploadSize).fill(80));
      await synchronizeInOrder(phone);
      const { serverUpdatedAt } = (await listServerReadings(phone, member)).at(-1);
      await mergeDocument(`accounts/${phone.account.id}/members/${member.id}/readings/late`, {
        ...READING_DOCUMENT,
        serverUpdatedAt: Timestamp.fromMillis(serverUpdatedAt.toMillis() - 1000),
      });
      await addManualReading(phone, member);
      await synchronizeInOrder(phone);
      expect((await listLocalReadings(phone)).map(({ id }) => id)).toContain('late');
    },
  );
});

describe('a member on two phones', () => {
  it('stays unshared when a stale phone uploads another field', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold({
      sharedWithFriends: true,
    });
    await otherPhone.members.editMember(member.id, { name: 'Samuel' });
    await phone.members.editMember(member.id, { sharedWithFriends: false });
    await synchronizeInOrder(phone);
    const [staleMember] = await listLocalMembers(otherPhone);
    await otherPhone.server.writeMember(staleMember, null);
    await synchronizeInOrder(phone);
    expect(await listLocalMembers(phone)).toMatchObject([
      { name: 'Samuel', sharedWithFriends: false },
    ]);
  });

  it('takes the whole of the later goal', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold();
    await phone.members.editMember(member.id, { targetWeightKg: 70 });
    await synchronizeInOrder(phone, otherPhone);
    phone.clock.advanceTime(60_000);
    await phone.members.editMember(member.id, { targetWeightKg: 90 });
    otherPhone.clock.advanceTime(120_000);
    await otherPhone.members.editMember(member.id, { targetWeightKg: 65 });
    const [{ targetWeightKg, goalDirection, goalSetAt }] = await listLocalMembers(otherPhone);
    await synchronizeInOrder(phone, otherPhone, phone);
    expect(await listLocalMembers(phone)).toMatchObject([
      { targetWeightKg, goalDirection, goalSetAt },
    ]);
  });

  describe('that the other phone deletes', () => {
    async function deleteOnOtherPhone(otherPhone, member) {
      const remainingMember = await addMember(otherPhone);
      await otherPhone.members.deleteMember(member.id);
      await synchronizeInOrder(otherPhone);
      return remainingMember;
    }

    it('leaves a reading that was never uploaded as unconfirmed', async () => {
      const { phone, otherPhone, member } = await createTwoPhoneHousehold();
      await addManualReading(phone, member, { weightKg: 70 });
      const remainingMember = await deleteOnOtherPhone(otherPhone, member);
      await synchronizeInOrder(phone);
      expect(await listLocalReadings(phone)).toMatchObject([
        { memberId: remainingMember.id, weightKg: 70, needsConfirmation: true },
      ]);
    });

    it('uploads that reading once it is confirmed', async () => {
      const { phone, otherPhone, member } = await createTwoPhoneHousehold();
      await addManualReading(phone, member, { weightKg: 70 });
      await deleteOnOtherPhone(otherPhone, member);
      await synchronizeInOrder(phone);
      const [keptReading] = await listLocalReadings(phone);
      await phone.readings.confirmReading(keptReading.id);
      await synchronizeInOrder(phone, otherPhone);
      expect(await listLocalReadings(otherPhone)).toMatchObject([{ weightKg: 70 }]);
    });

    it('removes an uploaded reading despite a pending edit', async () => {
      const { phone, otherPhone, member, reading } = await createTwoPhoneHousehold();
      await editWeight(phone, reading, 70);
      await deleteOnOtherPhone(otherPhone, member);
      await synchronizeInOrder(phone);
      expect(await listLocalReadings(phone)).toEqual([]);
    });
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

it('downloads a rename that committed behind the cursor when the rules refuse the summary', async () => {
  const { phone, member } = await createSyncedHousehold({ sharedWithFriends: true });
  const path = `accounts/${phone.account.id}/members/${member.id}`;
  const { serverUpdatedAt } = await readDocument(path);
  await mergeDocument(path, {
    name: 'Samuel',
    fieldUpdatedAt: { name: phone.clock.getTime() + 1 },
    serverUpdatedAt: Timestamp.fromMillis(serverUpdatedAt.toMillis() - 1),
  });
  await addManualReading(phone, member, { weightKg: 70 });
  await synchronizeInOrder(phone);
  expect(await listLocalMembers(phone)).toMatchObject([{ name: 'Samuel' }]);
});
