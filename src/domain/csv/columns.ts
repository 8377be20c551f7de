/** The column names and units of every supported app. To support another app, add its names. */
import type { CompositionKey, Metric } from '../metrics/metrics';
import type { MassUnit } from '../units/units';

export type CsvUnit = Metric['unit'] | MassUnit | 'g' | 'cm' | 'ohm';

export type CsvField =
  | CompositionKey
  | 'weightKg'
  | 'weightUnit'
  | 'weightStones'
  | 'dateTime'
  | 'date'
  | 'time'
  | 'personName'
  | 'source'
  | 'heightCm'
  | 'impedanceOhm'
  | 'formulaVersion';

export interface ColumnMeaning {
  field: CsvField;
  /** Null for a mass whose unit the header does not state. */
  unit: CsvUnit | null;
}

/** `unit` applies when the header has no unit after the name. */
// prettier-ignore
const COLUMNS: (ColumnMeaning & { names: string[] })[] = [
  { field: 'dateTime',          unit: '',     names: ['timestamp', 'date time', 'date and time', 'time of measurement', 'start time'] },
  { field: 'date',              unit: '',     names: ['date'] },
  { field: 'time',              unit: '',     names: ['time'] },
  { field: 'personName',        unit: '',     names: ['member', 'family members', 'name', 'person', 'user'] },
  { field: 'weightKg',          unit: null,   names: ['weight', 'body weight'] },
  { field: 'weightUnit',        unit: '',     names: ['unit', 'units', 'weight unit'] },
  { field: 'fatPct',            unit: '%',    names: ['fat', 'body fat', 'fat rate'] },
  { field: 'fatPct',            unit: null,   names: ['fat mass', 'body fat mass'] },
  { field: 'visceralLevel',     unit: '',     names: ['visceral fat', 'visceral fat level'] },
  { field: 'waterPct',          unit: '%',    names: ['water', 'body water', 'body water rate'] },
  { field: 'waterPct',          unit: null,   names: ['hydration', 'body water mass'] },
  { field: 'skeletalMusclePct', unit: '%',    names: ['skeletal muscle', 'skeletal muscles'] },
  { field: 'skeletalMusclePct', unit: null,   names: ['skeletal muscle mass'] },
  // Zepp Life's "muscleRate" is a mass. openScale's "muscle" differs by scale, so it is not listed.
  { field: 'muscleMassKg',      unit: null,   names: ['muscle mass', 'muscle rate'] },
  { field: 'boneMassKg',        unit: null,   names: ['bone', 'bone mass'] },
  { field: 'proteinPct',        unit: '%',    names: ['protein'] },
  { field: 'proteinPct',        unit: null,   names: ['protein mass'] },
  { field: 'bmrKcal',           unit: 'kcal', names: ['bmr', 'metabolism'] },
  { field: 'bodyAge',           unit: 'yrs',  names: ['body age', 'metabolic age'] },
  { field: 'source',            unit: '',     names: ['source'] },
  { field: 'heightCm',          unit: 'cm',   names: ['height'] },
  { field: 'impedanceOhm',      unit: 'ohm',  names: ['impedance'] },
  { field: 'formulaVersion',    unit: '',     names: ['formula version'] },
];

const UNITS: { unit: CsvUnit; names: string[] }[] = [
  { unit: 'kg', names: ['kg', 'kgs', 'kilograms'] },
  { unit: 'g', names: ['g', 'grams'] },
  { unit: 'lb', names: ['lb', 'lbs', 'pounds'] },
  { unit: 'st', names: ['st', 'stone', 'stones', 'st lb'] },
  { unit: '%', names: ['%', 'percent', 'percentage', 'percentage %'] },
  { unit: 'kcal', names: ['kcal'] },
  { unit: 'yrs', names: ['yrs', 'years'] },
  { unit: 'cm', names: ['cm'] },
  { unit: 'ohm', names: ['ohm', 'ohms'] },
];

/** Removes case, spaces and punctuation: "Body Fat (%)" and "BODY_FAT %" both give "bodyfat%". */
export function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9%]/g, '');
}

const UNIT_BY_NAME = new Map(
  UNITS.flatMap(({ unit, names }) => names.map((name) => [normalizeName(name), unit] as const)),
);

function indexColumnsByHeader(): Map<string, ColumnMeaning> {
  const meanings = new Map<string, ColumnMeaning>();
  for (const { field, unit: defaultUnit, names } of COLUMNS) {
    for (const name of names.map(normalizeName)) {
      meanings.set(name, { field, unit: defaultUnit });
      UNIT_BY_NAME.forEach((unit, unitName) => meanings.set(name + unitName, { field, unit }));
    }
  }
  return meanings;
}

const MEANING_BY_HEADER = indexColumnsByHeader();

/** Matches whole names only, so that "Optimal weight(kg)" is not the weight. */
export function findColumnMeaning(headerCell: string): ColumnMeaning | undefined {
  return MEANING_BY_HEADER.get(normalizeName(headerCell));
}

export function findUnit(text: string): CsvUnit | undefined {
  return UNIT_BY_NAME.get(normalizeName(text));
}
