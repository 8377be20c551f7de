import { addMember } from '@testing/testContext';

import { createTwoPhoneHousehold, listLocalReadings, synchronizeInOrder } from '../sync/syncPhone';

let phone, otherPhone, sam, maya, reading;

/** Syncs both phones until they have each other's changes, and returns the rows that both hold. */
async function listConvergedReadings() {
  await synchronizeInOrder(phone, otherPhone, phone);
  const [rows, otherRows] = await Promise.all([phone, otherPhone].map(listLocalReadings));
  expect(otherRows).toMatchObject(rows.map(({ id }) => ({ id, syncState: 'synced' })));
  return rows;
}

beforeEach(async () => {
  ({ phone, otherPhone, member: sam, reading } = await createTwoPhoneHousehold());
  maya = await addMember(phone, { name: 'Maya' });
  await synchronizeInOrder(phone, otherPhone);
});

describe('a move', () => {
  it('gives one reading when two offline phones make it', async () => {
    await phone.readings.moveReading(reading.id, maya.id);
    await otherPhone.readings.moveReading(reading.id, maya.id);
    expect(await listConvergedReadings()).toMatchObject([{ memberId: maya.id }]);
  });

  it('does not overwrite an edit when the second phone repeats it later', async () => {
    const { id } = await phone.readings.moveReading(reading.id, maya.id);
    await phone.readings.editManualReading(id, { weightKg: 60 });
    otherPhone.clock.advanceTime(60_000);
    await otherPhone.readings.moveReading(reading.id, maya.id);
    expect(await listConvergedReadings()).toMatchObject([{ weightKg: 60 }]);
  });

  it('keeps both readings when the phones choose different members', async () => {
    const leo = await addMember(otherPhone, { name: 'Leo' });
    await phone.readings.moveReading(reading.id, maya.id);
    await otherPhone.readings.moveReading(reading.id, leo.id);
    expect(await listConvergedReadings()).toHaveLength(2);
  });

  it('can be reversed after it has synced', async () => {
    const { id } = await phone.readings.moveReading(reading.id, maya.id);
    await synchronizeInOrder(phone);
    await phone.readings.moveReading(id, sam.id);
    expect(await listConvergedReadings()).toMatchObject([{ memberId: sam.id }]);
  });
});

describe('Undo', () => {
  it('restores a reading whose delete has reached both phones', async () => {
    const deletedReading = await phone.readings.deleteReading(reading.id);
    await synchronizeInOrder(phone, otherPhone);
    await phone.readings.restoreReadings([deletedReading]);
    expect(await listConvergedReadings()).toMatchObject([{ weightKg: reading.weightKg }]);
  });

  it('restores a reading whose tombstone was uploaded without an acknowledgement', async () => {
    const deletedReading = await phone.readings.deleteReading(reading.id);
    await phone.server.writeReadings(await listLocalReadings(phone));
    await phone.readings.restoreReadings([deletedReading]);
    expect(await listConvergedReadings()).toMatchObject([{ weightKg: reading.weightKg }]);
  });
});
