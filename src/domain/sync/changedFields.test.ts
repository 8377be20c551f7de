import { getChangedFields } from './changedFields';

it('returns only the edited fields', () => {
  expect(getChangedFields({ weightKg: 76, fatPct: 21 }, { weightKg: 76, fatPct: null })).toEqual({
    fatPct: null,
  });
});
