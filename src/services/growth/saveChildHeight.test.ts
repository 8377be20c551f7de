import { millisecondsInDay } from 'date-fns/constants';

import { getMember } from '@/db/memberQueries';
import { getReading } from '@/db/readingQueries';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { saveChildHeight } from './saveChildHeight';

let context, leo, reading;
const getStoredReading = () => context.database.read((db) => getReading(db, reading.id));

beforeEach(async () => {
  context = await createTestContext();
  leo = await addMember(context, { birthDate: '2019-06-21', heightCm: 124 });
  reading = await addScaleReading(context, leo, { weightKg: 24.3 });
});

it('gives today’s reading the BMI of the new height', async () => {
  await saveChildHeight(context, leo.id, 128);
  expect(await getStoredReading()).toMatchObject({ heightCm: 128, bmi: 14.8 });
});

it('leaves yesterday’s reading as it is', async () => {
  context.clock.advanceTime(millisecondsInDay);
  await saveChildHeight(context, leo.id, 128);
  expect(await getStoredReading()).toEqual(reading);
});

it('records the time at which an unchanged height was confirmed', async () => {
  context.clock.advanceTime(200 * millisecondsInDay);
  await saveChildHeight(context, leo.id, 124);
  const member = await context.database.read((db) => getMember(db, leo.id));
  expect(member.heightSetAt).toBe(context.clock.getTime());
});
