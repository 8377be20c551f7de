/** This phone recalculates a reading before it has downloaded the other phone's change to it. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { insertMember } from '@/db/memberQueries';
import { getReading, insertReading } from '@/db/readingQueries';
import { toReadingDocument } from '@/domain/sync/documents';
import { mergeReading } from '@/domain/sync/mergeReading';
import { addManualReading, addMember, createTestContext } from '@testing/testContext';

import { recalculateReadings } from './recalculateReadings';
import { createMemberService } from '../members/memberService';
import { createReadingService } from '../readings/readingService';

let phone, otherPhone, member, reading;
const getStoredReading = ({ database }) => database.read((db) => getReading(db, reading.id));

async function correctHeight(context, heightCm) {
  await createMemberService(context).editMember(member.id, { heightCm });
  await recalculateReadings(context, { memberId: member.id });
}

async function mergeBothVersions() {
  const document = toReadingDocument(await getStoredReading(otherPhone));
  return mergeReading(await getStoredReading(phone), document);
}

beforeEach(async () => {
  phone = await createTestContext();
  otherPhone = await createTestContext();
  member = await addMember(phone);
  reading = await addManualReading(phone, member, { weightKg: 87 });
  await otherPhone.database.write('sync', async (db) => {
    await insertMember(db, member);
    await insertReading(db, reading);
  });
  otherPhone.clock.advanceTime(millisecondsInMinute);
  phone.clock.advanceTime(30 * millisecondsInDay);
});

it('keeps a weight that the other phone edited earlier', async () => {
  await createReadingService(otherPhone).editManualReading(reading.id, { weightKg: 78 });
  await correctHeight(phone, 187);
  expect((await mergeBothVersions()).weightKg).toBe(78);
});

it('keeps both the recalculation and the other phone’s note', async () => {
  await createReadingService(otherPhone).saveNote(reading.id, 'After the run');
  await correctHeight(phone, 187);
  expect(await mergeBothVersions()).toMatchObject({ heightCm: 187, note: 'After the run' });
});

it('replaces the other phone’s earlier recalculation', async () => {
  await correctHeight(otherPhone, 180);
  await correctHeight(phone, 187);
  expect((await mergeBothVersions()).heightCm).toBe(187);
});
