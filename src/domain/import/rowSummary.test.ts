import { millisecondsInDay } from 'date-fns/constants';

import { summarizeRows } from './rowSummary';
import { EMPTY_COMPOSITION } from '../metrics/metrics';

function createRow(day, weightKg = 80, composition = {}) {
  return {
    ...EMPTY_COMPOSITION,
    ...composition,
    takenAt: day * millisecondsInDay,
    utcOffsetMinutes: 0,
    weightKg,
  };
}

it('finds the first and last day of unsorted rows', () => {
  expect(summarizeRows([createRow(9), createRow(2), createRow(5)]).days).toEqual({
    min: 2,
    max: 9,
  });
});

it('charts the mean of each day, oldest first', () => {
  expect(
    summarizeRows([createRow(9, 80), createRow(9, 81), createRow(2, 83)]).chartWeights,
  ).toEqual([
    { day: 2, weightKg: 83 },
    { day: 9, weightKg: 80.5 },
  ]);
});

it('charts a long history with 60 points', () => {
  const rows = Array.from({ length: 3650 }, (_, day) => createRow(day));
  expect(summarizeRows(rows).chartWeights).toHaveLength(60);
});

it('lists the metrics that any row has', () => {
  expect(summarizeRows([createRow(1), createRow(2, 80, { fatPct: 20 })]).compositionKeys).toEqual([
    'fatPct',
  ]);
});
