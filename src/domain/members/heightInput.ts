/** Converts between a stored height and its form fields: cm with kg, feet and inches otherwise. */
import isEqual from 'fast-deep-equal';

import { HEIGHT_RANGE_CM } from './member';
import { isWithin } from '../math/interval';
import { roundTo } from '../math/rounding';
import type { ParsedInput } from '../metrics/metricInput';
import { CM_PER_INCH, INCHES_PER_FOOT, splitHeight } from '../units/height';
import { formatNumberInput, parseNumberInput } from '../units/numberInput';
import type { MassUnit } from '../units/units';

/** `amount` holds the centimeters or the feet. */
export interface HeightInput {
  amount: string;
  inches: string;
}

/** Matches 5'9", 5 ft 9 in and, because a decimal pad has no apostrophe, 5.9 and 5. */
const FEET_AND_INCHES = /^([3-7])(?:\s*(?:['’′.,\s]|ft)\s*(1[01]|\d)?\s*(?:["”″]|''|in)?)?$/i;

const CM_RANGE_ERROR = `Enter ${HEIGHT_RANGE_CM.min} to ${HEIGHT_RANGE_CM.max} cm`;
const FEET_RANGE_ERROR = 'Enter 3 ft to 7 ft 6 in';

export function formatHeightInput(heightCm: number | null, massUnit: MassUnit): HeightInput {
  if (heightCm === null || massUnit === 'kg')
    return { amount: formatNumberInput(heightCm), inches: '' };
  const { feet, inches } = splitHeight(heightCm);
  return { amount: formatNumberInput(feet), inches: formatNumberInput(inches) };
}

/** Returns `initialHeightCm` unrounded while `input` is the text that it was formatted as. */
export function parseHeightInput(
  input: HeightInput,
  massUnit: MassUnit,
  initialHeightCm?: number,
): ParsedInput {
  if (
    initialHeightCm !== undefined &&
    isEqual(input, formatHeightInput(initialHeightCm, massUnit))
  ) {
    return validateHeight(initialHeightCm, massUnit);
  }
  if (massUnit === 'kg')
    return validateHeight(parseNumberInput(input.amount, { unit: 'cm' }), massUnit);

  const feet = parseNumberInput(input.amount, { unit: 'ft' });
  const inches = parseNumberInput(input.inches.trim() || '0', { unit: 'in' });
  if (feet === null || inches === null) return validateHeight(null, massUnit);
  // "5.9" can mean 5.9 ft or 5 ft 9 in.
  if (!Number.isInteger(feet)) return { value: null, error: 'Enter whole feet, then inches' };
  if (inches >= INCHES_PER_FOOT)
    return { value: null, error: `Enter fewer than ${INCHES_PER_FOOT} inches` };
  return validateHeight((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, massUnit);
}

/** Returns the feet and inches that `text`, typed into the cm field, appears to mean. */
export function detectFeetAndInches(text: string): HeightInput | null {
  const [, amount, inches = '0'] = FEET_AND_INCHES.exec(text.trim()) ?? [];
  return amount === undefined ? null : { amount, inches };
}

function validateHeight(heightCm: number | null, massUnit: MassUnit): ParsedInput {
  if (heightCm !== null && isWithin(heightCm, HEIGHT_RANGE_CM))
    return { value: roundTo(heightCm, 1) };
  return { value: null, error: massUnit === 'kg' ? CM_RANGE_ERROR : FEET_RANGE_ERROR };
}
