/** The one formatter for metric values. Numbers follow the phone's locale. */
import { splitHeight } from './height';
import {
  convertMass,
  getDisplayUnit,
  getMassSymbol,
  type MassUnit,
  POUNDS_PER_STONE,
  toDisplayValue,
} from './units';
import { roundTo } from '../math/rounding';
import { type MetricKey, METRICS } from '../metrics/metrics';

export interface QuantityPart {
  amount: string;
  unit: string;
}

/** A formatted value. It has one part, or two for stones and pounds. */
export type Quantity = QuantityPart[];

const MINUS_SIGN = '\u2212';
const MISSING_QUANTITY: Quantity = [{ amount: '–', unit: '' }];

const NUMBER_FORMATS = {
  0: new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 }),
  1: new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
};

export function formatNumber(value: number, precision: 0 | 1 = 0): string {
  return NUMBER_FORMATS[precision].format(value);
}

/** Formats `value` with a sign, unless it rounds to zero. */
export function formatSignedNumber(value: number, precision: 0 | 1): string {
  const roundedValue = roundTo(value, precision);
  return getSign(roundedValue) + formatNumber(Math.abs(roundedValue), precision);
}

/** Returns "1 reading" or "1,200 readings". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a stored value. Null gives a dash. */
export function getQuantity(key: MetricKey, value: number | null, massUnit: MassUnit): Quantity {
  if (value === null) return MISSING_QUANTITY;
  const displayValue = toDisplayValue(key, value, massUnit);
  if (key === 'weightKg' && massUnit === 'st') {
    const { stones, pounds } = splitPounds(displayValue);
    return [
      { amount: formatNumber(stones), unit: 'st' },
      { amount: formatNumber(pounds, 1), unit: 'lb' },
    ];
  }
  return getMagnitudeQuantity(key, displayValue, massUnit);
}

/** Formats a part of the body's weight. Like muscle mass, it is never split into stones. */
export function getMassQuantity(massKg: number, massUnit: MassUnit): Quantity {
  const amount = formatNumber(roundTo(convertMass(massKg, massUnit), 1), 1);
  return [{ amount, unit: getMassSymbol(massUnit) }];
}

/** Formats the absolute value of a `delta` that is in the display unit. */
export function getMagnitudeQuantity(key: MetricKey, delta: number, massUnit: MassUnit): Quantity {
  const amount = formatNumber(Math.abs(delta), METRICS[key].precision);
  return [{ amount, unit: getDisplayUnit(key, massUnit) }];
}

/** Formats a `delta` that is in the display unit, with a sign unless it rounds to zero. */
export function getDeltaQuantity(
  key: MetricKey,
  delta: number | null,
  massUnit: MassUnit,
): Quantity {
  if (delta === null) return MISSING_QUANTITY;
  return [
    {
      amount: formatSignedNumber(delta, METRICS[key].precision),
      unit: getDisplayUnit(key, massUnit),
    },
  ];
}

/** Returns `quantity` as running text: "76.4 kg", "20.4%" or "12 st 0.4 lb". */
export function formatQuantity(quantity: Quantity): string {
  return quantity
    .map(({ amount, unit }) => (unit === '' || unit === '%' ? amount + unit : `${amount} ${unit}`))
    .join(' ');
}

/** Returns a stored value as running text. */
export function formatMetric(key: MetricKey, value: number | null, massUnit: MassUnit): string {
  return formatQuantity(getQuantity(key, value, massUnit));
}

/** Returns "178 cm", or "5 ft 10 in" when `massUnit` is lb or st. */
export function formatHeight(heightCm: number, massUnit: MassUnit): string {
  if (massUnit !== 'kg') return formatFeetAndInches(heightCm);
  return `${formatNumber(heightCm, Number.isInteger(heightCm) ? 0 : 1)} cm`;
}

function formatFeetAndInches(heightCm: number): string {
  const { feet, inches } = splitHeight(heightCm);
  return `${feet} ft ${inches} in`;
}

export function splitPounds(totalPounds: number): { stones: number; pounds: number } {
  const stones = Math.floor(totalPounds / POUNDS_PER_STONE);
  return { stones, pounds: roundTo(totalPounds - stones * POUNDS_PER_STONE, 1) };
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}
