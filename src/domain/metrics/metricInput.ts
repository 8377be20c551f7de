/** Converts between stored metric values and the text of form fields. */
import { getValidRange, type MetricKey, METRICS } from './metrics';
import { clampTo, type Interval, isWithin } from '../math/interval';
import { formatNumberInput, parseNumberInput } from '../units/numberInput';
import { formatMetric, formatQuantity, splitPounds } from '../units/quantity';
import {
  getDisplayUnit,
  type MassUnit,
  POUNDS_PER_STONE,
  toDisplayValue,
  toStoredValue,
} from '../units/units';

/** `value` is in the storage unit. It is null when the field is empty or has an `error`. */
export interface ParsedInput {
  value: number | null;
  /** The message to show beside the field. */
  error?: string;
}

interface ParseOptions {
  massUnit: MassUnit;
  /** The value that filled the field. It is returned unrounded while the text is unchanged. */
  initialValue?: number | null;
  /** The reading's weight, which limits muscle mass. */
  weightKg?: number;
}

/** The text of a weight field. `pounds` is used only with `st`, when `amount` holds the stones. */
export interface WeightInput {
  amount: string;
  pounds: string;
}

const NOT_A_NUMBER: ParsedInput = { value: null, error: 'Enter a number' };

export function formatMetricInput(
  key: MetricKey,
  value: number | null,
  massUnit: MassUnit,
): string {
  return formatNumberInput(value === null ? null : toDisplayValue(key, value, massUnit));
}

export function parseMetricInput(key: MetricKey, text: string, options: ParseOptions): ParsedInput {
  if (text.trim() === '') return { value: null };
  const isInteger = METRICS[key].precision === 0;
  const unit = getDisplayUnit(key, options.massUnit);
  const displayValue = parseNumberInput(text, { unit, allowsGrouping: isInteger });
  if (displayValue === null) return NOT_A_NUMBER;
  if (isInteger && !Number.isInteger(displayValue)) {
    return { value: null, error: 'Enter a whole number' };
  }
  return validateDisplayValue(key, displayValue, options);
}

export function formatWeightInput(weightKg: number | null, massUnit: MassUnit): WeightInput {
  if (weightKg === null || massUnit !== 'st') {
    return { amount: formatMetricInput('weightKg', weightKg, massUnit), pounds: '' };
  }
  const { stones, pounds } = splitPounds(toDisplayValue('weightKg', weightKg, massUnit));
  return { amount: formatNumberInput(stones), pounds: formatNumberInput(pounds) };
}

export function parseWeightInput(input: WeightInput, options: ParseOptions): ParsedInput {
  if (options.massUnit !== 'st') return parseMetricInput('weightKg', input.amount, options);
  if (`${input.amount}${input.pounds}`.trim() === '') return { value: null };
  const stones = parseNumberInput(input.amount.trim() || '0', { unit: 'st' });
  const pounds = parseNumberInput(input.pounds.trim() || '0', { unit: 'lb' });
  if (stones === null || pounds === null) return NOT_A_NUMBER;
  // "11.7" can mean 11.7 st or 11 st 7 lb.
  if (!Number.isInteger(stones)) return { value: null, error: 'Enter whole stones, then pounds' };
  if (stones > 0 && pounds >= POUNDS_PER_STONE) {
    return { value: null, error: `Enter fewer than ${POUNDS_PER_STONE} pounds` };
  }
  return validateDisplayValue('weightKg', stones * POUNDS_PER_STONE + pounds, options);
}

function validateDisplayValue(
  key: MetricKey,
  displayValue: number,
  { massUnit, initialValue = null, weightKg }: ParseOptions,
): ParsedInput {
  const validRange = getValidRange(key, weightKg);
  // The bounds are compared as displayed, so that 551.2 lb is accepted as 250 kg.
  if (!isWithin(displayValue, toDisplayRange(key, validRange, massUnit))) {
    return { value: null, error: `Enter ${formatRange(key, validRange, massUnit)}` };
  }
  const value = toStoredValue(key, displayValue, massUnit);
  const isUnchanged =
    initialValue !== null &&
    value === toStoredValue(key, toDisplayValue(key, initialValue, massUnit), massUnit);
  return { value: clampTo(isUnchanged ? initialValue : value, validRange) };
}

function toDisplayRange(key: MetricKey, { min, max }: Interval, massUnit: MassUnit): Interval {
  return { min: toDisplayValue(key, min, massUnit), max: toDisplayValue(key, max, massUnit) };
}

/** Returns "20 to 80%" or "5 to 250 kg". */
export function formatRange(key: MetricKey, range: Interval, massUnit: MassUnit): string {
  const { min, max } = toDisplayRange(key, range, massUnit);
  if (key === 'weightKg' && massUnit === 'st') {
    return `${formatNumberInput(min)} lb to ${formatMetric(key, range.max, massUnit)}`;
  }
  const upperBound = { amount: formatNumberInput(max), unit: getDisplayUnit(key, massUnit) };
  return `${formatNumberInput(min)} to ${formatQuantity([upperBound])}`;
}
