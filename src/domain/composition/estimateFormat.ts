import { formatNumber, formatQuantity, getDeltaQuantity, type Quantity } from '../units/quantity';
import { KG_PER_POUND, type MassUnit } from '../units/units';

const MEASURED_WEIGHT_FORMAT = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Formats a weight with the scale's two decimals. */
export function getMeasuredWeightQuantity(weightKg: number, massUnit: MassUnit): Quantity {
  return massUnit === 'kg'
    ? [{ amount: MEASURED_WEIGHT_FORMAT.format(weightKg), unit: 'kg' }]
    : [{ amount: MEASURED_WEIGHT_FORMAT.format(weightKg / KG_PER_POUND), unit: 'lb' }];
}

export function getImpedanceQuantity(impedanceOhm: number): Quantity {
  return [{ amount: formatNumber(impedanceOhm), unit: 'Ω' }];
}

export function getOffsetQuantity(offsetPct: number): Quantity {
  return getDeltaQuantity('fatPct', offsetPct, 'kg').map(({ amount }) => ({
    amount,
    unit: 'points',
  }));
}

/** Returns "+4.3 points". */
export function formatOffset(offsetPct: number): string {
  return formatQuantity(getOffsetQuantity(offsetPct));
}
