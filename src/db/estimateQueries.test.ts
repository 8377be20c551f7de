import { parseIsoDate } from '@/domain/time/localTime';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { findCalibrationReading } from './estimateQueries';

let context, sam;
const addReadingAt = (localTime, fields) =>
  addScaleReading(context, sam, { takenAt: Date.parse(localTime), ...fields });
const findForScan = (now = context.clock.getTime()) =>
  context.database.read((db) =>
    findCalibrationReading(db, sam.id, parseIsoDate('2026-12-15'), now),
  );

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

it('finds the scale reading nearest to the scan', async () => {
  await addReadingAt('2026-12-10T07:00');
  const nearest = await addReadingAt('2026-12-17T07:00');
  expect(await findForScan()).toEqual(nearest);
});

it.each(['2026-12-01T00:05', '2026-12-29T23:55'])(
  'accepts %s, 14 local days away',
  async (time) => {
    const reading = await addReadingAt(time);
    expect(await findForScan()).toEqual(reading);
  },
);

it.each(['2026-11-30T23:55', '2026-12-30T00:05'])(
  'ignores %s, 15 local days away',
  async (time) => {
    await addReadingAt(time);
    expect(await findForScan()).toBeNull();
  },
);

it('ignores readings that are manual, unconfirmed or without an impedance', async () => {
  await addManualReading(context, sam, { takenAt: Date.parse('2026-12-15T07:00'), fatPct: 20 });
  await addReadingAt('2026-12-15T08:00', { needsConfirmation: true });
  await addReadingAt('2026-12-15T09:00', { impedanceOhm: null });
  expect(await findForScan()).toBeNull();
});

it('ignores a reading that is dated more than a day in the future', async () => {
  await addReadingAt('2026-12-17T07:00');
  expect(await findForScan(Date.parse('2026-12-15T12:00'))).toBeNull();
});
