import { findExportSample } from './exportSamples';

const READING = {
  takenAt: 1000,
  utcOffsetMinutes: 540,
  source: 'scale',
  weightKg: 80,
  bmi: 25.2,
  fatPct: 21.5,
  waterPct: 55.3,
  muscleMassKg: 59.6,
  boneMassKg: 3.2,
  bmrKcal: 1726,
};

it.each([
  ['weight', 80],
  ['bmi', 25.2],
  ['bodyFat', 21.5],
  ['leanMass', 62.8],
  ['boneMass', 3.2],
  ['waterMass', 44.24],
  ['bmr', 1726],
])('exports %s as %d', (type, value) => {
  expect(findExportSample(READING, type)).toEqual({
    type,
    value,
    takenAt: 1000,
    utcOffsetMinutes: 540,
    source: 'scale',
  });
});

it.each(['bodyFat', 'leanMass', 'waterMass'])('omits %s when its value is missing', (type) => {
  expect(findExportSample({ ...READING, fatPct: null, waterPct: null }, type)).toBeNull();
});
