import {
  type ColumnMeaning,
  type ColumnMeanings,
  type CsvField,
  EXPORT_ONLY_FIELDS,
  findColumnMeaning,
  hasField,
} from './columns';
import type { CsvUnit } from './csvUnits';
import { isMassUnit } from './quantityCell';
import { normalizeName } from './words';
import { METRIC_KEYS, METRICS } from '../metrics/metrics';

interface Column extends ColumnMeaning {
  index: number;
}

/** What is known about the rows below a header. */
export interface Layout {
  headerCells: string[];
  meanings: ColumnMeanings;
  columns: Map<CsvField, Column>;
  isBarefootExport: boolean;
}

/** Zepp Life and Mi Fit. They mix a household's readings, which only the height separates. */
const XIAOMI_HEADERS = ['fatrate', 'musclerate'];
const OPENSCALE_2_HEADERS = ['datetime', 'caliper1', 'lbm'];

const NUTRIENT_NAME = /^(net|total)?(carb|kohlenhydrat|koolhydrat|glucide|fib(er|re)|sugar|sodium)/;
const ENERGY_NAME = /^([ck]alori|kcal|cals?$|energy)/;
const SCALE_NAME = /^(bmi|bone|visceral|muscle)/;
const BODY_NAME = /body|korper|corpor|lichaam|^bf|体|體/;
const NUTRIENT_FIELDS: CsvField[] = ['fatPct', 'proteinPct', 'waterPct'];

const PRIORITY = { unusable: 0, derivedFromWeight: 1, direct: 2 };

export function createLayout(headerCells: string[], meanings: ColumnMeanings): Layout {
  const columns: Layout['columns'] = new Map();
  meanings.forEach((meaning, index) => {
    if (meaning) columns.set(meaning.field, { ...meaning, index });
  });
  return { headerCells, meanings, columns, isBarefootExport: columns.has('formulaVersion') };
}

/** Returns what the names of the supported apps say. `declaredUnit` is stated above the header. */
export function readHeader(headerCells: string[], declaredUnit: CsvUnit | null): ColumnMeanings {
  const meanings = headerCells.map(findColumnMeaning);
  const timeIndex = meanings.findIndex((meaning) => meaning?.field === 'time');
  if (timeIndex !== -1 && !hasField(meanings, 'date')) {
    meanings[timeIndex] = { field: 'date', unit: '' };
  }
  return resolveMeanings(headerCells, meanings, declaredUnit);
}

/** Keeps the best usable column of each field, and gives the weight the unit of the file. */
export function resolveMeanings(
  headerCells: string[],
  candidates: ColumnMeanings,
  declaredUnit: CsvUnit | null,
): ColumnMeanings {
  const names = headerCells.map(normalizeName);
  const hasHeaders = (headers: string[]): boolean => headers.every((name) => names.includes(name));
  const isAlwaysMetric = hasHeaders(XIAOMI_HEADERS) || hasHeaders(OPENSCALE_2_HEADERS);
  const weightUnit = declaredUnit ?? (isAlwaysMetric ? 'kg' : null);
  const isBarefootExport = hasField(candidates, 'formulaVersion');
  const hasPeople = hasHeaders(XIAOMI_HEADERS) || hasField(candidates, 'personName');
  const hasNutrients = isDietLog(names);

  function isApplicable({ field }: ColumnMeaning, name = ''): boolean {
    if (EXPORT_ONLY_FIELDS.some((exportField) => exportField === field)) return isBarefootExport;
    if (field === 'heightCm') return hasPeople;
    return !(hasNutrients && NUTRIENT_FIELDS.includes(field)) || BODY_NAME.test(name);
  }

  const meanings = pairStonesWithPounds(candidates).map((meaning, index) =>
    meaning && isApplicable(meaning, names[index]) ? meaning : null,
  );
  return keepBestColumns(meanings).map((meaning) =>
    meaning?.field === 'weightKg' ? { ...meaning, unit: meaning.unit ?? weightUnit } : meaning,
  );
}

/** In a diet log, "Fat", "Protein" and "Water" are what was consumed. */
function isDietLog(names: string[]): boolean {
  const hasName = (pattern: RegExp): boolean => names.some((name) => pattern.test(name));
  return hasName(NUTRIENT_NAME) || (hasName(ENERGY_NAME) && !hasName(SCALE_NAME));
}

function pairStonesWithPounds(meanings: ColumnMeanings): ColumnMeanings {
  const findWeight = (unit: CsvUnit): ColumnMeaning | null | undefined =>
    meanings.find((meaning) => meaning?.field === 'weightKg' && meaning.unit === unit);
  const stones = findWeight('st');
  if (!stones || !findWeight('lb')) return meanings;
  const kilograms = findWeight('kg');
  return meanings.map((meaning) => {
    if (kilograms) return meaning?.field === 'weightKg' && meaning !== kilograms ? null : meaning;
    return meaning === stones ? { field: 'weightStones', unit: 'st' } : meaning;
  });
}

function keepBestColumns(meanings: ColumnMeanings): ColumnMeanings {
  const bestByField = new Map<CsvField, { index: number; priority: number }>();
  meanings.forEach((meaning, index) => {
    if (!meaning) return;
    const priority = getPriority(meaning);
    const bestPriority = bestByField.get(meaning.field)?.priority ?? PRIORITY.unusable;
    if (priority > bestPriority) bestByField.set(meaning.field, { index, priority });
  });
  return meanings.map((meaning, index) =>
    meaning && bestByField.get(meaning.field)?.index === index ? meaning : null,
  );
}

/** Ranks the columns of one field, because Eufy and Renpho list both a mass and a percentage. */
function getPriority({ field, unit }: ColumnMeaning): number {
  const metricKey = METRIC_KEYS.find((key) => key === field);
  if (!metricKey) return PRIORITY.direct;
  // No scale reports a part of the body in grams, but every diet log reports nutrients so.
  if (unit === 'g' && metricKey !== 'weightKg') return PRIORITY.unusable;
  const units = new Set([METRICS[metricKey].unit, isMassUnit(unit) ? 'kg' : unit]);
  if (units.size === 1) return PRIORITY.direct;
  return units.has('kg') && units.has('%') && metricKey !== 'weightKg'
    ? PRIORITY.derivedFromWeight
    : PRIORITY.unusable;
}
