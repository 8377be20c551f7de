import { memberDocumentSchema, readingDocumentSchema } from './documents';
import { MEMBER_DEFAULTS } from '../members/member';

// Documents as release 1.0 stores them. They stay on the server for good, so never edit these two.
const STORED_MEMBER = {
  name: 'Sam',
  sex: 'male',
  birthDate: '1987-05-14',
  heightCm: 178,
  colour: 'blue',
  targetWeightKg: 73,
  sharedWithFriends: true,
  goalSetAt: 1799410320000,
  goalReachedAt: null,
  fieldUpdatedAt: { name: 1799410320000 },
  createdAt: 1799410320000,
  updatedAt: 1799410320000,
  deleted: false,
};
const STORED_READING = {
  takenAt: 1799410320000,
  utcOffsetMinutes: -300,
  source: 'scale',
  weightKg: 76.4,
  bmi: 24.1,
  fatPct: 17.8,
  visceralLevel: 7,
  waterPct: 59.3,
  skeletalMusclePct: 53.1,
  muscleMassKg: 59.66,
  boneMassKg: 3.14,
  proteinPct: 18.7,
  bmrKcal: 1726,
  bodyAge: 40,
  heightCm: 178,
  impedanceOhm: 520,
  formulaVersion: 1,
  createdAt: 1799410320000,
  updatedAt: 1799410320000,
  deleted: false,
};

it('reads a member of release 1.0', () => {
  expect(memberDocumentSchema.parse(STORED_MEMBER)).toMatchObject(STORED_MEMBER);
});

it('reads a reading of release 1.0', () => {
  expect(readingDocumentSchema.parse(STORED_READING)).toMatchObject(STORED_READING);
});

it('gives a member of release 1.0 the defaults of the later fields', () => {
  expect(memberDocumentSchema.parse(STORED_MEMBER)).toMatchObject(MEMBER_DEFAULTS);
});

it.each([
  [1, 'standard'],
  [null, null],
])('reads formulaVersion=%p of release 1.0 as formula=%p', (formulaVersion, formula) => {
  expect(readingDocumentSchema.parse({ ...STORED_READING, formulaVersion })).toMatchObject({
    formula,
  });
});

it.each([
  ['keeps a direction that was written with the target', 100, 'lose'],
  ['discards a direction after release 1.0 changed the target', 200, null],
])('%s', (_title, targetTime, expected) => {
  const fieldUpdatedAt = { goalDirection: 100, targetWeightKg: targetTime };
  const document = { ...STORED_MEMBER, goalDirection: 'lose', fieldUpdatedAt };
  expect(memberDocumentSchema.parse(document)).toMatchObject({ goalDirection: expected });
});

it('ignores a field that a later release added', () => {
  expect(readingDocumentSchema.parse({ ...STORED_READING, mood: 'tired' })).not.toHaveProperty(
    'mood',
  );
});

it('reads an unknown color as slate', () => {
  expect(memberDocumentSchema.parse({ ...STORED_MEMBER, colour: 'gold' })).toMatchObject({
    colour: 'slate',
  });
});

it('reads a missing optional metric as null', () => {
  const { bodyAge, ...fields } = STORED_READING;
  expect(readingDocumentSchema.parse(fields)).toMatchObject({ bodyAge: null });
});

it('rejects a reading without a weight', () => {
  const { weightKg, ...fields } = STORED_READING;
  expect(readingDocumentSchema.safeParse(fields).success).toBe(false);
});
