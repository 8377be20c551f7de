import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { listEarlierMonthlySamples } from './growthQueries';

it('lists the last reading of each local month before that of a reading', async () => {
  const context = await createTestContext();
  const leo = await addMember(context, { birthDate: '2019-06-21', heightCm: 124 });
  const addReadingAt = (localTime, weightKg) =>
    addScaleReading(context, leo, { takenAt: Date.parse(localTime), weightKg });
  await addReadingAt('2026-10-31T23:00', 23.4);
  await addReadingAt('2026-10-02T07:00', 23.1);
  await addReadingAt('2026-11-10T07:00', 23.7);
  await addReadingAt('2026-12-02T07:00', 23.9);
  const reading = await addReadingAt('2026-12-20T07:00', 24.1);
  await addReadingAt('2027-01-05T07:00', 24.3);

  const samples = await context.database.read((db) => listEarlierMonthlySamples(db, reading));

  expect(samples.map(({ weightKg }) => weightKg)).toEqual([23.4, 23.7]);
});
