/** Sam and Maya hold the same weigh-in, and both phones change it before either syncs. */
import { upsertReadings } from '@/db/upsertReadings';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading, addMember } from '@testing/testContext';

import { createTwoPhoneHousehold, listLocalReadings, synchronizeInOrder } from '../sync/syncPhone';

let phone, otherPhone, sam, maya, samReading, mayaReading;

beforeEach(async () => {
  ({ phone, otherPhone, member: sam, reading: samReading } = await createTwoPhoneHousehold());
  maya = await addMember(phone, { name: 'Maya' });
  mayaReading = await addManualReading(phone, maya);
  await synchronizeInOrder(phone, otherPhone);
});
afterEach(closePhones);

/** Expects both phones to hold exactly one reading for each of `expectedMembers`. */
async function expectOwnersAfterSync(expectedMembers) {
  await synchronizeInOrder(phone, otherPhone, phone);
  const expectedIds = expectedMembers.map(({ id }) => id).sort();
  for (const readings of await Promise.all([phone, otherPhone].map(listLocalReadings))) {
    expect(readings.map(({ memberId }) => memberId).sort()).toEqual(expectedIds);
  }
}

it('leaves one reading after the same move on both phones', async () => {
  await phone.readings.moveReading(samReading.id, maya.id);
  await otherPhone.readings.moveReading(samReading.id, maya.id);
  await expectOwnersAfterSync([maya]);
});

it('leaves each member a reading after moves in opposite directions', async () => {
  await phone.readings.moveReading(samReading.id, maya.id);
  await otherPhone.readings.moveReading(mayaReading.id, sam.id);
  await expectOwnersAfterSync([sam, maya]);
});

it("keeps the moved reading when the other phone deletes the target member's copy", async () => {
  await phone.readings.moveReading(samReading.id, maya.id);
  await otherPhone.readings.deleteReading(mayaReading.id);
  await expectOwnersAfterSync([maya]);
});

it('keeps the weigh-in when the phones move both copies to a third member in opposite orders', async () => {
  const leo = await addMember(phone, { name: 'Leo' });
  await synchronizeInOrder(phone, otherPhone);
  for (const { id } of [samReading, mayaReading]) await phone.readings.moveReading(id, leo.id);
  for (const { id } of [mayaReading, samReading]) await otherPhone.readings.moveReading(id, leo.id);
  await expectOwnersAfterSync([leo, leo]);
});

it('applies an already downloaded delete to the result of a repeated move', async () => {
  const leo = await addMember(phone, { name: 'Leo' });
  const movedReading = await phone.readings.moveReading(samReading.id, leo.id);
  await phone.readings.deleteReading(movedReading.id);
  await synchronizeInOrder(phone, otherPhone);
  // The state after a pass that stored Leo's page and was interrupted before Sam's.
  await otherPhone.database.write('sync', (db) => upsertReadings(db, [samReading]));
  await otherPhone.readings.moveReading(samReading.id, leo.id);
  await expectOwnersAfterSync([maya]);
});
