import { memberDocumentSchema, readingDocumentSchema } from './documents';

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

it('ignores a field that a later release added', () => {
  expect(readingDocumentSchema.parse({ ...STORED_READING, note: 'Tired' })).not.toHaveProperty(
    'note',
  );
});

it('reads an unknown colour as slate', () => {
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
