import { parseReadingsCsv } from './parseReadingsCsv';
import { EMPTY_COMPOSITION } from '../metrics/metrics';

const FULL_COMPOSITION = {
  fatPct: 25,
  visceralLevel: 9,
  waterPct: 55,
  skeletalMusclePct: 45,
  muscleMassKg: 57,
  boneMassKg: 3,
  proteinPct: 16.5,
  bmrKcal: 1700,
  bodyAge: 44,
};

const XIAOMI_COMPOSITION = {
  ...FULL_COMPOSITION,
  skeletalMusclePct: null,
  proteinPct: null,
  bodyAge: null,
};
const XIAOMI_COLUMNS =
  'weight,height,bmi,fatRate,bodyWaterRate,boneMass,metabolism,muscleRate,visceralFat';

/** Each file holds 80 kg on 17 March 2025 at 12:00 in New York. */
const APP_FILES = [
  {
    app: 'VeSync',
    lines: [
      'Time,Weight,BMI,Body Fat,Fat-Free Body Weight,Visceral Fat,Body Water,Skeletal Muscles,Muscle Mass,Bone Mass,Protein,BMR,Metabolic Age,Heart Rate',
      '"03/17/2025, 12:00\u202fPM",80.00kg,25.2,25.0%,60.00kg,9,55.0%,45.0%,57.00kg,3.00kg,16.5%,1700kcal,44,--',
    ],
    composition: FULL_COMPOSITION,
  },
  {
    app: 'Renpho',
    lines: [
      'Time of Measurement,Optimal weight(kg),Weight(kg),Body Fat(%),Subcutaneous Fat(%),BMR(kcal),Metabolic Age',
      '"March 17, 2025 12:00:00 PM",70,80,25,21,1700.0,--',
    ],
    composition: { fatPct: 25, bmrKcal: 1700 },
  },
  {
    app: 'Renpho Health',
    lines: [
      'No.,Date,Time,Weight(kg),Body Fat Mass(kg),Body Fat Percentage(%),Skeletal Muscle Mass(kg),Muscle Mass(kg),',
      '1,2025.03.17,12:00:00,80,19.9,25,36,57,',
    ],
    composition: { fatPct: 25, skeletalMusclePct: 45, muscleMassKg: 57 },
  },
  {
    app: 'Withings',
    lines: [
      'Date,"Weight (kg)","Fat mass (kg)","Bone mass (kg)","Muscle mass (kg)","Hydration (kg)",Comments',
      '"2025-03-17 12:00:00",80,20,3,57,44,"gym, then sauna"',
    ],
    composition: { fatPct: 25, waterPct: 55, muscleMassKg: 57, boneMassKg: 3 },
  },
  {
    app: 'Zepp Life',
    lines: [`time,${XIAOMI_COLUMNS}`, '2025-03-17 16:00:00+0000,80,178,25.2,25.004,55,3,1700,57,9'],
    composition: XIAOMI_COMPOSITION,
  },
  {
    app: 'Mi Fit',
    lines: [
      `timestamp,${XIAOMI_COLUMNS},impedance`,
      '1742227200,80,178,25.2,25,55,3,1700,57,9,null',
    ],
    composition: XIAOMI_COMPOSITION,
  },
  {
    app: 'Eufy',
    lines: [
      'Time,Family Members,WEIGHT (kg),BODY FAT %,MUSCLE MASS %,MUSCLE MASS (kg),BMR,WATER,BONE MASS (kg),BONE MASS %,VISCERAL FAT,PROTEIN %,SKELETAL MUSCLE MASS (kg),BODY AGE',
      '2025-03-17 12:00:00,Sam ,80,25.000000,71.300000,57,1700.000000,55.000000,3,3.800000,9.000000,16.500000,36,44.000000',
    ],
    composition: FULL_COMPOSITION,
  },
  {
    app: 'openScale 2',
    lines: [
      '"bone","caliper1","dateTime","fat","lbm","muscle","visceralFat","water","weight"',
      '3.0,0.0,"2025-03-17 12:00",25.0,0.0,45.0,0.0,55.0,80.0',
    ],
    composition: { fatPct: 25, waterPct: 55, boneMassKg: 3 },
  },
  {
    app: 'openScale 3',
    lines: [
      'DATE,TIME,SOURCE,BODY_FAT,BONE,IMPEDANCE,WEIGHT',
      '2025-03-17,12:00:00.0,scale,25,3,520,80',
    ],
    massUnit: 'kg',
    composition: { fatPct: 25, boneMassKg: 3 },
  },
  {
    app: 'Fitbit',
    lines: [
      'Body',
      'Date,Weight,BMI,Fat',
      '"17-03-2025","80","25.2","25"',
      '',
      'Foods',
      'Date,Calories In',
      '"18-03-2025","95"',
    ],
    massUnit: 'kg',
    composition: { fatPct: 25 },
  },
  {
    app: 'Google Takeout',
    lines: ['timestamp,weight grams,data source', '2025-03-17T16:00:00Z,80000,Aria'],
    composition: {},
  },
  {
    app: 'Libra',
    lines: [
      '#Version:6',
      '#Units:kg',
      '',
      '#date;weight;weight trend;body fat;body fat trend;muscle mass;muscle mass trend;log',
      '2025-03-17T16:00:00.000Z;80;81;25;26;57;58;',
    ],
    composition: { fatPct: 25, muscleMassKg: 57 },
  },
];

it.each(APP_FILES)('reads the layout of $app', ({ lines, massUnit, composition }) => {
  const expectedRow = {
    ...EMPTY_COMPOSITION,
    ...composition,
    weightKg: 80,
    takenAt: Date.parse('2025-03-17T12:00:00-04:00'),
    utcOffsetMinutes: -240,
    origin: null,
  };
  expect(parseReadingsCsv(lines.join('\n'), { massUnit })).toMatchObject({
    rows: [expectedRow],
    skippedRows: [],
  });
});
