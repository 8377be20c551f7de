import { type CsvUnit, findUnit, isStonesUnit } from './csvUnits';
import { KG_PER_POUND, POUNDS_PER_STONE } from '../units/units';

export interface CellQuantity {
  /** NaN when the cell is not a number. */
  amount: number;
  /** Null for a mass whose unit is stated nowhere. */
  unit: CsvUnit | null;
}

const KG_PER_UNIT = new Map<CsvUnit | null, number>([
  ['kg', 1],
  ['g', 0.001],
  ['jin', 0.5],
  ['lb', KG_PER_POUND],
  ['st', POUNDS_PER_STONE * KG_PER_POUND],
  ['st:lb', POUNDS_PER_STONE * KG_PER_POUND],
]);

/** Only values in these units reach 1,000. In any other unit, "1,619" has a decimal comma. */
const UNITS_WITH_THOUSANDS = new Set<CsvUnit | null>(['g', 'kcal', 'ohm']);

const THOUSANDS_SEPARATOR = /^(\d{1,3})[.,\s'’](?=\d{3}(\D|$))/;
const FULL_WIDTH_DIGIT = /[\uff10-\uff19]/;
const NUMBER_AND_UNIT = /^(.*\d)\s*([a-z%\u0400-\uffff]+)\.?$/i;
const STONES_AND_POUNDS = /^(\d+)\s*st(?:ones?)?[\s:,.]*(\d[\d.,]*)\s*(?:lbs?|pounds?)?\.?$/i;
/** "12:9", "12-9" or "12 9", in a column of stones. */
const NUMBER_PAIR = /^(\d+)[\s:-]+(\d[\d.,]*)$/;
const HALF = /(\d)(?: ?½| 1\/2)/;
/** Text without a digit, such as "--" or "null", or a spreadsheet error such as "#DIV/0!". */
const MISSING_VALUE = /^(\D*$|#)/;

/** Parses a trimmed cell. Returns null for a missing value, which several apps write as zero. */
export function parseQuantityCell(text: string, columnUnit: CsvUnit | null): CellQuantity | null {
  // Most cells are plain numbers, and `Number` is several times faster than the patterns.
  const mayHaveThousands = UNITS_WITH_THOUSANDS.has(columnUnit) && text.includes('.');
  const amount = mayHaveThousands ? NaN : Number(text);
  const quantity = Number.isNaN(amount)
    ? parseFormattedQuantity(text.replace(HALF, '$1.5'), columnUnit)
    : { amount, unit: columnUnit };
  return quantity?.amount === 0 ? null : quantity;
}

function parseFormattedQuantity(text: string, columnUnit: CsvUnit | null): CellQuantity | null {
  if (FULL_WIDTH_DIGIT.test(text)) return parseQuantityCell(text.normalize('NFKC'), columnUnit);
  if (MISSING_VALUE.test(text)) return null;
  const numberPair = isStonesUnit(columnUnit) ? NUMBER_PAIR.exec(text) : null;
  const [, stones, pounds] = numberPair ?? STONES_AND_POUNDS.exec(text) ?? [];
  if (pounds) {
    return { amount: Number(stones) + parseAmount(pounds, 'lb') / POUNDS_PER_STONE, unit: 'st' };
  }
  const [, amountText = text, unitText] = NUMBER_AND_UNIT.exec(text) ?? [];
  const unit = unitText ? findUnit(unitText) : columnUnit;
  if (unit === undefined) return { amount: NaN, unit: columnUnit };
  return { amount: parseAmount(amountText, unit), unit };
}

function parseAmount(text: string, unit: CsvUnit | null): number {
  const digits = UNITS_WITH_THOUSANDS.has(unit) ? text.replace(THOUSANDS_SEPARATOR, '$1') : text;
  return Number(digits.replace(',', '.'));
}

export function isMassUnit(unit: CsvUnit | null): boolean {
  return unit === null || KG_PER_UNIT.has(unit);
}

/**
 * Returns the amount of `quantity` in `targetUnit`, or NaN when the units do not convert. A mass and
 * a percentage convert into each other through `weightKg`.
 */
export function convertQuantity(
  { amount, unit }: CellQuantity,
  targetUnit: CsvUnit,
  weightKg = NaN,
): number {
  if (unit === targetUnit) return amount;
  const massKg = amount * (unit === '%' ? weightKg / 100 : (KG_PER_UNIT.get(unit) ?? NaN));
  if (targetUnit === 'kg') return massKg;
  return targetUnit === '%' ? (100 * massKg) / weightKg : NaN;
}
