import { normalizeName, parseNameList } from './words';
import type { Metric } from '../metrics/metrics';
import type { MassUnit } from '../units/units';

/** A jin is the Chinese half kilogram. `st:lb` is stones and pounds in one cell. */
export type CsvUnit = Metric['unit'] | MassUnit | 'st:lb' | 'g' | 'jin' | 'cm' | 'ohm';

const UNIT_NAMES: [CsvUnit, string][] = [
  ['kg', 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramm, кг, 公斤, 千克, キロ'],
  ['g', 'g, gr, gram, grams, gramm, grammes, gramos, г'],
  ['lb', 'lb, lbs, pound, pounds, libras, livres, 磅'],
  ['st', 'st, stone, stones'],
  ['st:lb', 'st lb, st lbs'],
  ['jin', 'jin, 斤'],
  ['%', '%, pct, percent, percentage, percentage %, prozent'],
  ['kcal', 'kcal'],
  ['yrs', 'yrs, years, 才, 歳'],
  ['cm', 'cm'],
  ['ohm', 'ohm, ohms'],
];

/** The keys are normalized. */
export const UNIT_BY_NAME = new Map(
  UNIT_NAMES.flatMap(([unit, names]) => parseNameList(names).map((name) => [name, unit] as const)),
);

export function findUnit(text: string): CsvUnit | undefined {
  return UNIT_BY_NAME.get(text) ?? UNIT_BY_NAME.get(normalizeName(text));
}

export function isStonesUnit(unit: CsvUnit | null): boolean {
  return unit === 'st' || unit === 'st:lb';
}
