import { createSharedMember } from '@testing/friendFixtures';

import { memberSummarySchema } from './memberSummary';

const { id: _id, ...SUMMARY } = createSharedMember('Jonas', 88.2);
const LAST_DAY = SUMMARY.dailyWeights[0].day;

function parseReading(change: object) {
  return memberSummarySchema.parse({
    ...SUMMARY,
    latestReading: { ...SUMMARY.latestReading, ...change },
  }).latestReading;
}

function parseWeights(dailyWeights: unknown) {
  return memberSummarySchema.parse({ ...SUMMARY, dailyWeights }).dailyWeights;
}

describe('a summary of another release', () => {
  it('loses its unknown fields', () => {
    const latestReading = { ...SUMMARY.latestReading, note: 'private', heightCm: 178 };
    expect(memberSummarySchema.parse({ ...SUMMARY, latestReading, sex: 'male' })).toEqual(SUMMARY);
  });

  it('keeps a reading that lacks a metric', () => {
    expect(parseReading({ fatPct: undefined })).toMatchObject({ weightKg: 88.2, fatPct: null });
  });

  it('needs only a name', () => {
    expect(memberSummarySchema.parse({ name: 'Elin' })).toEqual({
      name: 'Elin',
      colour: 'slate',
      latestReading: null,
      dailyWeights: [],
    });
  });
});

it.each(['', '   ', '\u200b', 'Jo\nnas', 'Jonas\u2028', 'J'.repeat(31)])(
  'refuses the name %j',
  (name) => {
    expect(memberSummarySchema.safeParse({ ...SUMMARY, name }).success).toBe(false);
  },
);

it.each([
  { takenAt: 1e16 },
  { takenAt: -1e16 },
  { takenAt: NaN },
  { utcOffsetMinutes: 1e12 },
  { weightKg: 1e12 },
  { bmi: -1 },
])('drops a latest reading with %j', (change) => {
  expect(parseReading(change)).toBeNull();
});

it('drops only an estimate that is out of range', () => {
  expect(parseReading({ fatPct: 1e9 })).toMatchObject({ weightKg: 88.2, fatPct: null });
});

describe('daily weights', () => {
  it.each([
    { day: LAST_DAY - 1, weightKg: 1 },
    { day: LAST_DAY - 1, weightKg: 1e12 },
    { day: LAST_DAY - 365, weightKg: 80 },
    { day: 1e12, weightKg: 80 },
    'text',
  ])('lose the entry %j', (entry) => {
    expect(parseWeights([entry, ...SUMMARY.dailyWeights])).toEqual(SUMMARY.dailyWeights);
  });

  it('are put in order with one entry for each day', () => {
    const weights = [LAST_DAY, LAST_DAY - 364, LAST_DAY].map((day) => ({ day, weightKg: 80 }));
    expect(parseWeights(weights).map(({ day }) => day)).toEqual([LAST_DAY - 364, LAST_DAY]);
  });
});
