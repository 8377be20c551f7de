import { getWeightBreakdown } from './weightParts';
import { EMPTY_COMPOSITION } from '../metrics/metrics';

const getBreakdown = (values) =>
  getWeightBreakdown({ weightKg: 80, ...EMPTY_COMPOSITION, ...values });

it('returns null when no part is known', () => {
  expect(getBreakdown({ bmrKcal: 1700 })).toBeNull();
});

it('adds no remainder to parts that reach the weight', () => {
  const { parts } = getBreakdown({
    waterPct: 59.4,
    fatPct: 17.7,
    proteinPct: 18.8,
    boneMassKg: 3.29,
  });
  expect(parts.map(({ name }) => name)).toEqual(['water', 'fat', 'protein', 'bone']);
});

it('adds a remainder to parts that fall short of the weight', () => {
  expect(getBreakdown({ fatPct: 25 }).parts).toEqual([
    { name: 'fat', massKg: 20 },
    { name: 'other', massKg: 60 },
  ]);
});

it('reports parts that exceed the weight', () => {
  expect(getBreakdown({ fatPct: 50, waterPct: 60 }).exceedsWeight).toBe(true);
});
