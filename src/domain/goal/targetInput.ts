import { calculateWeightAtBmi } from '../composition/bmi';
import { type BodyProfile, getReferenceRanges } from '../composition/referenceRanges';
import type { Interval } from '../math/interval';
import { type ParsedInput, parseWeightInput, type WeightInput } from '../metrics/metricInput';
import type { MassUnit } from '../units/units';

const BMI_DISPLAY_STEP = 0.1;

/** Parses a required target. Text that equals `savedTargetKg` returns that value unrounded. */
export function parseTargetInput(
  input: WeightInput,
  savedTargetKg: number | null,
  massUnit: MassUnit,
): ParsedInput {
  const { value, error } = parseWeightInput(input, { massUnit, initialValue: savedTargetKg });
  return value === null ? { value, error: error ?? 'Enter a target weight' } : { value };
}

/** Returns the weights with a healthy BMI, or null for a minor. */
export function getHealthyWeightRange(profile: BodyProfile): Interval | null {
  const range = getReferenceRanges('bmi', profile).find(({ level }) => level === 'normal');
  if (!range) return null;
  return {
    min: calculateWeightAtBmi(range.min, profile.heightCm),
    max: calculateWeightAtBmi(range.max - BMI_DISPLAY_STEP, profile.heightCm),
  };
}
