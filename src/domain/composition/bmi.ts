import { roundTo } from '../math/rounding';

export function calculateExactBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** Returns the BMI that is stored and displayed, rounded to 1 decimal. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundTo(calculateExactBmi(weightKg, heightCm), 1);
}

export function calculateWeightAtBmi(bmi: number, heightCm: number): number {
  return bmi * (heightCm / 100) ** 2;
}
