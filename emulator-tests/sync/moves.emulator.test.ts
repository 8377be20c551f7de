import { millisecondsInMinute } from 'date-fns/constants';

import { closePhones } from '@testing/signedInPhone';
import { addMember } from '@testing/testContext';

import { createTwoPhoneHousehold, listLocalReadings, synchronizeInOrder } from './syncPhone';

let phone, otherPhone, sam, maya, reading;

beforeEach(async () => {
  ({ phone, otherPhone, member: sam, reading } = await createTwoPhoneHousehold());
  maya = await addMember(phone, { name: 'Maya' });
  await synchronizeInOrder(phone, otherPhone);
  otherPhone.clock.advanceTime(millisecondsInMinute);
});
afterEach(closePhones);

async function moveThereAndBack({ readings }) {
  const movedReading = await readings.moveReading(reading.id, maya.id);
  await readings.moveReading(movedReading.id, sam.id);
}

async function expectReadingsAfterSync(expectedReadings) {
  await synchronizeInOrder(phone, otherPhone, phone);
  const expected = expectedReadings.map((fields) => ({ ...fields, syncState: 'synced' }));
  for (const readings of await Promise.all([phone, otherPhone].map(listLocalReadings))) {
    expect(readings.sort((a, b) => a.memberId.localeCompare(b.memberId))).toMatchObject(expected);
  }
}

it('leaves one reading after the same move on both phones', async () => {
  await phone.readings.moveReading(reading.id, maya.id);
  await otherPhone.readings.moveReading(reading.id, maya.id);
  await expectReadingsAfterSync([{ memberId: maya.id }]);
});

it('keeps an edit of the moved reading when the other phone repeats the move later', async () => {
  const { id } = await phone.readings.moveReading(reading.id, maya.id);
  await phone.readings.editManualReading(id, { weightKg: 60 });
  await otherPhone.readings.moveReading(reading.id, maya.id);
  await expectReadingsAfterSync([{ memberId: maya.id, weightKg: 60 }]);
});

it('keeps both readings after moves to different members', async () => {
  const leo = await addMember(otherPhone, { name: 'Leo' });
  await phone.readings.moveReading(reading.id, maya.id);
  await otherPhone.readings.moveReading(reading.id, leo.id);
  await expectReadingsAfterSync([{ memberId: maya.id }, { memberId: leo.id }]);
});

it('leaves one reading when one phone moves it and the other moves it back', async () => {
  const { id } = await phone.readings.moveReading(reading.id, maya.id);
  await synchronizeInOrder(phone, otherPhone);
  await otherPhone.readings.moveReading(id, sam.id);
  await expectReadingsAfterSync([{ memberId: sam.id }]);
});

it('leaves one reading when both phones move it there and back', async () => {
  await moveThereAndBack(phone);
  await moveThereAndBack(otherPhone);
  await expectReadingsAfterSync([{ memberId: sam.id }]);
});

it('leaves one reading when only one of the phones moves it back', async () => {
  await moveThereAndBack(phone);
  await otherPhone.readings.moveReading(reading.id, maya.id);
  await expectReadingsAfterSync([{ memberId: sam.id }]);
});

it('keeps a reading whose synced deletion is undone', async () => {
  const deletedReading = await phone.readings.deleteReading(reading.id);
  await synchronizeInOrder(phone, otherPhone);
  await phone.readings.restoreReadings([deletedReading]);
  await expectReadingsAfterSync([{ memberId: sam.id, weightKg: reading.weightKg }]);
});

it('keeps a reading whose deletion is undone after an unacknowledged upload', async () => {
  const deletedReading = await phone.readings.deleteReading(reading.id);
  await phone.server.writeReadings(await listLocalReadings(phone));
  await phone.readings.restoreReadings([deletedReading]);
  await expectReadingsAfterSync([{ memberId: sam.id, weightKg: reading.weightKg }]);
});
