import type { ColumnSample } from './columnSamples';
import type { CsvUnit } from './csvUnits';
import type { HeaderHint } from './headerHints';
import { type CellQuantity, isMassUnit, parseQuantityCell } from './quantityCell';
import { isWithin } from '../math/interval';

type Column = ColumnSample & HeaderHint;

/** The amounts that are a valid weight in kilograms, pounds or stones. */
const POSSIBLE_AMOUNTS = { min: 5, max: 551 };
const ADULT_AMOUNTS = { min: 40, max: 400 };
const ADULT_GRAMS = { min: 30_000, max: 250_000 };
/** One person's weight stays within this ratio of its median; steps and calories do not. */
const STEADY_RATIO = { min: 0.8, max: 1.2 };

const SCORES = {
  named: 40,
  mentioned: 20,
  notDerived: 30,
  massUnit: 4,
  adultAmount: 5,
  steady: 3,
  varying: 2,
  fractional: 1,
};

/** Returns how much `column` resembles body weights; 0 when it cannot hold them. */
export function scoreWeightColumn(column: Column): number {
  const quantities = listQuantities(column);
  const amounts = quantities.map(({ amount }) => amount);
  const median = getMedianAmount(column);
  const isNamed = column.meaning?.field === 'weightKg';
  const isAdultAmount = isWithin(median, ADULT_AMOUNTS) || isWithin(median, ADULT_GRAMS);
  const isPossible =
    isNamed || column.mentionsWeight || isAdultAmount || isWithin(median, POSSIBLE_AMOUNTS);
  const isNumeric = amounts.length > 0 && amounts.length >= column.cells.length / 2;
  if (!isPossible || !isNumeric || (column.meaning && !isNamed)) return 0;

  const traits: [boolean, number][] = [
    [isNamed, SCORES.named],
    [column.mentionsWeight, SCORES.mentioned],
    [!column.isDerived, SCORES.notDerived],
    [quantities.some(({ unit }) => unit !== null && unit !== 'g'), SCORES.massUnit],
    [isAdultAmount, SCORES.adultAmount],
    [amounts.every((amount) => isWithin(amount / median, STEADY_RATIO)), SCORES.steady],
    [amounts.length > 1, SCORES.varying],
    [amounts.some((amount) => !Number.isInteger(amount)), SCORES.fractional],
  ];
  return traits.reduce((sum, [isPresent, score]) => sum + (isPresent ? score : 0), 0);
}

/** Returns null where the amounts could be kilograms or pounds, so that the user is asked. */
export function getWeightUnit(column: Column): CsvUnit | null {
  const headerUnit = column.meaning?.unit ?? column.unit;
  return headerUnit ?? (isWithin(getMedianAmount(column), ADULT_GRAMS) ? 'g' : null);
}

function listQuantities({ cells, unit }: Column): CellQuantity[] {
  return cells
    .map((cell) => parseQuantityCell(cell, unit))
    .filter((quantity) => quantity !== null)
    .filter((quantity) => quantity.amount > 0 && isMassUnit(quantity.unit));
}

function getMedianAmount(column: Column): number {
  const amounts = listQuantities(column).map(({ amount }) => amount);
  return amounts.sort((a, b) => a - b)[Math.floor(amounts.length / 2)] ?? NaN;
}
