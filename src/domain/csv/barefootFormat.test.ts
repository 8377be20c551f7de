import { formatExportFileName, formatExportHeader, formatExportRows } from './barefootFormat';
import { parseReadingsCsv } from './parseReadingsCsv';
import { createImportedReadings } from '../import/importRow';

const READING = {
  memberId: 'sam',
  takenAt: Date.parse('2027-01-08T12:12:41.250Z'),
  utcOffsetMinutes: -210,
  weightKg: 76.4,
  bmi: 24.1,
  fatPct: 20.4,
  visceralLevel: 7,
  waterPct: 57.5,
  skeletalMusclePct: 51.4,
  muscleMassKg: 57.8,
  boneMassKg: 3.04,
  proteinPct: 18.2,
  bmrKcal: 1683,
  bodyAge: 37,
  source: 'scale',
  heightCm: 178,
  impedanceOhm: 520,
  formulaVersion: 1,
  formula: 'standard',
  calibrationOffsetPct: null,
  note: null,
};

/** Users keep their exports, so this text must stay readable when the format changes. */
const FIRST_RELEASE_EXPORT =
  '\ufeffTime,Member,Weight (kg),BMI,Body fat (%),Visceral fat,Body water (%),Skeletal muscle (%),Muscle mass (kg),Bone mass (kg),Protein (%),BMR (kcal),Body age (yrs),Source,Height (cm),Impedance (ohm),Formula version\r\n' +
  '2027-01-08T08:42:41.250-03:30,Sam,76.4,24.1,20.4,7,57.5,51.4,57.8,3.04,18.2,1683,37,scale,178,520,1\r\n';

function parseExported(change) {
  return parseReadingsCsv(
    formatExportHeader() + formatExportRows('Sam', [{ ...READING, ...change }]),
  ).rows[0];
}

it('appends its new columns to those of the first release', () => {
  const [header, row] = FIRST_RELEASE_EXPORT.split('\r\n');
  const reading = { ...READING, calibrationOffsetPct: -2.5, importSource: 'file', note: 'Trip' };
  expect(formatExportHeader() + formatExportRows('Sam', [reading])).toBe(
    `${header},Formula,Calibration offset (%),Imported from,Note\r\n${row},standard,-2.5,file,Trip\r\n`,
  );
});

it.each([0, -2.5])(
  'restores the formula with a calibration offset of %d',
  (calibrationOffsetPct) => {
    const method = { formula: 'athlete', calibrationOffsetPct };
    expect(parseExported(method).origin).toMatchObject(method);
  },
);

it('restores the health store that a reading came from', () => {
  expect(parseExported({ importSource: 'appleHealth' }).origin.importSource).toBe('appleHealth');
});

it.each(['=1+1', '-2 kg', '@gym'])('keeps the note %s from being evaluated', (note) => {
  expect(formatExportRows('Sam', [{ ...READING, note }])).toContain(`,"'${note}"`);
});

it.each(['=1+1', "'=1+1", '--', '0', 'null', 'Said "hi", left'])('restores the note %s', (note) => {
  expect(parseExported({ note }).note).toBe(note);
});

it('restores an export of the first release', () => {
  const [row] = parseReadingsCsv(FIRST_RELEASE_EXPORT).rows;
  const member = { id: 'sam', birthDate: '1987-05-14', heightCm: 150 };
  const context = { importSource: 'file', now: READING.takenAt };
  expect(createImportedReadings(member, [row], context)).toMatchObject([READING]);
});

it.each(['=1+1', '+1', '-1', '@Sam'])('keeps the name %s from being evaluated', (name) => {
  expect(formatExportRows(name, [READING])).toContain(`,"'${name}",`);
});

it.each(['=1+1', "'=1+1", "'t Hart", 'Sam, "Jr."', 'Zoë 👣', 'Date'])(
  'restores the name %s',
  (name) => {
    const { rows } = parseReadingsCsv(formatExportHeader() + formatExportRows(name, [READING]));
    expect(rows[0].personName).toBe(name);
  },
);

it('keeps path characters out of the file name', () => {
  expect(formatExportFileName(0, '../Zoë: 100%')).toBe('Barefoot-Zoë-100-1970-01-01.csv');
});
