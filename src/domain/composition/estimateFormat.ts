import { formatNumber, formatQuantity, getDeltaQuantity, type Quantity } from '../units/quantity';
import { convertMass, getMassSymbol, type MassUnit } from '../units/units';

const MEASURED_WEIGHT_FORMAT = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Formats a weight with the scale's two decimals. */
export function getMeasuredWeightQuantity(weightKg: number, massUnit: MassUnit): Quantity {
  const amount = MEASURED_WEIGHT_FORMAT.format(convertMass(weightKg, massUnit));
  return [{ amount, unit: getMassSymbol(massUnit) }];
}

export function getImpedanceQuantity(impedanceOhm: number): Quantity {
  return [{ amount: formatNumber(impedanceOhm), unit: 'Ω' }];
}

/** Null gives a dash. */
export function getOffsetQuantity(offsetPct: number | null): Quantity {
  const quantity = getDeltaQuantity('fatPct', offsetPct, 'kg');
  return offsetPct === null ? quantity : quantity.map(({ amount }) => ({ amount, unit: 'points' }));
}

/** Returns "+4.3 points". */
export function formatOffset(offsetPct: number): string {
  return formatQuantity(getOffsetQuantity(offsetPct));
}
