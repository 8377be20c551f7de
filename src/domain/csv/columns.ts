/** The column names of every supported app. A file with such a header needs no confirmation. */
import { type CsvUnit, UNIT_BY_NAME } from './csvUnits';
import { normalizeName, parseNameList } from './words';
import type { CompositionKey } from '../metrics/metrics';

/** The fields that only Barefoot's own export can supply. */
export const EXPORT_ONLY_FIELDS = [
  'bmi',
  'source',
  'impedanceOhm',
  'formulaVersion',
  'formula',
  'calibrationOffsetPct',
  'importSource',
] as const;

export type CsvField =
  | CompositionKey
  | (typeof EXPORT_ONLY_FIELDS)[number]
  | 'weightKg'
  | 'weightUnit'
  | 'weightStones'
  // A date can include its time, and a time its date.
  | 'date'
  | 'time'
  | 'year'
  | 'month'
  | 'day'
  | 'personName'
  | 'note'
  // Says what each row measures, in a table that mixes weights with other records.
  | 'recordType'
  | 'heightCm';

export interface ColumnMeaning {
  field: CsvField;
  /** Null for a mass whose unit the header does not state. */
  unit: CsvUnit | null;
}

/** The meaning of each column of a file, by index; null for a column that is not imported. */
export type ColumnMeanings = (ColumnMeaning | null)[];

/** `unit` applies when the header has no unit after the name. */
// prettier-ignore
const COLUMNS: (ColumnMeaning & { names: string })[] = [
  { field: 'date',                 unit: '',     names: 'date' },
  { field: 'time',                 unit: '',     names: 'time, timestamp, date time, date and time, time of measurement, start time' },
  { field: 'personName',           unit: '',     names: 'member, family members, name, person, user, user name, user id' },
  { field: 'note',                 unit: '',     names: 'note, notes, comment, comments, remark, remarks, memo, log' },
  { field: 'weightKg',             unit: null,   names: 'weight, body weight' },
  { field: 'weightUnit',           unit: '',     names: 'unit, units, weight unit' },
  { field: 'fatPct',               unit: '%',    names: 'fat, body fat, fat rate' },
  { field: 'fatPct',               unit: null,   names: 'fat mass, body fat mass' },
  { field: 'visceralLevel',        unit: '',     names: 'visceral fat, visceral fat level' },
  { field: 'waterPct',             unit: '%',    names: 'water, body water, body water rate' },
  { field: 'waterPct',             unit: null,   names: 'hydration, body water mass' },
  { field: 'skeletalMusclePct',    unit: '%',    names: 'skeletal muscle, skeletal muscles' },
  { field: 'skeletalMusclePct',    unit: null,   names: 'skeletal muscle mass' },
  // Zepp Life's "muscleRate" is a mass. openScale's "muscle" differs by scale, so it is not listed.
  { field: 'muscleMassKg',         unit: null,   names: 'muscle mass, muscle rate' },
  { field: 'boneMassKg',           unit: null,   names: 'bone, bone mass' },
  { field: 'proteinPct',           unit: '%',    names: 'protein' },
  { field: 'proteinPct',           unit: null,   names: 'protein mass' },
  { field: 'bmrKcal',              unit: 'kcal', names: 'bmr, metabolism' },
  { field: 'bodyAge',              unit: 'yrs',  names: 'body age, metabolic age' },
  { field: 'heightCm',             unit: 'cm',   names: 'height' },
  { field: 'bmi',                  unit: '',     names: 'bmi' },
  { field: 'source',               unit: '',     names: 'source' },
  { field: 'impedanceOhm',         unit: 'ohm',  names: 'impedance' },
  { field: 'formulaVersion',       unit: '',     names: 'formula version' },
  { field: 'formula',              unit: '',     names: 'formula' },
  { field: 'calibrationOffsetPct', unit: '%',    names: 'calibration offset' },
  { field: 'importSource',         unit: '',     names: 'imported from' },
];

function indexColumnsByHeader(): Map<string, ColumnMeaning> {
  const meanings = new Map<string, ColumnMeaning>();
  for (const { field, unit: defaultUnit, names } of COLUMNS) {
    for (const name of parseNameList(names)) {
      meanings.set(name, { field, unit: defaultUnit });
      UNIT_BY_NAME.forEach((unit, unitName) => meanings.set(name + unitName, { field, unit }));
    }
  }
  return meanings;
}

const MEANING_BY_HEADER = indexColumnsByHeader();

/** Matches whole names only, so that "Optimal weight(kg)" is not the weight. */
export function findColumnMeaning(headerCell: string): ColumnMeaning | null {
  return MEANING_BY_HEADER.get(normalizeName(headerCell)) ?? null;
}

export function hasField(meanings: ColumnMeanings, field: CsvField): boolean {
  return meanings.some((meaning) => meaning?.field === field);
}

/** Returns the first of the two required columns that `meanings` lacks. */
export function findMissingColumn(meanings: ColumnMeanings): 'date' | 'weight' | null {
  const dateParts = ['year', 'month', 'day'] as const;
  const hasDate = hasField(meanings, 'date') || dateParts.every((part) => hasField(meanings, part));
  if (!hasDate) return 'date';
  return hasField(meanings, 'weightKg') ? null : 'weight';
}

/** Gives the column at `index` a meaning, and takes that field from any other column. */
export function assignColumn(
  meanings: ColumnMeanings,
  index: number,
  meaning: ColumnMeaning | null,
): ColumnMeanings {
  return meanings.map((current, currentIndex) => {
    if (currentIndex === index) return meaning;
    return current?.field === meaning?.field ? null : current;
  });
}
