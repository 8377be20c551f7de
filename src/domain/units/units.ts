import { roundTo } from '../math/rounding';
import { type MetricKey, METRICS } from '../metrics/metrics';

export const MASS_UNITS = ['kg', 'lb', 'st'] as const;
export type MassUnit = (typeof MASS_UNITS)[number];

export const KG_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;

/** Weights are compared as integer grams, because 70.2 - 70.0 > 0.2 in floating point. */
export function toGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

function isMass(key: MetricKey): boolean {
  return METRICS[key].unit === 'kg';
}

/** Returns the unit of `convertMass`. With `st` it is lb; only formatting splits off stones. */
export function getMassSymbol(massUnit: MassUnit): 'kg' | 'lb' {
  return massUnit === 'kg' ? 'kg' : 'lb';
}

export function convertMass(massKg: number, massUnit: MassUnit): number {
  return massUnit === 'kg' ? massKg : massKg / KG_PER_POUND;
}

/** Returns the unit of `toDisplayValue`. */
export function getDisplayUnit(key: MetricKey, massUnit: MassUnit): string {
  return isMass(key) ? getMassSymbol(massUnit) : METRICS[key].unit;
}

/** Converts a stored value to the display unit and rounds it to the displayed precision. */
export function toDisplayValue(key: MetricKey, value: number, massUnit: MassUnit): number {
  return roundTo(isMass(key) ? convertMass(value, massUnit) : value, METRICS[key].precision);
}

/** Converts a value in the display unit to the storage unit; pounds become whole grams. */
export function toStoredValue(key: MetricKey, displayValue: number, massUnit: MassUnit): number {
  return isMass(key) && massUnit !== 'kg' ? roundTo(displayValue * KG_PER_POUND, 3) : displayValue;
}

export function getDifferenceGrams(firstKg: number, secondKg: number): number {
  return Math.abs(toGrams(firstKg) - toGrams(secondKg));
}
