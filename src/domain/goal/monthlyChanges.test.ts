import { listMonthlyChanges } from './monthlyChanges';
import { parseIsoDate } from '../time/localTime';

it('measures each month from the end of the last month with a reading', () => {
  const trendByDate = { '2026-10-20': 90, '2026-10-31': 89, '2026-12-02': 88, '2026-12-30': 87.5 };
  const days = Object.entries(trendByDate).map(([date, trendKg]) => ({
    day: parseIsoDate(date),
    trendKg,
  }));
  expect(listMonthlyChanges(days)).toEqual([
    { month: parseIsoDate('2026-12-01'), from: 89, to: 87.5 },
    { month: parseIsoDate('2026-10-01'), from: 90, to: 89 },
  ]);
});
