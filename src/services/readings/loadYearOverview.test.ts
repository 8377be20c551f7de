import { millisecondsInDay } from 'date-fns/constants';

import { TEST_TIME } from '@testing/FakeClock';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { loadYearOverview } from './loadYearOverview';

it.each([
  [2, [70]],
  [40, [null, 70]],
])(
  'leaves a reading %d days in the future out of the averages',
  async (dayCount, expectedAverages) => {
    const context = await createTestContext();
    const sam = await addMember(context);
    await addScaleReading(context, sam, { weightKg: 70 });
    await addScaleReading(context, sam, { takenAt: TEST_TIME + dayCount * millisecondsInDay });
    const { months } = await context.database.read((db) =>
      loadYearOverview(db, sam.id, 2027, TEST_TIME),
    );
    expect(months.map(({ averageKg }) => averageKg)).toEqual(expectedAverages);
  },
);
